import type { SamplingServices } from '@/src/platform/sampling';

import { browserAudioDecoder } from './audioDecoder';
import { browserAudioInput } from './audioInput';
import { browserMediaPlayer } from './mediaPlayer';

export const browserSamplingServices: SamplingServices = {
  audioDecoder: browserAudioDecoder,
  audioInput: browserAudioInput,
  mediaPlayer: browserMediaPlayer,
};
