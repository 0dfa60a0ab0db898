/** Layer III bitrates in kbps, by the index in a frame header. */
const MPEG1_BITRATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_BITRATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44100, 48000, 32000];
/** By the version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const SAMPLE_RATE_FACTORS = [0.25, 0, 0.5, 1];

export interface Mp3Frame {
  byteCount: number;
  sampleRate: number;
  seconds: number;
}

/** Returns the Layer III frame whose header is at `offset`, or null if there is none. */
export function parseMp3Frame(bytes: Uint8Array, offset: number): Mp3Frame | null {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xe6) !== 0xe2) return null;
  const rateFactor = SAMPLE_RATE_FACTORS[(bytes[offset + 1] >> 3) & 3];
  const rateFields = bytes[offset + 2];
  const sampleRate = MPEG1_SAMPLE_RATES[(rateFields >> 2) & 3] * rateFactor;
  const bitrate = (rateFactor === 1 ? MPEG1_BITRATES : MPEG2_BITRATES)[rateFields >> 4];
  if (!sampleRate || !bitrate) return null;
  const sampleCount = rateFactor === 1 ? 1152 : 576;
  const paddingByteCount = (rateFields >> 1) & 1;
  return {
    sampleRate,
    seconds: sampleCount / sampleRate,
    byteCount: Math.floor((sampleCount * bitrate * 125) / sampleRate) + paddingByteCount,
  };
}
