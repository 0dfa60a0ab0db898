import type { MixSegment } from '@/src/dsp/mixSegments';
import { addFadeOut, getBreakpoints, getEndOffset } from '@/src/sequencing/envelope';
import { convertMsToFrames, getVoiceGain, type Voice } from '@/src/sequencing/voices';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { getOutputFrameCount, type RangeSchedule } from '../exportVoices';
import type { LayerRender } from '../layerRenders';

const END_FADE_MS = 5;
export const ENVELOPE_FIELDS = [
  'attackFrames',
  'releaseOffset',
  'releaseFrames',
  'chokeOffset',
  'chokeFrames',
] as const;

/** A render positioned in the output, with its gain and envelope. It may start before frame 0. */
export interface Clip {
  voice: Voice;
  render: LayerRender;
  startFrame: number;
  endFrame: number;
  gain: number;
  /** The length of the fade before `endFrame` if the end of the file cuts the clip, otherwise 0. */
  fadeFrames: number;
}

/** Tests whether two clips produce the same audio, apart from their position. */
export function hasEqualContent(first: Clip, second: Clip): boolean {
  return (
    first.render === second.render &&
    first.gain === second.gain &&
    first.fadeFrames === second.fadeFrames &&
    first.endFrame - first.startFrame === second.endFrame - second.startFrame &&
    ENVELOPE_FIELDS.every((field) => first.voice[field] === second.voice[field])
  );
}

/** Positions the renders of `schedule` and applies its tail mode. Returns the clips, by start frame, and the file length. */
export async function createClips(
  schedule: RangeSchedule,
  renders: ReadonlyMap<string, LayerRender>,
  signal: AbortSignal | undefined,
) {
  const { options, rangeFrameCount } = schedule;
  const endFadeFrames = convertMsToFrames(END_FADE_MS, options.sampleRate);
  const cutFrame = options.tailMode === 'fixed' ? getOutputFrameCount(options, rangeFrameCount, 0) : Infinity;
  const clips: Clip[] = [];
  const wrappedClips: Clip[] = [];
  let lastEndFrame = 0;

  function addClip(voice: Voice, render: LayerRender): void {
    const { startFrame } = voice;
    const uncutEndFrame = startFrame + Math.min(render.frameCount, getEndOffset(getBreakpoints(voice)));
    const endFrame = Math.min(uncutEndFrame, cutFrame);
    if (endFrame <= Math.max(0, startFrame)) return;
    const fadeFrames = uncutEndFrame > cutFrame ? Math.min(endFadeFrames, endFrame - startFrame) : 0;
    const clip = { voice, render, startFrame, endFrame, gain: getVoiceGain(voice) * render.scale, fadeFrames };
    clips.push(clip);
    lastEndFrame = Math.max(lastEndFrame, endFrame);
    // In the steady state of a loop, every earlier pass contributes the part that outlasts it.
    for (let shift = rangeFrameCount; options.tailMode === 'wrap' && shift < endFrame; shift += rangeFrameCount) {
      wrappedClips.push({ ...clip, startFrame: startFrame - shift, endFrame: endFrame - shift });
    }
  }

  for (const { voice, request } of schedule.voices) {
    const render = renders.get(request.key);
    if (!render) throw new Error(`renders has no entry for request ${request.key}`);
    addClip(voice, render);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  wrappedClips.sort((first, second) => first.startFrame - second.startFrame);
  return { clips: wrappedClips.concat(clips), frameCount: getOutputFrameCount(options, rangeFrameCount, lastEndFrame) };
}

/** Appends one segment for each linear piece of the clip's envelope that overlaps the given range. */
function appendSegments(
  segments: MixSegment[],
  clip: Clip,
  channels: Float32Array[],
  originFrame: number,
  rangeStart: number,
  rangeEnd: number,
): void {
  const fadeOffset = clip.fadeFrames > 0 ? clip.endFrame - clip.startFrame - clip.fadeFrames : Infinity;
  const breakpoints = addFadeOut(getBreakpoints(clip.voice), fadeOffset, clip.fadeFrames);
  for (let index = 0; index < breakpoints.length; index++) {
    const { offset, level } = breakpoints[index];
    const next = breakpoints.at(index + 1);
    const startFrame = clip.startFrame + offset;
    const endFrame = next ? Math.min(clip.endFrame, clip.startFrame + next.offset) : clip.endFrame;
    if (startFrame >= Math.min(endFrame, rangeEnd) || endFrame <= rangeStart) continue;
    const gainSlope = next ? (clip.gain * (next.level - level)) / (next.offset - offset) : 0;
    segments.push({
      startFrame,
      endFrame,
      gain: clip.gain * level,
      gainSlope,
      left: channels[0],
      right: channels[1],
      originFrame,
    });
  }
}

/** Returns segments that are valid from `startFrame` up to `endFrame`. Every clip must overlap that range. */
export async function loadSegments(
  clips: readonly Clip[],
  startFrame: number,
  endFrame: number,
): Promise<MixSegment[]> {
  const segments: MixSegment[] = [];
  for (const clip of clips) {
    let { channels } = clip.render;
    let originFrame = clip.startFrame;
    if (typeof channels === 'function') {
      originFrame = Math.max(startFrame, clip.startFrame);
      channels = await channels(originFrame - clip.startFrame, Math.min(endFrame, clip.endFrame) - originFrame);
    }
    appendSegments(segments, clip, channels, originFrame, startFrame, endFrame);
  }
  return segments;
}
