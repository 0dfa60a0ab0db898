import type { EngineBuffer, EngineContext, EngineNode, EngineSource } from '@/src/platform/audioBackend';

import { convertFrameToTime, getCurrentFrame } from './contextTime';

const CLICK_SECONDS = 0.04;
const CLICK_GAIN = 0.6;
const DOWNBEAT_HZ = 1760;
const BEAT_HZ = 1175;

export type Metronome = (startFrame: number, isDownbeat: boolean) => void;

function synthesizeBeep(context: EngineContext, frequencyHz: number): EngineBuffer {
  const buffer = context.createBuffer(1, Math.round(CLICK_SECONDS * context.sampleRate), context.sampleRate);
  const values = buffer.getChannelData(0);
  for (let frame = 0; frame < values.length; frame++) {
    values[frame] =
      CLICK_GAIN *
      Math.sin((2 * Math.PI * frequencyHz * frame) / context.sampleRate) *
      (1 - frame / values.length) ** 4;
  }
  return buffer;
}

/** Returns a function that schedules one click at a context frame. */
export function createMetronome(context: EngineContext, destination: EngineNode): Metronome {
  const downbeatBuffer = synthesizeBeep(context, DOWNBEAT_HZ);
  const beatBuffer = synthesizeBeep(context, BEAT_HZ);
  const clicks: { source: EngineSource; disposalFrame: number }[] = [];
  return (startFrame, isDownbeat) => {
    while (clicks.length > 0 && clicks[0].disposalFrame < getCurrentFrame(context))
      clicks.shift()?.source.disconnect(destination);
    const source = context.createBufferSource();
    source.buffer = isDownbeat ? downbeatBuffer : beatBuffer;
    source.connect(destination);
    source.start(convertFrameToTime(startFrame, context.sampleRate));
    clicks.push({ source, disposalFrame: startFrame + 2 * beatBuffer.length });
  };
}
