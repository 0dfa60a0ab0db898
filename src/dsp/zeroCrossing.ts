import type { PcmSource } from './pcm';

/** A quarter of the period of 20 Hz, so that any audible tone has a crossing in reach. */
const SEARCH_SECONDS = 0.0125;

/**
 * Returns the frame nearest to `frame` before which the sum of the channels crosses or touches zero. Returns `frame`
 * itself at both ends of `source`, and if no crossing is in reach.
 */
export async function findZeroCrossing(source: PcmSource, frame: number): Promise<number> {
  if (frame <= 0 || frame >= source.frameCount) return frame;
  const radius = Math.round(SEARCH_SECONDS * source.sampleRate);
  const startFrame = Math.max(0, frame - radius - 1);
  const channels = await source.readFrames(startFrame, Math.min(source.frameCount, frame + radius + 1) - startFrame);
  // NaN outside the frames that were read, which fails the comparison below.
  const getSum = (sumFrame: number) => channels.reduce((sum, channel) => sum + channel[sumFrame - startFrame], 0);
  for (let distance = 0; distance <= radius; distance++) {
    for (const candidate of [frame - distance, frame + distance]) {
      if (getSum(candidate - 1) * getSum(candidate) <= 0) return candidate;
    }
  }
  return frame;
}
