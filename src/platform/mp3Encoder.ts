import type { Mp3Format } from '@/src/formats/audio/mp3Tags';

/** One stereo LAME stream. It emits audio frames only; the caller writes the ID3 tag and the Info frame. */
export interface Mp3Stream {
  /** Encodes interleaved 32-bit float PCM and returns the MP3 bytes that are ready. Calls must not overlap. */
  encodeFrames(pcmBytes: Uint8Array): Promise<Uint8Array>;
  /** Returns the remaining MP3 bytes. */
  flushFrames(): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface Mp3Encoder {
  openStream(format: Mp3Format): Promise<Mp3Stream>;
}
