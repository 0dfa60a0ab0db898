import { getBytesPerFrame, type PcmFormat } from '@/src/dsp/pcm';
import type { TimeSignature } from '@/src/model/project';

import { concatBytes, encodeLatin1 } from '../bytes';

/** RIFF sizes are 32-bit. */
export const MAX_WAV_BYTES = 2 ** 32 - 1;
export const WAVE_FORMAT_PCM = 1;
export const WAVE_FORMAT_FLOAT = 3;

const MIDDLE_C = 60;
const ACID_STRETCH_FLAG = 0x04;

function createChunkHeader(id: string, byteCount: number): Uint8Array {
  return concatBytes(encodeLatin1(id), Uint32Array.of(byteCount));
}

function createChunk(id: string, ...fields: ArrayBufferView[]): Uint8Array {
  const body = concatBytes(...fields);
  return concatBytes(createChunkHeader(id, body.length), body);
}

/** Returns everything before the audio data of a WAV file whose `fmt ` chunk has the even-sized body `formatBody`. */
export function createRiffHeader(formatBody: Uint8Array, dataByteCount: number, trailerByteCount = 0): Uint8Array {
  const body = concatBytes(
    encodeLatin1('WAVE'),
    createChunk('fmt ', formatBody),
    createChunkHeader('data', dataByteCount),
  );
  return concatBytes(createChunkHeader('RIFF', body.length + dataByteCount + trailerByteCount), body);
}

/** Returns everything before the audio data. `trailerByteCount` is the size of the padding and chunks after the data. */
export function createWavHeader(format: PcmFormat, frameCount: number, trailerByteCount = 0): Uint8Array {
  const bytesPerFrame = getBytesPerFrame(format);
  const isFloat = format.bitDepth === 32;
  const formatBody = concatBytes(
    Uint16Array.of(isFloat ? WAVE_FORMAT_FLOAT : WAVE_FORMAT_PCM, format.channelCount),
    Uint32Array.of(format.sampleRate, format.sampleRate * bytesPerFrame),
    Uint16Array.of(bytesPerFrame, format.bitDepth),
    // Formats other than integer PCM have an extension size field.
    new Uint16Array(isFloat ? 1 : 0),
  );
  return createRiffHeader(formatBody, frameCount * bytesPerFrame, trailerByteCount);
}

/** Tempo metadata that DAWs read. `beatCount` is the file's length in quarter notes. */
export function createAcidChunk(bpm: number, timeSignature: TimeSignature, beatCount: number): Uint8Array {
  return createChunk(
    'acid',
    Uint32Array.of(ACID_STRETCH_FLAG),
    Uint16Array.of(MIDDLE_C, 0x8000),
    Uint32Array.of(0, beatCount),
    Uint16Array.of(timeSignature.den, timeSignature.num),
    Float32Array.of(bpm),
  );
}

/** Sampler metadata with one endless forward loop over the whole file. The loop's end frame is inclusive. */
export function createSamplerChunk(sampleRate: number, frameCount: number): Uint8Array {
  const framePeriodNs = Math.round(1e9 / sampleRate);
  const loopCount = 1;
  return createChunk(
    'smpl',
    Uint32Array.of(0, 0, framePeriodNs, MIDDLE_C, 0, 0, 0, loopCount, 0),
    Uint32Array.of(0, 0, 0, frameCount - 1, 0, 0),
  );
}
