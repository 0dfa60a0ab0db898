import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import { FILTER_TAIL_SECONDS, MAX_PARAM_EVENT_COUNT } from '@/src/audio/mixer/offlineMixer';
import { mixSegments } from '@/src/dsp/mixSegments';
import { sliceSegments, type Segment } from '@/src/dsp/segments';
import {
  getBufferChannels,
  type AudioBackend,
  type EngineBuffer,
  type EngineContext,
} from '@/src/platform/audioBackend';
import type { ValueBreakpoint } from '@/src/sequencing/automation';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { MAX_BLOCK_FRAMES, WINDOW_FRAMES } from '../floatStream';
import type { Block } from './blocks';
import { MAX_CHUNK_FRAMES } from './chunkGrid';
import { limitLoadFrames, loadSegments } from './clips';

/** On the phone's engine, a strip loses the quantum in which its source stops. */
const STOP_MARGIN_FRAMES = 2 * RENDER_QUANTUM_FRAMES;

/** Every `getChannelData` call adds the size of a channel to the pressure on the garbage collector, so views are kept. */
export interface InputBuffer {
  buffer: EngineBuffer;
  channels: Float32Array[];
}

/** What feeds one strip during one chunk: the buffer times a gain that starts at 1 and changes in steps. */
export interface StripInput extends InputBuffer {
  gainSteps: ValueBreakpoint[];
}

export function createInputBuffer(audioBackend: AudioBackend, sampleRate: number): InputBuffer {
  const frameCount = MAX_CHUNK_FRAMES + Math.round(FILTER_TAIL_SECONDS * sampleRate) + STOP_MARGIN_FRAMES;
  const buffer = audioBackend.createBuffer(2, frameCount, sampleRate);
  return { buffer, channels: getBufferChannels(buffer) };
}

/**
 * Mixes the clips of `chunk` into a buffer, after `leadFrames` of silence. The engine applies the gain of a voice that
 * sounds alone, so that its samples are only copied.
 */
export async function mixStripInput(
  { buffer, channels }: InputBuffer,
  chunk: Pick<Block, 'clips' | 'startFrame' | 'endFrame'>,
  leadFrames: number,
  signal: AbortSignal | undefined,
): Promise<StripInput> {
  const gainSteps: ValueBreakpoint[] = [];
  let gain = 1;

  function mixWindow(segments: Segment[], frame: number): void {
    const { baseGain, gainSlope } = segments[0];
    const isAlone = segments.length === 1 && gainSlope === 0 && baseGain > 0;
    if (isAlone && baseGain !== gain && gainSteps.length < MAX_PARAM_EVENT_COUNT) {
      gain = baseGain;
      gainSteps.push({ frame, value: gain });
    }
    for (const segment of segments) {
      segment.baseGain /= gain;
      segment.gainSlope /= gain;
    }
    mixSegments(segments, channels, frame);
  }

  for (const channel of channels) channel.fill(0);
  const loadFrames = limitLoadFrames(chunk.clips, MAX_BLOCK_FRAMES);
  for (let startFrame = chunk.startFrame; startFrame < chunk.endFrame; startFrame += loadFrames) {
    const endFrame = Math.min(chunk.endFrame, startFrame + loadFrames);
    const clips = chunk.clips.filter((clip) => clip.startFrame < endFrame && clip.endFrame > startFrame);
    const fileSegments = await loadSegments(clips, startFrame, endFrame);
    for (let frame = startFrame; frame < endFrame; frame += WINDOW_FRAMES) {
      const segments = sliceSegments(fileSegments, frame, Math.min(endFrame, frame + WINDOW_FRAMES));
      if (segments.length > 0) mixWindow(segments, leadFrames + frame - chunk.startFrame);
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return { buffer, channels, gainSteps };
}

/** Plays the first `frameCount` frames of `input` through `output`. */
export function playStripInput(context: EngineContext, { buffer, gainSteps }: StripInput, frameCount: number) {
  const source = context.createBufferSource();
  const output = context.createGain();
  // A quarter of a frame early, a step lands on its frame whether an engine rounds up or to the nearest.
  for (const { frame, value } of gainSteps)
    output.gain.setValueAtTime(value, Math.max(0, frame - 0.25) / context.sampleRate);
  source.buffer = buffer;
  source.connect(output);
  source.start(0);
  source.stop((frameCount + STOP_MARGIN_FRAMES) / context.sampleRate);
  return { source, output };
}
