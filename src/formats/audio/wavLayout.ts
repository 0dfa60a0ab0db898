import decodeWav from '@audio/decode-wav';

import { concatBytes, createDataView, type ByteSource } from '../bytes';
import {
  getLosslessBitDepth,
  isChunkComplete,
  listChunks,
  readChunkHeader,
  type AudioLayout,
  type Chunk,
  type LayoutFailure,
} from './container';
import { createRiffHeader, WAVE_FORMAT_FLOAT, WAVE_FORMAT_PCM } from './wavChunks';

const WAVE_FORMAT_MS_ADPCM = 2;
const WAVE_FORMAT_ALAW = 6;
const WAVE_FORMAT_MULAW = 7;
const WAVE_FORMAT_IMA_ADPCM = 0x11;
const WAVE_FORMAT_EXTENSIBLE = 0xfffe;
const FORMAT_BODY_BYTES = 64;

const SAMPLE_WIDTHS_BY_FORMAT: Record<number, number[] | undefined> = {
  [WAVE_FORMAT_PCM]: [1, 2, 3, 4],
  [WAVE_FORMAT_FLOAT]: [4, 8],
  [WAVE_FORMAT_ALAW]: [1],
  [WAVE_FORMAT_MULAW]: [1],
};

/** Size of an ADPCM packet's header per channel, and the number of frames that the header holds. */
const ADPCM_HEADERS: Record<number, { byteCount: number; frameCount: number } | undefined> = {
  [WAVE_FORMAT_MS_ADPCM]: { byteCount: 7, frameCount: 2 },
  [WAVE_FORMAT_IMA_ADPCM]: { byteCount: 4, frameCount: 1 },
};

async function readDataByteCount(source: ByteSource, dataChunk: Chunk, sizeChunk: Chunk | undefined): Promise<number> {
  const remainingByteCount = source.byteCount - dataChunk.bodyOffset;
  if (dataChunk.byteCount === 0xffffffff && sizeChunk && sizeChunk.byteCount >= 16) {
    const sizes = createDataView(await source.readBytes(sizeChunk.bodyOffset, 16));
    return sizes.getUint32(8, true) + sizes.getUint32(12, true) * 2 ** 32 || remainingByteCount;
  }
  // Streaming writers leave a placeholder close to 2 or 4 GiB.
  if (dataChunk.byteCount >= 0x7fff0000) return Math.min(dataChunk.byteCount, remainingByteCount);
  if (dataChunk.byteCount > 0) return dataChunk.byteCount;
  // Size 0 is an empty file if another chunk follows, and otherwise a recording whose header was never finalized.
  const nextChunk = await readChunkHeader(source, dataChunk.bodyOffset, true);
  return nextChunk && isChunkComplete(source, nextChunk) ? 0 : remainingByteCount;
}

export async function readWavLayout(source: ByteSource): Promise<AudioLayout | LayoutFailure> {
  const chunks = await listChunks(source, true);
  const formatChunk = chunks.get('fmt ');
  const dataChunk = chunks.get('data');
  if (!formatChunk || !dataChunk || formatChunk.byteCount < 16) return 'corrupt-audio';

  // The decoder receives this normalized copy in front of each run of blocks.
  const formatBody = new Uint8Array(FORMAT_BODY_BYTES);
  formatBody.set(await source.readBytes(formatChunk.bodyOffset, Math.min(formatChunk.byteCount, FORMAT_BODY_BYTES)));
  const format = createDataView(formatBody);
  const isExtensible = format.getUint16(0, true) === WAVE_FORMAT_EXTENSIBLE;
  const formatTag = format.getUint16(isExtensible ? 24 : 0, true);
  const channelCount = format.getUint16(2, true);
  const adpcmHeader = ADPCM_HEADERS[formatTag];
  let bytesPerBlock = format.getUint16(12, true);
  let framesPerBlock = 1;
  let sampleWidth = Math.ceil(format.getUint16(14, true) / 8);

  if (adpcmHeader) {
    framesPerBlock = adpcmHeader.frameCount + (bytesPerBlock / channelCount - adpcmHeader.byteCount) * 2;
    if (!Number.isInteger(framesPerBlock) || framesPerBlock < 2) return 'corrupt-audio';
    format.setUint16(18, framesPerBlock, true);
  } else {
    const sampleWidths = SAMPLE_WIDTHS_BY_FORMAT[formatTag] ?? [];
    // A sample may be narrower than its container, such as 24 bits in 4 bytes.
    const containerWidth = bytesPerBlock / channelCount;
    if (sampleWidth === 3 && containerWidth === 4) sampleWidth = containerWidth;
    if (!sampleWidths.includes(sampleWidth)) return 'unsupported-encoding';
    bytesPerBlock = sampleWidth * channelCount;
    format.setUint16(12, bytesPerBlock, true);
    format.setUint16(14, sampleWidth * 8, true);
  }

  return {
    sampleRate: format.getUint32(4, true),
    channelCount,
    channelMask: isExtensible ? format.getUint32(20, true) : undefined,
    bitDepth: getLosslessBitDepth(sampleWidth * 8),
    dataOffset: dataChunk.bodyOffset,
    dataByteCount: await readDataByteCount(source, dataChunk, chunks.get('ds64')),
    bytesPerBlock,
    framesPerBlock,
    decodeBlocks: (bytes) => decodeWav(concatBytes(createRiffHeader(formatBody, bytes.length), bytes)).channelData,
  };
}
