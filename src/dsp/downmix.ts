import { sumBy } from '@/src/utils/math';

import type { PcmSource } from './pcm';

type StereoGains = readonly [left: number, right: number];

const FRONT_LEFT: StereoGains = [1, 0];
const FRONT_RIGHT: StereoGains = [0, 1];
const LEFT: StereoGains = [Math.SQRT1_2, 0];
const RIGHT: StereoGains = [0, Math.SQRT1_2];
const CENTER: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const LFE: StereoGains = [0, 0];

/** By bit of a channel mask, in rows: front, back, beside the center, back center, side, top, top front, top back. */
const SPEAKER_GAINS = [
  [FRONT_LEFT, FRONT_RIGHT, CENTER, LFE],
  [LEFT, RIGHT],
  [LEFT, RIGHT],
  [CENTER],
  [LEFT, RIGHT],
  [CENTER],
  [LEFT, CENTER, RIGHT],
  [LEFT, CENTER, RIGHT],
].flat();
const STEREO_MASK = 0b11;

/**
 * Reduces more than two channels to stereo, scaled so that it cannot clip. A channel without a speaker position, such as
 * the third microphone of a field recorder, is centered.
 */
export function downmixToStereo(source: PcmSource): PcmSource {
  const { channelCount, channelMask, sampleRate, frameCount } = source;
  if (channelCount <= 2) return source;
  const speakers = SPEAKER_GAINS.filter((_, bit) => (channelMask || STEREO_MASK) & (1 << bit));
  const gains = Array.from({ length: channelCount }, (_, index) => speakers[index] ?? CENTER);
  const scale = 1 / Math.max(...[0, 1].map((side) => sumBy(gains, (channelGains) => channelGains[side])));
  return {
    sampleRate,
    frameCount,
    channelCount: 2,
    bitDepth: 32,
    async readFrames(startFrame, count) {
      const channels = await source.readFrames(startFrame, count);
      return [0, 1].map((side) => {
        const output = new Float32Array(count);
        channels.forEach((channel, index) => {
          const gain = gains[index][side] * scale;
          if (gain > 0) for (let frame = 0; frame < count; frame++) output[frame] += channel[frame] * gain;
        });
        return output;
      });
    },
  };
}
