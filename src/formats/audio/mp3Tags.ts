import { concatBytes, createDataView, encodeLatin1 } from '../bytes';

export interface Mp3Format {
  sampleRate: 44100 | 48000;
  /** Constant bitrate in kilobits per second. */
  bitrate: 128 | 160 | 192 | 256 | 320;
}

export const PCM_FRAMES_PER_MP3_FRAME = 1152;
export const LAME_ENCODER_DELAY_FRAMES = 576;
const BITRATE_INDEXES = { 128: 9, 160: 10, 192: 11, 256: 13, 320: 14 };
const INFO_OFFSET = 36;
const LAME_OFFSET = INFO_OFFSET + 120;

const CRC16_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  return crc;
});

/** CRC-16/ARC, as the LAME tag uses. */
export function updateCrc16(initialCrc: number, bytes: Uint8Array): number {
  let crc = initialCrc;
  for (let index = 0, length = bytes.length; index < length; index++)
    crc = (crc >> 8) ^ CRC16_TABLE[(crc ^ bytes[index]) & 0xff];
  return crc;
}

export function getMeanFrameBytes({ bitrate, sampleRate }: Mp3Format): number {
  return (PCM_FRAMES_PER_MP3_FRAME * bitrate * 125) / sampleRate;
}

/** Returns the approximate size of a stream of `pcmFrameCount` frames, with its Info frame and encoder padding. */
export function estimateMp3Bytes(format: Mp3Format, pcmFrameCount: number): number {
  return Math.ceil((pcmFrameCount / PCM_FRAMES_PER_MP3_FRAME + 3) * getMeanFrameBytes(format));
}

/**
 * Returns the silent first frame that tells a gapless decoder LAME's delay and padding.
 * `audioByteCount` and `audioCrc` describe the MP3 frames that follow it. Its size depends only on `format`.
 */
export function createInfoFrame(
  format: Mp3Format,
  pcmFrameCount: number,
  audioByteCount: number,
  audioCrc: number,
): Uint8Array {
  const frame = new Uint8Array(Math.floor(getMeanFrameBytes(format)));
  const view = createDataView(frame);
  const mp3FrameCount = Math.round(audioByteCount / getMeanFrameBytes(format));
  const paddingFrames = mp3FrameCount * PCM_FRAMES_PER_MP3_FRAME - LAME_ENCODER_DELAY_FRAMES - pcmFrameCount;
  const streamByteCount = frame.length + audioByteCount;

  // MPEG-1 Layer III, no CRC, joint stereo, original.
  frame.set([0xff, 0xfb, (BITRATE_INDEXES[format.bitrate] << 4) | (format.sampleRate === 48000 ? 4 : 0), 0x44]);
  frame.set(encodeLatin1('Info'), INFO_OFFSET);
  view.setUint32(INFO_OFFSET + 4, 0x0f); // Frame count, byte count, seek table and quality are present.
  view.setUint32(INFO_OFFSET + 8, mp3FrameCount);
  view.setUint32(INFO_OFFSET + 12, streamByteCount);
  for (let percent = 0; percent < 100; percent++) frame[INFO_OFFSET + 16 + percent] = (percent * 256) / 100;

  frame.set(encodeLatin1('LAME3.100'), LAME_OFFSET);
  frame[LAME_OFFSET + 9] = 1; // Constant bitrate.
  frame[LAME_OFFSET + 20] = Math.min(format.bitrate, 255);
  const gaplessField = (LAME_ENCODER_DELAY_FRAMES << 12) | (paddingFrames & 0xfff);
  frame.set([gaplessField >> 16, gaplessField >> 8, gaplessField], LAME_OFFSET + 21);
  view.setUint32(LAME_OFFSET + 28, streamByteCount);
  view.setUint16(LAME_OFFSET + 32, audioCrc);
  view.setUint16(LAME_OFFSET + 34, updateCrc16(0, frame.subarray(0, LAME_OFFSET + 34)));
  return frame;
}

function createTextFrame(id: string, text: string): Uint8Array {
  const utf16Encoding = 1;
  const codeUnits = Uint16Array.from(`\ufeff${text}`.split(''), (unit) => unit.charCodeAt(0));
  const frame = concatBytes(encodeLatin1(id), new Uint8Array(6), Uint8Array.of(utf16Encoding), codeUnits);
  createDataView(frame).setUint32(4, frame.length - 10);
  return frame;
}

/** Returns an ID3v2.3 tag. The standard defines TBPM as an integer, so `bpm` is rounded. */
export function createId3Tag(title: string, bpm: number): Uint8Array {
  const frames = concatBytes(createTextFrame('TIT2', title), createTextFrame('TBPM', String(Math.round(bpm))));
  const synchsafeSize = [21, 14, 7, 0].map((shift) => (frames.length >> shift) & 0x7f);
  return concatBytes(encodeLatin1('ID3'), Uint8Array.of(3, 0, 0, ...synchsafeSize), frames);
}
