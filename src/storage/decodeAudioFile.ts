import { createMemorySource, sliceSource, type PcmSource } from '@/src/dsp/pcm';
import { identifyCompressedAudio } from '@/src/formats/audio/compressedAudio';
import { createAudioFileError, isPcmFormatValid } from '@/src/formats/audio/openAudio';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { CoreServices } from '@/src/platform/services';
import { raceWithAbort, withResource } from '@/src/utils/tasks';

/** Encoders append silence, so the file of a sound that is exactly at the limit is slightly longer. */
const MAX_ENCODER_PADDING_SECONDS = 0.25;

/** Decodes an MP3, FLAC, M4A, MP4 or MOV file into memory. An overlong file is refused before it is decoded. */
export async function decodeAudioFile(
  { fileSystem, audioDecoder }: Pick<CoreServices, 'fileSystem' | 'audioDecoder'>,
  { name, path }: PickedFile,
  signal?: AbortSignal,
): Promise<PcmSource> {
  const format = await withResource(fileSystem.openReader(path), identifyCompressedAudio);
  if (!format) throw createAudioFileError('unknown-format', name);

  function awaitDecoder<Result>(result: Promise<Result>): Promise<Result> {
    return raceWithAbort(
      result.catch((error: unknown) => Promise.reject(createAudioFileError('no-readable-audio', name, error))),
      signal,
    );
  }

  function checkDuration(seconds: number): void {
    if (seconds > MAX_SAMPLE_SECONDS + MAX_ENCODER_PADDING_SECONDS) throw createAudioFileError('audio-too-long', name);
  }

  checkDuration(await awaitDecoder(audioDecoder.readDurationSeconds({ ...format, path })));
  const buffer = await awaitDecoder(audioDecoder.decodeFile({ ...format, path }));
  const { sampleRate, numberOfChannels: channelCount, length: frameCount } = buffer;
  if (frameCount === 0 || !isPcmFormatValid({ sampleRate, channelCount }))
    throw createAudioFileError('no-readable-audio', name);
  // A header can understate the duration.
  checkDuration(frameCount / sampleRate);
  const channels = Array.from({ length: channelCount }, (_, index) => buffer.getChannelData(index));
  return sliceSource(
    createMemorySource(channels, sampleRate, format.bitDepth),
    0,
    Math.min(frameCount, MAX_SAMPLE_SECONDS * sampleRate),
  );
}
