import type { PcmFormat } from '@/src/dsp/pcm';

import { createDataView, decodeLatin1, type ByteSource } from '../bytes';

/** Where the audio of a file is and how to decode it. A block is one frame of PCM or one ADPCM packet. */
export interface AudioLayout extends PcmFormat {
  dataOffset: number;
  dataByteCount: number;
  bytesPerBlock: number;
  framesPerBlock: number;
  decodeBlocks(bytes: Uint8Array): Float32Array[];
}

export type LayoutFailure = 'corrupt-audio' | 'unsupported-encoding';

export interface Chunk {
  id: string;
  bodyOffset: number;
  /** The declared size, which may extend past the end of the file. */
  byteCount: number;
}

const CHUNK_HEADER_BYTES = 8;
const FIRST_CHUNK_OFFSET = 12;
const MAX_CHUNK_COUNT = 1024;

/** Returns the chunk at `offset`, or null if the bytes there are not a chunk header. */
export async function readChunkHeader(
  source: ByteSource,
  offset: number,
  isLittleEndian: boolean,
): Promise<Chunk | null> {
  if (offset + CHUNK_HEADER_BYTES > source.byteCount) return null;
  const header = await source.readBytes(offset, CHUNK_HEADER_BYTES);
  const id = decodeLatin1(header, 0, 4);
  if (!/^[ -~]{4}$/.test(id)) return null;
  return {
    id,
    bodyOffset: offset + CHUNK_HEADER_BYTES,
    byteCount: createDataView(header).getUint32(4, isLittleEndian),
  };
}

/** Returns the first chunk of each id in a RIFF or IFF file. The container's size field is often wrong and is ignored. */
export async function listChunks(source: ByteSource, isLittleEndian: boolean): Promise<Map<string, Chunk>> {
  const chunks = new Map<string, Chunk>();
  let chunk = await readChunkHeader(source, FIRST_CHUNK_OFFSET, isLittleEndian);
  for (let count = 0; chunk && count < MAX_CHUNK_COUNT; count++) {
    if (!chunks.has(chunk.id)) chunks.set(chunk.id, chunk);
    const endOffset: number = chunk.bodyOffset + chunk.byteCount;
    const paddingByteCount: number = chunk.byteCount % 2;
    const unpaddedChunk: Chunk | null = await readChunkHeader(source, endOffset, isLittleEndian);
    // Some writers omit the pad byte after an odd-sized chunk.
    const isUnpadded: boolean =
      paddingByteCount === 0 || (unpaddedChunk !== null && isChunkComplete(source, unpaddedChunk));
    chunk = isUnpadded ? unpaddedChunk : await readChunkHeader(source, endOffset + 1, isLittleEndian);
  }
  return chunks;
}

export function isChunkComplete(source: ByteSource, chunk: Chunk): boolean {
  return chunk.bodyOffset + chunk.byteCount <= source.byteCount;
}

export function getLosslessBitDepth(bitsPerSample: number): PcmFormat['bitDepth'] {
  return bitsPerSample <= 16 ? 16 : bitsPerSample <= 24 ? 24 : 32;
}
