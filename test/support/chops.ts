import { createEqualCuts } from '@/src/dsp/slices';
import { findAppliedChops } from '@/src/edits/chopLayout';
import { createSamplePad } from '@/src/model/pad';

import { createTestCommands } from './editorCommands';
import { createTestLibrary } from './library';
import { addTestSample, createTestSong } from './songs';

/** Stores `audio` as the sample "Break" and opens a song in which each of `pads`, given as Pad fields, plays it. */
export async function createChopFixture(audio, { sampleRate = 48000, pads = [], ...description } = {}) {
  const library = await createTestLibrary();
  const source = await addTestSample(library, audio, sampleRate, 'Break');
  const song = createTestSong({
    ...description,
    pads: pads.map((fields, index) => ({ ...createSamplePad(index, source), ...fields })),
  });
  const { commands, history } = createTestCommands(library, song);
  const kitId = song.project.kitId;
  const getKit = () => history.getState().kits[0];
  const createPlan = (sliceCount, fields = {}) => ({
    kitId,
    source,
    cuts: createEqualCuts(source.frames, sliceCount),
    startPadIndex: 0,
    earlierChops: findAppliedChops(getKit(), source, library.samples.getState().items),
    tempoMode: 'off',
    writesPattern: false,
    ...fields,
  });
  const applySlices = (sliceCount, fields, task) => commands.applySlices(createPlan(sliceCount, fields), task);
  return { library, source, commands, history, kitId, getKit, createPlan, applySlices };
}
