import type { SamplingServices } from '@/src/platform/sampling';

import { browserAudioDecoder } from './audioDecoder';
import { browserMediaPlayer } from './mediaPlayer';

export const browserSamplingServices: SamplingServices = {
  audioDecoder: browserAudioDecoder,
  mediaPlayer: browserMediaPlayer,
};
