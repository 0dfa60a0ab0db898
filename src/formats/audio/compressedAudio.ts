import type { BitDepth } from '@/src/dsp/pcm';

import { decodeLatin1, type ByteSource } from '../bytes';
import { getLosslessBitDepth } from './container';
import { parseMp3Frame } from './mp3Frames';

export interface CompressedFormat {
  /** `mp4` includes M4A and MOV. */
  container: 'mp3' | 'flac' | 'mp4';
  /** Where the container starts, after any ID3 tags and padding. */
  startOffset: number;
  /** Lossy audio needs floating point, because its decoded peaks can exceed full scale. */
  bitDepth: BitDepth;
}

const ID3_HEADER_BYTES = 10;
const MAX_ID3_TAG_COUNT = 16;
const SEARCH_BYTES = 16384;
/** One or two frame headers also occur by chance in other data. */
const MP3_FRAME_RUN_LENGTH = 3;

async function skipId3Tags(source: ByteSource): Promise<number> {
  let offset = 0;
  for (let count = 0; count < MAX_ID3_TAG_COUNT; count++) {
    const header = await source.readBytes(offset, ID3_HEADER_BYTES);
    if (decodeLatin1(header, 0, 3) !== 'ID3') break;
    offset += ID3_HEADER_BYTES + header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
  }
  return offset;
}

function hasConsecutiveMp3Frames(bytes: Uint8Array, offset: number, frameCount: number): boolean {
  const frame = parseMp3Frame(bytes, offset);
  return (
    frame !== null && (frameCount === 1 || hasConsecutiveMp3Frames(bytes, offset + frame.byteCount, frameCount - 1))
  );
}

/** Identifies an MP3, FLAC, M4A, MP4 or MOV file by its content. Returns null for anything else. */
export async function identifyCompressedAudio(source: ByteSource): Promise<CompressedFormat | null> {
  const startOffset = await skipId3Tags(source);
  const bytes = await source.readBytes(startOffset, SEARCH_BYTES);
  if (decodeLatin1(bytes, 0, 4) === 'fLaC') {
    const bitsPerSample = (((bytes[20] & 1) << 4) | (bytes[21] >> 4)) + 1;
    return { container: 'flac', startOffset, bitDepth: getLosslessBitDepth(bitsPerSample) };
  }
  // Older QuickTime files have no `ftyp` box.
  if (/^(ftyp|moov|mdat|wide)$/.test(decodeLatin1(bytes, 4, 4))) return { container: 'mp4', startOffset, bitDepth: 32 };
  const frameOffset = bytes.findIndex((_, offset) => hasConsecutiveMp3Frames(bytes, offset, MP3_FRAME_RUN_LENGTH));
  return frameOffset < 0 ? null : { container: 'mp3', startOffset: startOffset + frameOffset, bitDepth: 32 };
}
