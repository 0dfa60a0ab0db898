import { encodePcm } from '@/src/dsp/encodePcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';

import { transcodeAudio } from './decodeAudio';

export const VIDEO_ARGUMENTS = ['-f', 'lavfi', '-i', 'color=size=32x32:rate=5:duration=1', '-c:v', 'mpeg4'];

/** Encodes `channels` with ffmpeg, from 24-bit PCM, to the container of `extension`. */
export function encodeCompressed(channels, sampleRate, extension, ...outputArguments) {
  const format = { sampleRate, channelCount: channels.length, bitDepth: 24 };
  const interleaved = new Float32Array(channels.length * channels[0].length).map(
    (_, index) => channels[index % channels.length][Math.floor(index / channels.length)],
  );
  const wavBytes = Buffer.concat([createWavHeader(format, channels[0].length), encodePcm([interleaved], format)]);
  return transcodeAudio(wavBytes, extension, ...outputArguments);
}
