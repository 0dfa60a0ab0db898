import type { MediaPlayer } from './device';

/** The services that capture, decode and audition sound. */
export interface SamplingServices {
  mediaPlayer: MediaPlayer;
}
