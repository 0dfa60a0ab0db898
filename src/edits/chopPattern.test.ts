import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTrackNotes } from '@/src/model/song';
import { createChopFixture } from '@/test/support/chops';
import { createNoise } from '@/test/support/signals';

import { planChopPattern, shouldWritePattern } from './chopPattern';

const BAR_TICKS = 3840;
/** The source is 2 seconds long, which is one bar at 120 BPM. */
const createFit = (barCount) => ({ sourceBpm: 120 * barCount, tempoMode: 'repitch', writesPattern: true });

async function createWrittenPattern(sliceCount, barCount) {
  const fixture = await createChopFixture(createNoise(8000), { sampleRate: 4000 });
  await fixture.applySlices(sliceCount, createFit(barCount));
  const trackId = fixture.history.getState().tracks[1].id;
  const getNotes = () => getTrackNotes(fixture.history.getState(), trackId);
  const describeNotes = () => getNotes().map(({ padIndex, tick }) => `${padIndex}@${1 + tick / BAR_TICKS}`);
  return { ...fixture, trackId, getNotes, describeNotes };
}

test('no pattern is suggested on top of a track that plays the source', async () => {
  for (const [track, expected] of [
    [{ notes: [] }, true],
    [{ notes: [0] }, false],
    [{ notes: [0], muted: true }, true],
  ]) {
    const { history, createPlan } = await createChopFixture(createNoise(8000), { pads: [{}], tracks: [track] });
    assert.equal(shouldWritePattern(history.getState(), createPlan(4, createFit(1))), expected);
  }
});

test('correcting the tempo rewrites the pattern only in the bars in which it played', async () => {
  const { commands, applySlices, describeNotes } = await createWrittenPattern(2, 4);
  const parts = ['Intro', 'Verse', 'Outro'].map((name) => ({ name, barCount: 4 }));
  await commands.arrangeLoop(parts, []);
  await applySlices(2, createFit(2));
  assert.deepEqual(describeNotes(), ['0@5', '1@6', '0@7', '1@8']);
  await applySlices(3, createFit(3));
  assert.deepEqual(describeNotes(), ['0@5', '1@6', '2@7', '0@8']);
});

test('a song that holds only the pattern takes whole repetitions of the corrected length', async () => {
  const { history, applySlices, describeNotes } = await createWrittenPattern(2, 3);
  assert.equal(history.getState().project.lengthBars, 3);
  await applySlices(2, createFit(2));
  assert.equal(history.getState().project.lengthBars, 4);
  assert.deepEqual(describeNotes(), ['0@1', '1@2', '0@3', '1@4']);
});

test('repetitions that the next section cuts short are rewritten up to there', async () => {
  const { commands, history, applySlices } = await createChopFixture(createNoise(6000), {
    sampleRate: 3000,
    tracks: [{ notes: [0] }],
  });
  await applySlices(2, createFit(3));
  const trackId = history.getState().tracks[1].id;
  const parts = ['Verse', 'Hook'].map((name) => ({ name, barCount: 4 }));
  await commands.arrangeLoop(parts, [trackId]);
  await applySlices(3, createFit(3));
  assert.deepEqual(
    getTrackNotes(history.getState(), trackId).map(({ padIndex, tick }) => [padIndex, tick]),
    [0, 1, 2, 0, 0, 1, 2, 0].map((padIndex, index) => [padIndex, index * BAR_TICKS]),
  );
});

test('the tune of a single chop does not change the timing of a rewritten pattern', async () => {
  const { commands, history, kitId, getKit, applySlices } = await createChopFixture(createNoise(8000), {
    sampleRate: 4000,
  });
  const listTicks = () => getTrackNotes(history.getState(), history.getState().tracks[1].id).map(({ tick }) => tick);
  await applySlices(4, { writesPattern: true });
  commands.pastePad(kitId, 0, { ...getKit().pads[0], tune: -12 });
  await applySlices(4, { writesPattern: true });
  assert.deepEqual(
    listTicks(),
    Array.from({ length: 16 }, (_, index) => 960 * index),
  );
});

test('a pattern whose last note was erased or resized, or that follows the swing, is not rewritten', async () => {
  for (const editPattern of [
    (commands, trackId, notes) => commands.deleteNotes(trackId, notes.slice(-1)),
    (commands, trackId, notes) => commands.resizeNotes(trackId, notes.slice(-1), notes.at(-1).tick + 240),
    (commands, trackId, notes) => commands.quantizeNotes(trackId, notes, 1),
  ]) {
    const { commands, history, trackId, getNotes, createPlan } = await createWrittenPattern(8, 2);
    const findRewrittenTrack = () => planChopPattern(history.getState(), createPlan(16, createFit(2))).track;
    assert.equal(findRewrittenTrack().id, trackId);
    editPattern(commands, trackId, getNotes());
    assert.equal(findRewrittenTrack(), undefined);
  }
});
