import type { CompressedFormat } from '@/src/formats/audio/compressedAudio';
import { parseMp3Frame } from '@/src/formats/audio/mp3Frames';
import { createDataView, decodeLatin1, type ByteSource } from '@/src/formats/bytes';

/* Web Audio reports neither the duration nor the sample rate of a file before decoding, so they are read from its headers. */

interface StreamInfo {
  sampleRate: number;
  seconds: number;
}

interface Box {
  bodyOffset: number;
  endOffset: number;
}

async function readMp3Info(source: ByteSource, startOffset: number): Promise<StreamInfo> {
  const bytes = await source.readBytes(startOffset, source.byteCount - startOffset);
  const info = { sampleRate: 0, seconds: 0 };
  for (let offset = 0; offset < bytes.length;) {
    const frame = parseMp3Frame(bytes, offset);
    info.sampleRate ||= frame?.sampleRate ?? 0;
    info.seconds += frame?.seconds ?? 0;
    offset += frame?.byteCount ?? 1;
  }
  return info;
}

async function readFlacInfo(source: ByteSource, startOffset: number): Promise<StreamInfo> {
  const fields = createDataView(await source.readBytes(startOffset + 18, 8));
  const sampleRate = fields.getUint32(0) >>> 12;
  return { sampleRate, seconds: ((fields.getUint8(3) & 15) * 2 ** 32 + fields.getUint32(4)) / sampleRate };
}

/** Returns the boxes inside `parent` that are reached through the given sequence of box types. */
async function findBoxes(source: ByteSource, parent: Box, [type, ...childTypes]: string[]): Promise<Box[]> {
  if (type === undefined) return [parent];
  const boxes: Box[] = [];
  for (let offset = parent.bodyOffset; offset + 16 <= parent.endOffset;) {
    const header = await source.readBytes(offset, 16);
    const fields = createDataView(header);
    const hasLargeSize = fields.getUint32(0) === 1;
    const byteCount = (hasLargeSize ? Number(fields.getBigUint64(8)) : fields.getUint32(0)) || Infinity;
    const box = {
      bodyOffset: offset + (hasLargeSize ? 16 : 8),
      endOffset: Math.min(offset + byteCount, parent.endOffset),
    };
    if (decodeLatin1(header, 4, 4) === type) boxes.push(...(await findBoxes(source, box, childTypes)));
    offset = Math.max(box.bodyOffset, box.endOffset);
  }
  return boxes;
}

async function readMp4Info(source: ByteSource, startOffset: number): Promise<StreamInfo> {
  const file = { bodyOffset: startOffset, endOffset: source.byteCount };
  for (const media of await findBoxes(source, file, ['moov', 'trak', 'mdia'])) {
    const readBody = async (...types: string[]) =>
      source.readBytes((await findBoxes(source, media, types))[0].bodyOffset, 44);
    if (decodeLatin1(await readBody('hdlr'), 8, 4) !== 'soun') continue;
    const header = createDataView(await readBody('mdhd'));
    const [timescale, duration] =
      header.getUint8(0) === 1
        ? [header.getUint32(20), Number(header.getBigUint64(24))]
        : [header.getUint32(12), header.getUint32(16)];
    // The sample description holds 0 or 1 for a rate above 65,535 Hz, which is then the timescale.
    const describedRate = createDataView(await readBody('minf', 'stbl', 'stsd')).getUint16(40);
    return { sampleRate: describedRate > 1 ? describedRate : timescale, seconds: duration / timescale };
  }
  throw new Error('The MP4 container has no track with the handler type soun');
}

const READERS = { mp3: readMp3Info, flac: readFlacInfo, mp4: readMp4Info };

export function readStreamInfo(source: ByteSource, { container, startOffset }: CompressedFormat): Promise<StreamInfo> {
  return READERS[container](source, startOffset);
}
