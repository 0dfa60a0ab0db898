import { createDataView, decodeLatin1, type ByteSource } from '../bytes';
import { listChunks } from './container';
import { parseMp3Frame } from './mp3Frames';

/** `mp4` includes M4A and MOV. */
export type AudioContainer = 'mp3' | 'flac' | 'mp4' | 'ogg' | 'adts';

/** The containers that every platform's decoder reads. */
export type DecodableContainer = Exclude<AudioContainer, 'adts'> | 'wav';

export interface CompressedFormat {
  container: AudioContainer;
  /** Where the container starts, after any ID3 tags, padding or WAV header. */
  startOffset: number;
}

type FrameSizeReader = (bytes: Uint8Array, offset: number) => number | undefined;

const ID3_HEADER_BYTES = 10;
const MAX_ID3_TAG_COUNT = 16;
const ADTS_HEADER_BYTES = 7;
const SEARCH_BYTES = 16384;
/** One or two frame headers also occur by chance in other data. */
const FRAME_RUN_LENGTH = 3;

async function skipId3Tags(source: ByteSource): Promise<number> {
  let offset = 0;
  for (let count = 0; count < MAX_ID3_TAG_COUNT; count++) {
    const header = await source.readBytes(offset, ID3_HEADER_BYTES);
    if (decodeLatin1(header, 0, 3) !== 'ID3') break;
    offset += ID3_HEADER_BYTES + header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
  }
  return offset;
}

const getMp3FrameSize: FrameSizeReader = (bytes, offset) => parseMp3Frame(bytes, offset)?.byteCount;

const getAdtsFrameSize: FrameSizeReader = (bytes, offset) =>
  offset + ADTS_HEADER_BYTES <= bytes.length && bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0
    ? (createDataView(bytes).getUint32(offset + 2) >> 5) & 0x1fff
    : undefined;

function hasFrameRun(
  getFrameSize: FrameSizeReader,
  bytes: Uint8Array,
  offset: number,
  frameCount = FRAME_RUN_LENGTH,
): boolean {
  const byteCount = getFrameSize(bytes, offset);
  return !!byteCount && (frameCount === 1 || hasFrameRun(getFrameSize, bytes, offset + byteCount, frameCount - 1));
}

/** FL Studio's packs hold a whole Ogg file in the data chunk of a WAV. */
async function identifyOggInWav(source: ByteSource): Promise<CompressedFormat | null> {
  const startOffset = (await listChunks(source, true)).get('data')?.bodyOffset ?? 0;
  return decodeLatin1(await source.readBytes(startOffset, 4), 0, 4) === 'OggS'
    ? { container: 'ogg', startOffset }
    : null;
}

/** Identifies a compressed sound or a video by its content. Returns null for anything else. */
export async function identifyCompressedAudio(source: ByteSource): Promise<CompressedFormat | null> {
  const startOffset = await skipId3Tags(source);
  const bytes = await source.readBytes(startOffset, SEARCH_BYTES);
  const signature = decodeLatin1(bytes, 0, 12);
  if (signature.endsWith('WAVE')) return identifyOggInWav(source);
  if (signature.startsWith('fLaC')) return { container: 'flac', startOffset };
  if (signature.startsWith('OggS')) return { container: 'ogg', startOffset };
  // Older QuickTime files have no `ftyp` box.
  if (/^[^]{4}(ftyp|moov|mdat|wide)/.test(signature)) return { container: 'mp4', startOffset };
  if (hasFrameRun(getAdtsFrameSize, bytes, 0)) return { container: 'adts', startOffset };
  const frameOffset = bytes.findIndex((_, offset) => hasFrameRun(getMp3FrameSize, bytes, offset));
  return frameOffset < 0 ? null : { container: 'mp3', startOffset: startOffset + frameOffset };
}
