import type { Input } from 'mediabunny';

import { createDataView, decodeLatin1, type ByteSource } from '../bytes';
import type { AudioContainer } from './compressedAudio';
import { parseMp3Frame } from './mp3Frames';

/* Mediabunny applies an encoder's delay, but not its padding. Each reader returns NaN if the file states no length. */

const MAX_MP3_FRAME_BYTES = 1441;
const MAX_OGG_PAGE_BYTES = 65307;
const OGG_PAGE_HEADER_BYTES = 27;
/** Offsets from the start of a Xing header with all four of its fields, as LAME and FFmpeg write it. */
const XING = { frameCountOffset: 8, gaplessOffset: 140, pattern: /(Xing|Info)\0\0\0\x0f[^]{112}(LAME|Lav[fc])[^]{20}/ };

async function readMp3FrameCount(source: ByteSource): Promise<number> {
  const bytes = await source.readBytes(0, MAX_MP3_FRAME_BYTES);
  const frame = parseMp3Frame(bytes, 0);
  const offset = decodeLatin1(bytes, 0, frame?.byteCount ?? 0).search(XING.pattern);
  if (!frame || offset < 0) return NaN;
  const header = createDataView(bytes.subarray(offset));
  const gaplessField = header.getUint32(XING.gaplessOffset);
  const encodedFrameCount = Math.round(header.getUint32(XING.frameCountOffset) * frame.seconds * frame.sampleRate);
  return encodedFrameCount - ((gaplessField >> 12) & 0xfff) - (gaplessField & 0xfff);
}

/** The granule position of the last page counts the frames, in Opus including the pre-skip. */
async function readOggFrameCount(source: ByteSource): Promise<number> {
  const tail = await source.readBytes(Math.max(0, source.byteCount - MAX_OGG_PAGE_BYTES), MAX_OGG_PAGE_BYTES);
  const pageOffset = decodeLatin1(tail, 0, tail.length).lastIndexOf('OggS\0', tail.length - OGG_PAGE_HEADER_BYTES);
  if (pageOffset < 0) return NaN;
  const header = await source.readBytes(OGG_PAGE_HEADER_BYTES + 1, 12);
  const preSkip = decodeLatin1(header, 0, 8) === 'OpusHead' ? createDataView(header).getUint16(10, true) : 0;
  return createDataView(tail).getUint32(pageOffset + 6, true) - preSkip;
}

/** Apple's encoders write a tag of hexadecimal fields: unused, delay, padding and length. */
async function readItunesFrameCount(input: Input): Promise<number> {
  const { raw } = await input.getMetadataTags();
  return parseInt(String(raw?.iTunSMPB).trim().split(/\s+/)[3], 16);
}

/** Returns the number of frames that the encoder of `source`, which `input` demultiplexes, was given. */
export async function readStatedFrameCount(
  source: ByteSource,
  container: AudioContainer,
  input: Input,
): Promise<number> {
  if (container === 'mp3') return readMp3FrameCount(source);
  if (container === 'ogg') return readOggFrameCount(source);
  return container === 'mp4' ? readItunesFrameCount(input) : NaN;
}
