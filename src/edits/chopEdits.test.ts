import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { listChopPads } from '@/src/model/chops';
import { createKit } from '@/src/model/kit';
import { createSamplePad, getPadLabel, getPadName } from '@/src/model/pad';
import { getTrackNotes } from '@/src/model/song';
import { createChopFixture } from '@/test/support/chops';
import { createNoise } from '@/test/support/signals';

import { listAlteredTracks } from './chopEdits';
import { findAppliedChops, findStartPadIndex, listOverwrittenPads } from './chopLayout';
import { setTrackNotes } from './notes';

/** Two bars at 240 BPM. */
const audio = createNoise(8001);
const FIT = { sourceBpm: (480 * 4000) / 8001, tempoMode: 'repitch', writesPattern: true };
const createFixture = (description) => createChopFixture(audio, { sampleRate: 4000, ...description });
const listUsedPads = (kit) => kit.pads.filter((pad) => pad.layers.length > 0);
const describeNotes = (song, trackIndex) =>
  getTrackNotes(song, song.tracks[trackIndex].id).map(({ padIndex, tick }) => `${padIndex}@${tick}`);
const createUsedKit = (indexes) =>
  createKit(
    'Kit',
    'user',
    indexes.map((index) => createSamplePad(index, { id: 'sound', name: 'Sound', frames: 100 })),
  );

test('chops cross banks, inherit from their pad, and are mono in an unused mute group', async () => {
  const settings = { tune: -3, level: 0.5, pan: 0.25, filter: { type: 'lowpass', cutoffHz: 900, resonance: 0.2 } };
  const { library, getKit, applySlices } = await createFixture({
    pads: [1, 2, 4].map((muteGroup) => ({ ...settings, muteGroup })),
  });
  await applySlices(3, { ...FIT, startPadIndex: 14, sourcePad: getKit().pads[0] });
  const chops = listUsedPads(getKit()).slice(3);
  assert.deepEqual(
    chops.map((pad) => `${getPadLabel(pad.index)} ${getPadName(pad, library.samples.getState().items)}`),
    ['A15 Break chop 1', 'A16 Break chop 2', 'B01 Break chop 3'],
  );
  for (const pad of chops)
    assert.deepEqual(pad, {
      ...pad,
      ...settings,
      sourceBpm: FIT.sourceBpm,
      tempoMode: 'repitch',
      voiceMode: 'mono',
      muteGroup: 3,
    });
});

test('the group of a replaced pad is free, and chops get no group when all 16 are in use', async () => {
  const pads = Array.from({ length: 16 }, (_, index) => ({ muteGroup: index + 1 }));
  for (const [startPadIndex, expectedGroup] of [
    [4, 5],
    [16, 0],
  ]) {
    const { getKit, applySlices } = await createFixture({ pads });
    await applySlices(2, { startPadIndex });
    assert.equal(getKit().pads[startPadIndex].muteGroup, expectedGroup);
  }
});

test('no start overwrites fewer pads than the default, which stays in one bank if it can', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(63), { maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 64 }),
      fc.nat(),
      (indexes, sliceCount, start) => {
        const kit = createUsedKit(indexes);
        const countOverwritten = (index) => listOverwrittenPads(kit, index, sliceCount).length;
        assert.ok(countOverwritten(findStartPadIndex(kit, sliceCount)) <= countOverwritten(start % (65 - sliceCount)));
      },
    ),
    { seed: 1 },
  );
  assert.deepEqual(
    [8, 12].map((sliceCount) => findStartPadIndex(createUsedKit([0, 9]), sliceCount)),
    [1, 16],
  );
  assert.throws(() => listOverwrittenPads(createUsedKit([]), 60, 8), /Only 4 slices fit from pad D13 on/);
});

test('the pattern fills the song on whole ticks, as one undo step with the pads', async () => {
  const { history, applySlices } = await createFixture();
  const initialSong = history.getState();
  await applySlices(2, FIT);
  assert.equal(history.getState().tracks[1].name, 'Break chops');
  assert.deepEqual(describeNotes(history.getState(), 1), ['0@0', '1@3840', '0@7680', '1@11520']);
  history.undoEdit();
  assert.equal(history.getState(), initialSong);
});

test('a song with notes only grows to hold the pattern, and an empty song takes whole repetitions', async () => {
  for (const [barCount, notes, expectedBars] of [
    [3, [], 3],
    [3, [0], 4],
    [5, [0], 5],
  ]) {
    const { history, applySlices } = await createFixture({ tracks: [{ notes }] });
    await applySlices(3, { ...FIT, sourceBpm: 120 * barCount });
    assert.equal(history.getState().project.lengthBars, expectedBars);
  }
});

test('slicing again replaces the chops, keeps their settings, and keeps notes on the same audio', async () => {
  const notes = [3, 1].map((padIndex, index) => ({ padIndex, tick: 960 * index }));
  const { library, source, commands, history, kitId, getKit, applySlices } = await createFixture({
    tracks: [{ notes }],
  });
  await applySlices(4, FIT);
  commands.pastePad(kitId, 3, { ...getKit().pads[3], tune: 7 });
  commands.pastePad(kitId, 40, getKit().pads[2]);
  await applySlices(8, FIT);
  assert.deepEqual(
    listUsedPads(getKit()).map(({ tune }) => tune),
    [0, 0, 0, 0, 0, 0, 7, 7, 0],
  );
  assert.deepEqual(describeNotes(history.getState(), 0), ['6@0', '2@960']);
  assert.deepEqual([history.getState().tracks.length, describeNotes(history.getState(), 1).length], [2, 16]);

  await applySlices(2, { ...FIT, cuts: [6000], startPadIndex: 16 });
  assert.deepEqual(
    listUsedPads(getKit()).map(({ index }) => index),
    [16, 17, 40],
  );
  assert.deepEqual(describeNotes(history.getState(), 0), ['17@0', '16@960']);
  const { items } = library.samples.getState();
  assert.deepEqual(items.get(source.id).cutFrames, [6000]);
  history.undoEdit();
  assert.equal(findAppliedChops(getKit(), source, items).cuts.length, 7);
});

test('slicing the source pad again passes on what was set there, and slicing a chop changes no other', async () => {
  const { commands, kitId, getKit, applySlices } = await createFixture({ pads: [{}] });
  await applySlices(2, { startPadIndex: 1 });
  commands.pastePad(kitId, 0, { ...getKit().pads[0], tune: -3 });
  commands.pastePad(kitId, 1, { ...getKit().pads[1], level: 0.5 });
  for (const padIndex of [0, 1]) {
    await applySlices(2, { startPadIndex: 1, sourcePad: getKit().pads[padIndex] });
    assert.deepEqual(
      getKit()
        .pads.slice(1, 3)
        .map(({ tune, level }) => `${tune} ${level}`),
      ['-3 0.5', '-3 1'],
    );
  }
});

test('slicing the source pad again keeps a level that was set on the chops', async () => {
  const { commands, kitId, getKit, applySlices } = await createFixture({ pads: [{ level: 0.7 }] });
  const fields = { startPadIndex: 1, sourcePad: getKit().pads[0] };
  const getChopPads = () => getKit().pads.slice(1, 3);
  await applySlices(2, fields);
  commands.replacePads(
    kitId,
    getChopPads().map((pad) => ({ ...pad, level: 0.3 })),
  );
  await applySlices(2, { ...fields, cuts: [3000] });
  assert.deepEqual(
    getChopPads().map(({ level }) => level),
    [0.3, 0.3],
  );
});

test('a chop keeps its own tempo and fit until slicing again changes those of the group', async () => {
  const { commands, kitId, getKit, applySlices } = await createFixture();
  const describeFits = () => listUsedPads(getKit()).map(({ tempoMode, sourceBpm }) => `${tempoMode} ${sourceBpm}`);
  await applySlices(3, { sourceBpm: 120, tempoMode: 'repitch' });
  commands.setTempoFit({ kitId, padIndexes: [0] }, { sourceBpm: 240, tempoMode: 'stretch' });
  await applySlices(3, { cuts: [2000, 5000], sourceBpm: 120, tempoMode: 'repitch' });
  assert.deepEqual(describeFits(), ['stretch 240', 'repitch 120', 'repitch 120']);
  await applySlices(3, { sourceBpm: 60, tempoMode: 'repitch' });
  assert.deepEqual(describeFits(), ['stretch 60', 'repitch 60', 'repitch 60']);
});

test('a track is altered if it is not rewritten and plays a chop that is split or joined', async () => {
  const { history, createPlan, applySlices } = await createFixture({ tracks: [{ notes: [{ padIndex: 3, tick: 0 }] }] });
  await applySlices(4, { ...FIT, cuts: [2000, 4000, 6000] });
  const listTrackNumbers = (fields) =>
    listAlteredTracks(history.getState(), createPlan(4, { ...FIT, ...fields })).map(({ number }) => number);
  assert.deepEqual(listTrackNumbers({ cuts: [2000, 4000, 6100] }), []);
  assert.deepEqual(listTrackNumbers({ cuts: [4000, 6000] }), []);
  assert.deepEqual(listTrackNumbers({ cuts: [2000, 4000, 6000, 7000] }), [1]);
  assert.deepEqual(listTrackNumbers({ cuts: [2000, 4000], writesPattern: false }), [1, 2]);
});

test('an edited pattern is not rewritten, and unchanged cuts store no new sample', async () => {
  const { library, history, applySlices } = await createFixture();
  await applySlices(4, FIT);
  const trackId = history.getState().tracks[1].id;
  const editedNotes = getTrackNotes(history.getState(), trackId).map((note, index) =>
    index === 5 ? { ...note, tick: note.tick + 30 } : note,
  );
  history.applyEdit((song) => setTrackNotes(song, trackId, editedNotes));
  await applySlices(4, FIT);
  assert.equal(getTrackNotes(history.getState(), trackId), editedNotes);
  assert.deepEqual([history.getState().tracks.length, library.samples.getState().items.size], [3, 5]);
});

test('chops of format version 1 form a group, also after an edit or a restore, and their lengths give the cuts', () => {
  const source = { id: 'source', name: 'Break', source: 'imported', frames: 600 };
  const chops = [100, 200, 300].map((frames, index) => ({
    id: `chop${index}`,
    name: `Break chop ${index + 1}`,
    source: 'sliced',
    parentId: source.id,
    frames,
  }));
  const editedChop = { ...chops[2], id: 'edited', name: 'Break chop 3 reversed', parentId: chops[2].id };
  const restoredChops = chops.map((chop) => ({ ...chop, id: `restored-${chop.id}`, parentId: undefined }));
  const padSamples = [chops[0], chops[1], editedChop, ...restoredChops];
  const kit = createKit(
    'Kit',
    'user',
    padSamples.map((sample, index) => createSamplePad(index + 4, sample)),
  );
  const samples = new Map([source, ...chops, ...padSamples].map((sample) => [sample.id, sample]));
  assert.deepEqual(findAppliedChops(kit, source, samples), {
    startPadIndex: 4,
    pads: kit.pads.slice(4, 7),
    cuts: [100, 300],
  });
  assert.deepEqual(listChopPads(kit.pads, 'Break', samples), kit.pads.slice(7, 10));
});
