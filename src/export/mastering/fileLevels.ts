import { computeBlockPowers, computeIntegratedLoudness } from '@/src/dsp/loudness';
import { measureLoudnessProfile } from '@/src/dsp/loudnessProfile';
import type { PcmSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { refineTruePeaks } from '@/src/dsp/truePeak';
import { openAudio } from '@/src/formats/audio/openAudio';
import type { ExportOptions, FileLevels } from '@/src/model/exportJob';
import { withResource } from '@/src/utils/tasks';

import { DECODING_GAIN, openDecodedMp3, type DecodingServices } from './decodedMp3';

async function measureLevels(source: PcmSource, gain: number, isLoop: boolean, signal: AbortSignal | undefined) {
  const profile = await measureLoudnessProfile(source, { signal });
  await refineTruePeaks(source, profile, { minPeak: measurePeak(profile.peaks), isLoop, signal });
  return {
    loudness: computeIntegratedLoudness(await computeBlockPowers(profile), gain),
    truePeak: gain * measurePeak(profile.peaks),
  };
}

/** Measures what a player decodes from the exported file at `path`. */
export function measureFileLevels(
  services: DecodingServices,
  path: string,
  options: ExportOptions,
  frameCount: number,
  signal?: AbortSignal,
): Promise<FileLevels> {
  const isLoop = options.tailMode === 'wrap';
  return withResource(services.fileSystem.openReader(path), async (file) =>
    options.format === 'wav'
      ? measureLevels(await openAudio(file, path, Infinity), 1, isLoop, signal)
      : measureLevels(await openDecodedMp3(services, file, options, frameCount), 1 / DECODING_GAIN, isLoop, signal),
  );
}
