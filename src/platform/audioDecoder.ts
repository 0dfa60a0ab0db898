import type { CompressedFormat } from '@/src/formats/audio/compressedAudio';

import type { EngineBuffer } from './audioBackend';

export interface CompressedFile extends CompressedFormat {
  /** Storage-relative. Its extension need not match `container`. */
  path: string;
}

/** Decodes compressed audio and the sound track of videos. Both methods reject if the file has no readable audio. */
export interface AudioDecoder {
  /** Does not decode the audio. */
  readDurationSeconds(file: CompressedFile): Promise<number>;
  /** Decodes the whole file into memory, at the file's own sample rate. */
  decodeFile(file: CompressedFile): Promise<EngineBuffer>;
}
