import type { PcmSource } from '@/src/dsp/pcm';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import { createCrossfadedSlice } from '@/src/dsp/sliceCrossfade';
import { createEqualCuts, getSliceRanges, MIN_EQUAL_SLICE_COUNT } from '@/src/dsp/slices';
import { applyChops } from '@/src/edits/chopEdits';
import { findUnchangedChopPad, isEditedChop, type ChopPlan } from '@/src/edits/chopLayout';
import { createChopName, renumberChopName } from '@/src/model/chops';
import { createKit } from '@/src/model/kit';
import { MIN_FADE_MS, PAD_COUNT } from '@/src/model/limits';
import { getFirstSample } from '@/src/model/pad';
import type { Sample, SampleMap } from '@/src/model/sample';
import { createSong, type Song } from '@/src/model/song';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { Library } from '@/src/storage/library';
import type { SampleRepository } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

import { importAudioFile, withSampleRollback } from './importAudio';
import { findSampleTempo } from './sampleTempo';
import { updateSample } from './updateSample';

function storeChops(samples: SampleRepository, plan: ChopPlan, task: TaskOptions): Promise<Sample[]> {
  const { source, cuts } = plan;
  const slices = getSliceRanges(cuts, source.frames);

  /** A chop records the cuts of its whole slicing, so an edited one is copied when any other marker changes. */
  async function storeChop(audio: PcmSource, index: number, chopTask: TaskOptions): Promise<Sample> {
    const earlierPad = findUnchangedChopPad(plan, index);
    const earlierChop = earlierPad && getFirstSample(earlierPad, samples.getState().items);
    if (earlierChop?.chop?.cutFrames.join() === cuts.join()) return earlierChop;
    const name = earlierChop ? renumberChopName(earlierChop.name, index) : createChopName(source.name, index);
    const chop = { sourceId: source.id, index, cutFrames: [...cuts] };
    if (earlierChop && isEditedChop(earlierChop, source))
      return samples.withAudio(earlierChop, earlierChop.sampleRate, (editedAudio) =>
        samples.createSample({ ...earlierChop, name, chop }, editedAudio, chopTask),
      );
    const slice = await createCrossfadedSlice(audio, slices, index, MIN_FADE_MS);
    return samples.createSample({ name, source: 'sliced', parentId: source.id, chop }, slice, chopTask);
  }

  return samples.withAudio(source, source.sampleRate, async (audio) => {
    const chops: Sample[] = [];
    for (const [index, range] of slices.entries()) {
      const onProgress = (fraction: number) =>
        task.onProgress?.((range.start + fraction * getRangeLength(range)) / source.frames);
      chops.push(await storeChop(audio, index, { signal: task.signal, onProgress }));
    }
    return chops;
  });
}

/**
 * Stores each slice of `plan` as a sample and its cuts with the source, then passes the chops to `operation`. After a
 * failure or cancellation, also of `operation`, no new chop remains.
 */
export function withStoredChops<Result>(
  library: Library,
  plan: ChopPlan,
  task: TaskOptions,
  operation: (chops: Sample[], samples: SampleMap) => Result,
): Promise<Result> {
  return withSampleRollback(library, async ({ samples }) => {
    const chops = await storeChops(samples, plan, task);
    throwIfAborted(task.signal);
    await updateSample(samples, plan.source.id, { cutFrames: [...plan.cuts] });
    return operation(chops, samples.getState().items);
  });
}

/** Returns a new song, not yet stored, with `sliceCount` equal slices of `file` from the first pad on. */
export async function importAsSlicedSong(library: Library, file: PickedFile, sliceCount: number): Promise<Song> {
  if (!Number.isInteger(sliceCount) || sliceCount < MIN_EQUAL_SLICE_COUNT || sliceCount > PAD_COUNT)
    throw new UserError(
      'slice-count',
      `The slice count must be a whole number from ${MIN_EQUAL_SLICE_COUNT} to ${PAD_COUNT}.`,
    );
  const source = await importAudioFile(library, file);
  const song = createSong(source.name, createKit(source.name, 'imported'));
  const plan: ChopPlan = {
    kitId: song.project.kitId,
    source,
    cuts: createEqualCuts(source.frames, sliceCount),
    startPadIndex: 0,
    sourceBpm: (await findSampleTempo(library.samples, source))?.bpm,
    tempoMode: 'off',
    writesPattern: false,
  };
  return withStoredChops(library, plan, {}, (chops, samples) => applyChops(song, plan, chops, samples));
}
