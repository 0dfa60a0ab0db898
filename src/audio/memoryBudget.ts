import type { Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getProjectSampleRate, type Song } from '@/src/model/song';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';

import { listLivePlaybacks, type BufferSpec, type SoundContext } from './bufferSpec';

/** The limit of all decoded audio that is loaded for playing. A phone ends an app at about 1,200 MB. */
export const AUDIO_BUDGET_BYTES = 512e6;

/** The buffers that are to be loaded. Pads that play the same audio share one. */
export interface BufferAllocation {
  /** Adds as many of `pads` as fit, the smallest first. Returns their buffers in that order, and the other pads. */
  allocatePads(pads: readonly Pad[]): { specs: BufferSpec[]; unloadedPads: Pad[] };
  getByteCount(): number;
}

/** The unstretched audio plays until a stretch is ready, so the longer of the two counts. */
function getReservedBytes({ sample, frameCount, unstretched }: BufferSpec): number {
  return Math.max(frameCount, unstretched?.frameCount ?? 0) * sample.channels * Float32Array.BYTES_PER_ELEMENT;
}

const removeDuplicates = (specs: BufferSpec[]) => [...new Map(specs.map((spec) => [spec.key, spec])).values()];

export function createBufferAllocation(context: SoundContext, budgetBytes: number): BufferAllocation {
  const allocatedKeys = new Set<string>();
  let byteCount = 0;

  function createRequest(pad: Pad) {
    const playbacks = pad.layers.flatMap((layer) => listLivePlaybacks(pad, layer, context));
    const specs = removeDuplicates(playbacks.map((playback) => playback.buffer));
    return { pad, specs, padBytes: sumBy(specs, getReservedBytes) };
  }

  return {
    getByteCount: () => byteCount,
    allocatePads(pads) {
      const requests = pads.filter((pad) => pad.layers.length > 0).map(createRequest);
      const allocatedSpecs: BufferSpec[] = [];
      const unloadedPads: Pad[] = [];
      for (const { pad, specs } of requests.sort((first, second) => first.padBytes - second.padBytes)) {
        const addedBytes = sumBy(specs, (spec) => (allocatedKeys.has(spec.key) ? 0 : getReservedBytes(spec)));
        if (byteCount + addedBytes > budgetBytes) {
          unloadedPads.push(pad);
          continue;
        }
        byteCount += addedBytes;
        allocatedSpecs.push(...specs);
        for (const { key } of specs) allocatedKeys.add(key);
      }
      return { specs: removeDuplicates(allocatedSpecs), unloadedPads };
    },
  };
}

export const listSongPads = ({ kits }: Song) => kits.flatMap((kit) => kit.pads);

/** Returns the memory that all pads of `song` take when they are loaded. */
export function getSongAudioBytes(
  song: Song,
  samples: SampleMap,
  sampleRate = getProjectSampleRate(song.kits, samples),
): number {
  const context = { samples, sampleRate, bpm: song.project.bpm };
  const allocation = createBufferAllocation(context, Infinity);
  allocation.allocatePads(listSongPads(song));
  return allocation.getByteCount();
}

/** Rounds up, so that a size over the budget never reads as equal to it. */
export const formatMegabytes = (byteCount: number) => `${Math.ceil(byteCount / 1e6).toLocaleString('en-US')} MB`;

/** Throws a `UserError` if `editedSong` needs more memory than both `budgetBytes` and `song`. */
export function assertWithinBudget(editedSong: Song, song: Song, samples: SampleMap, budgetBytes: number): void {
  if (editedSong.kits === song.kits && editedSong.project.bpm === song.project.bpm) return;
  const editedBytes = getSongAudioBytes(editedSong, samples);
  if (editedBytes <= budgetBytes) return;
  // Removing audio can raise the project's sample rate, so both songs are compared at one rate.
  if (editedBytes <= getSongAudioBytes(song, samples, getProjectSampleRate(editedSong.kits, samples))) return;
  const currentBytes = getSongAudioBytes(song, samples);
  throw new UserError(
    'audio-budget',
    `This project’s sounds would need ${formatMegabytes(editedBytes)} of memory. They need ` +
      `${formatMegabytes(currentBytes)} now, and the limit is ${formatMegabytes(budgetBytes)}. ` +
      'Trim long samples or clear some pads, then try again.',
  );
}
