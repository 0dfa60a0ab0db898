import type { PcmSource } from './pcm';

/** Linear fades inside the frames from `start` up to `end`. The first and last of those frames are faded to zero. */
export interface Fades {
  start: number;
  end: number;
  fadeInFrames: number;
  fadeOutFrames: number;
}

export const NO_FADES: Fades = { start: 0, end: 0, fadeInFrames: 0, fadeOutFrames: 0 };

export function getFadeGain({ start, end, fadeInFrames, fadeOutFrames }: Fades, frame: number): number {
  if (frame < start || frame >= end) return 1;
  const fadeInGain = frame - start < fadeInFrames ? (frame - start) / fadeInFrames : 1;
  const fadeOutGain = end - frame <= fadeOutFrames ? (end - 1 - frame) / fadeOutFrames : 1;
  return fadeInGain * fadeOutGain;
}

export function fadeSource(source: PcmSource, fades: Fades): PcmSource {
  if (fades.fadeInFrames + fades.fadeOutFrames === 0) return source;
  return {
    ...source,
    async readFrames(startFrame, frameCount) {
      const channels = await source.readFrames(startFrame, frameCount);
      const isBetweenFades =
        startFrame >= fades.start + fades.fadeInFrames && startFrame + frameCount <= fades.end - fades.fadeOutFrames;
      return isBetweenFades
        ? channels
        : channels.map((channel) => channel.map((value, offset) => value * getFadeGain(fades, startFrame + offset)));
    },
  };
}
