import type { DecodableContainer } from '@/src/formats/audio/compressedAudio';

import type { EngineBuffer } from './audioBackend';

export interface CompressedFile {
  /** Storage-relative. Its extension need not match `container`. */
  path: string;
  container: DecodableContainer;
  /** The rate that the container states. */
  sampleRate: number;
}

export interface AudioDecoder {
  /**
   * Decodes the whole file into memory, at its own sample rate and with its channels in WAV order. Rejects if it has no
   * readable audio.
   */
  decodeFile(file: CompressedFile): Promise<EngineBuffer>;
}
