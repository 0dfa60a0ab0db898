import type { SamplingServices } from '../sampling';
import { nativeAudioDecoder } from './audioDecoder';
import { nativeMediaPlayer } from './mediaPlayer';

export const nativeSamplingServices: SamplingServices = {
  audioDecoder: nativeAudioDecoder,
  mediaPlayer: nativeMediaPlayer,
};
