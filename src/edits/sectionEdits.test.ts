import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getTrackNotes } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import { countBars, getSongSeconds, getTickRange } from '@/src/sequencing/ticks';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { arrangeLoop, planArrangement, suggestVerseCount } from './arrangeLoop';
import { countNotesPastEnd } from './noteEdits';
import {
  appendSection,
  deleteRegion,
  doubleRegion,
  duplicateRegion,
  listRegions,
  splitRegion,
  swapRegions,
} from './sectionEdits';

/** Returns, per bar and track, the notes without their ids and relative to the bar line. */
function listBars(song) {
  return Array.from({ length: song.project.lengthBars }, (_, index) => {
    const range = getTickRange({ fromBar: index + 1, toBar: index + 1 }, song.project.timeSignature);
    return song.tracks.map(({ id }) =>
      getNotesInRange(getTrackNotes(song, id), range).map((note) => [
        note.tick - range.startTick,
        note.padIndex,
        note.velocity,
        note.durationTicks,
      ]),
    );
  });
}

const describeRegions = (song) =>
  listRegions(song.project).map(({ name, fromBar, toBar }) => `${name}:${fromBar}-${toBar}`);

/** `runEdit` gets a song, one of its regions and the next, and returns the edited song and its expected bars. */
function assertEditProperty(runEdit) {
  return fc.assert(
    fc.asyncProperty(songArbitrary, fc.nat(), async (song, number) => {
      const regions = listRegions(song.project);
      const index = number % regions.length;
      const [editedSong, expectedBars] = await runEdit(song, listBars(song), regions[index], regions[index + 1]);
      assertValidSong(editedSong);
      assert.deepEqual(listBars(editedSong), expectedBars);
      assert.equal(countNotesPastEnd(editedSong), countNotesPastEnd(song));
    }),
    { seed: 1, numRuns: 200 },
  );
}

test('regions cover each bar exactly once', () => {
  fc.assert(
    fc.property(songArbitrary, ({ project }) => {
      const bars = listRegions(project).flatMap((region) =>
        Array.from({ length: countBars(region) }, (_, index) => region.fromBar + index),
      );
      assert.deepEqual(
        bars,
        Array.from({ length: project.lengthBars }, (_, index) => index + 1),
      );
    }),
    { seed: 1 },
  );
});

for (const repeatRegion of [duplicateRegion, doubleRegion]) {
  test(`${repeatRegion.name} repeats the bars on all tracks`, () =>
    assertEditProperty(async (song, bars, region) => [
      await repeatRegion(song, region),
      [...bars.slice(0, region.toBar), ...bars.slice(region.fromBar - 1)],
    ]));
}

test('deleteRegion removes the bars and closes the gap', () =>
  assertEditProperty(async (song, bars, region) => {
    fc.pre(countBars(region) < bars.length);
    return [await deleteRegion(song, region), [...bars.slice(0, region.fromBar - 1), ...bars.slice(region.toBar)]];
  }));

test('swapRegions exchanges the bars', () =>
  assertEditProperty(async (song, bars, first, second) => {
    fc.pre(second !== undefined);
    const swappedBars = [second, first].flatMap(({ fromBar, toBar }) => bars.slice(fromBar - 1, toBar));
    return [
      await swapRegions(song, first, second),
      [...bars.slice(0, first.fromBar - 1), ...swappedBars, ...bars.slice(second.toBar)],
    ];
  }));

test('appendSection adds empty bars, also before notes past the end', () =>
  assertEditProperty(async (song, bars) => [
    await appendSection(song),
    [...bars, ...Array(4).fill(song.tracks.map(() => []))],
  ]));

test('sections get numbered names and travel with their bars', async () => {
  let song = createTestSong();
  const getRegion = (index) => listRegions(song.project)[index];
  assert.deepEqual(describeRegions(song), ['Bars 1–4:1-4']);
  song = await duplicateRegion(song, getRegion(0));
  song = await doubleRegion(song, getRegion(0));
  song = splitRegion(song, getRegion(1), 12);
  assert.deepEqual(describeRegions(song), ['Part:1-8', 'Part 2:9-11', 'Part 3:12-12']);
  song = await swapRegions(song, getRegion(0), getRegion(1));
  song = await deleteRegion(song, getRegion(1));
  assert.deepEqual(describeRegions(song), ['Part 2:1-3', 'Part 3:4-4']);
});

test('a copied note can still be unquantized in its new bar', async () => {
  const song = createTestSong({ project: { lengthBars: 1 }, tracks: [{ notes: [{ tick: 960, origTick: 990 }] }] });
  const { notesByTrackId } = await duplicateRegion(song, listRegions(song.project)[0]);
  assert.deepEqual(
    notesByTrackId[song.tracks[0].id].map((note) => note.origTick),
    [990, 4830],
  );
});

test('an edit past 999 bars is refused', async () => {
  const song = createTestSong({ project: { lengthBars: 500 } });
  await assert.rejects(duplicateRegion(song, listRegions(song.project)[0]), {
    code: 'bar-limit',
    message: /1000 bars/,
  });
});

test('a 4-bar loop becomes a song of about three minutes at common tempos', async () => {
  for (const bpm of [70, 90, 120, 140, 174]) {
    const loop = createTestSong({ project: { bpm }, tracks: [{ notes: [0] }, { notes: [960] }] });
    const song = await arrangeLoop(loop, planArrangement(loop.project, suggestVerseCount(loop.project)), [
      loop.tracks[0].id,
    ]);
    const loopTicks = Array.from({ length: song.project.lengthBars / 4 }, (_, index) => index * 15_360);
    assertValidSong(song);
    assert.ok(Math.abs(getSongSeconds(song.project) - 180) < 45);
    assert.deepEqual(describeRegions(song).slice(0, 3), ['Intro:1-8', 'Verse:9-24', 'Hook:25-32']);
    assert.deepEqual(listTicks(song, 0), loopTicks);
    assert.deepEqual(
      listTicks(song, 1),
      loopTicks.slice(2, -2).map((tick) => tick + 960),
    );
  }
});
