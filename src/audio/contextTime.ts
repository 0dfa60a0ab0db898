import type { EngineContext } from '@/src/platform/audioBackend';

export const RENDER_QUANTUM_FRAMES = 128;
/** The audio thread may render a few quanta before it sees a command, so a ramp starts this far ahead. */
export const COMMAND_LEAD_FRAMES = 4 * RENDER_QUANTUM_FRAMES;

/** Returns a time that every engine maps to `frame`. The phone's engine truncates, so the time must not fall short. */
export function convertFrameToTime(frame: number, sampleRate: number): number {
  const time = frame / sampleRate;
  return time * sampleRate < frame ? time * (1 + Number.EPSILON) : time;
}

export function getCurrentFrame(context: EngineContext): number {
  return Math.round(context.currentTime * context.sampleRate);
}

/** Returns the first frame that a command sent now is sure to reach. */
export function getCommandFrame(context: EngineContext): number {
  return getCurrentFrame(context) + COMMAND_LEAD_FRAMES;
}
