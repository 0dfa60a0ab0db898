import type { SamplingServices } from '../sampling';
import { nativeMediaPlayer } from './mediaPlayer';

export const nativeSamplingServices: SamplingServices = { mediaPlayer: nativeMediaPlayer };
