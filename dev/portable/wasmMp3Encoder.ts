import { createMp3Encoder } from 'wasm-media-encoders';

import { concatBytes } from '@/src/formats/bytes';
import type { Mp3Encoder } from '@/src/platform/mp3Encoder';
import { yieldIfDue } from '@/src/utils/tasks';

const CHUNK_FRAMES = 9216;

/** LAME compiled to WebAssembly. It runs on the calling thread, in short slices. */
export const wasmMp3Encoder: Mp3Encoder = {
  async openStream({ sampleRate, bitrate }) {
    const encoder = await createMp3Encoder();
    encoder.configure({ channels: 2, sampleRate, outputSampleRate: sampleRate, bitrate });
    const left = new Float32Array(CHUNK_FRAMES);
    const right = new Float32Array(CHUNK_FRAMES);

    function encodeChunk(values: Float32Array): Uint8Array {
      const frameCount = values.length / 2;
      for (let frame = 0; frame < frameCount; frame++) {
        left[frame] = values[2 * frame];
        right[frame] = values[2 * frame + 1];
      }
      return encoder.encode([left.subarray(0, frameCount), right.subarray(0, frameCount)]).slice();
    }

    return {
      async encodeFrames({ buffer, byteOffset, byteLength }) {
        const values = new Float32Array(buffer, byteOffset, byteLength / Float32Array.BYTES_PER_ELEMENT);
        const outputs: Uint8Array[] = [];
        for (let index = 0; index < values.length; index += 2 * CHUNK_FRAMES) {
          outputs.push(encodeChunk(values.subarray(index, index + 2 * CHUNK_FRAMES)));
          await yieldIfDue();
        }
        return concatBytes(...outputs);
      },
      flushFrames: async () => encoder.finalize().slice(),
      // The WebAssembly instance is garbage-collected with the stream.
      close: async () => undefined,
    };
  },
};
