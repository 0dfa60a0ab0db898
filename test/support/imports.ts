import { importAudioFile } from '@/src/library/samples/importAudio';

import { addPickedFiles } from './kitFiles';
import { createTestLibrary, readSampleChannels } from './library';
import { measureRms } from './signals';

/** Imports `bytes` as the file `name` into a new library, and returns the sample with its stored audio. */
export async function importBytes(name, bytes) {
  const library = await createTestLibrary();
  const [file] = addPickedFiles(library, { [name]: new Uint8Array(bytes) });
  const sample = await importAudioFile(library, file);
  return { sample, channels: await readSampleChannels(library, sample.id) };
}

/** Returns the delay of `actual` against `expected`, in frames, at which they correlate most. */
export function measureDelay(actual, expected, maxFrames = 2400) {
  const excerpt = expected.subarray(maxFrames, maxFrames + 12_000);
  const correlations = Array.from({ length: 2 * maxFrames + 1 }, (_, offset) => {
    let sum = 0;
    for (let frame = 0; frame < excerpt.length; frame++) sum += excerpt[frame] * actual[offset + frame];
    return sum;
  });
  return correlations.indexOf(Math.max(...correlations)) - maxFrames;
}

/** Divides a stereo sound into `partCount` parts and names the sides on which each sounds: `L`, `R`, `LR` or `-`. */
export function listSoundingSides(channels, partCount) {
  const partFrames = channels[0].length / partCount;
  const isSounding = (channel, index) =>
    measureRms(channel.subarray((index + 0.3) * partFrames, (index + 0.7) * partFrames)) > 0.02;
  return Array.from(
    { length: partCount },
    (_, index) => ['L', 'R'].filter((_, side) => isSounding(channels[side], index)).join('') || '-',
  ).join(' ');
}
