import type { EngineBuffer } from '@/src/platform/audioBackend';
import type { AudioDecoder, CompressedFile } from '@/src/platform/audioDecoder';

import { createBlobSource } from './blobSource';
import { readStreamInfo } from './streamInfo';

/** Web Audio resamples to the rate of the decoding context, so `decodeAudioData` is passed the file's own rate. */
export function createWebAudioDecoder(
  openBlob: (path: string) => Promise<Blob>,
  decodeAudioData: (data: ArrayBuffer, sampleRate: number, file: CompressedFile) => Promise<EngineBuffer>,
): AudioDecoder {
  return {
    readDurationSeconds: async (file) =>
      (await readStreamInfo(createBlobSource(await openBlob(file.path)), file)).seconds,
    async decodeFile(file) {
      const blob = await openBlob(file.path);
      const { sampleRate } = await readStreamInfo(createBlobSource(blob), file);
      return decodeAudioData(await blob.slice(file.startOffset).arrayBuffer(), sampleRate, file);
    },
  };
}
