import type { SamplingServices } from '../sampling';
import { nativeAudioDecoder } from './audioDecoder';
import { nativeAudioInput } from './audioInput';
import { nativeMediaPlayer } from './mediaPlayer';

export const nativeSamplingServices: SamplingServices = {
  audioDecoder: nativeAudioDecoder,
  audioInput: nativeAudioInput,
  mediaPlayer: nativeMediaPlayer,
};
