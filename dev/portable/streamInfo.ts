import type { CompressedFormat } from '@/src/formats/audio/compressedAudio';
import { parseMp3Frame } from '@/src/formats/audio/mp3Frames';
import { createDataView, type ByteSource } from '@/src/formats/bytes';

import { findSoundTrack, readBoxFields, SAMPLE_TABLE_PATH } from './mp4Boxes';

/* Web Audio reports neither the duration nor the sample rate of a file before decoding, so they are read from its headers. */

interface StreamInfo {
  sampleRate: number;
  seconds: number;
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

async function readMp4Info(source: ByteSource, startOffset: number): Promise<StreamInfo> {
  const track = await findSoundTrack(source, { bodyOffset: startOffset, endOffset: source.byteCount });
  const header = createDataView(await readBoxFields(source, track, ['mdia', 'mdhd']));
  const [timescale, duration] =
    header.getUint8(0) === 1
      ? [header.getUint32(20), Number(header.getBigUint64(24))]
      : [header.getUint32(12), header.getUint32(16)];
  // The sample description holds 0 or 1 for a rate above 65,535 Hz, which is then the timescale.
  const describedRate = createDataView(await readBoxFields(source, track, [...SAMPLE_TABLE_PATH, 'stsd'])).getUint16(
    40,
  );
  return { sampleRate: describedRate > 1 ? describedRate : timescale, seconds: duration / timescale };
}

const READERS = { mp3: readMp3Info, flac: readFlacInfo, mp4: readMp4Info };

export function readStreamInfo(source: ByteSource, { container, startOffset }: CompressedFormat): Promise<StreamInfo> {
  return READERS[container](source, startOffset);
}
