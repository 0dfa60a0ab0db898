import type { AudioDecoder } from './audioDecoder';
import type { AudioInput } from './audioInput';
import type { MediaPlayer } from './device';

/** The services that capture, decode and audition sound. */
export interface SamplingServices {
  audioDecoder: AudioDecoder;
  audioInput: AudioInput;
  mediaPlayer: MediaPlayer;
}
