import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getTrackNotes } from '@/src/model/song';
import { getControlValue } from '@/src/sequencing/automation';
import { getNotesInRange } from '@/src/sequencing/notes';
import { countBars, getBarTicks, getSongSeconds, getTickRange } from '@/src/sequencing/ticks';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { arrangeLoop, createSections, planArrangement, suggestVerseCount } from './arrangeLoop';
import { clearTrackBars } from './barClips';
import { countNotesPastEnd } from './noteEdits';
import { setTrackNotes } from './notes';
import {
  appendSection,
  deleteRegion,
  doubleRegion,
  duplicateRegion,
  listRegions,
  moveRegion,
  saveRegion,
  splitRegion,
} from './sectionEdits';

/** Returns, per bar and track, the notes without their ids and relative to the bar line. */
function listBars(song) {
  return Array.from({ length: song.project.lengthBars }, (_, index) => {
    const range = getTickRange({ fromBar: index + 1, toBar: index + 1 }, song.project.timeSignature);
    return song.tracks.map(({ id }) =>
      getNotesInRange(getTrackNotes(song, id), range).map((note) => [
        note.tick - range.startTick,
        note.padIndex,
        note.pitch,
        note.velocity,
        note.durationTicks,
      ]),
    );
  });
}

function removeEarlyNotes(song) {
  const barTicks = getBarTicks(song.project.timeSignature);
  return song.tracks.reduce(
    (value, { id }) =>
      setTrackNotes(
        value,
        id,
        getTrackNotes(song, id).filter(({ tick }) => tick % barTicks <= barTicks - 120),
      ),
    song,
  );
}

/** Creates a song of one track, with a section of one bar per name. */
function createSectionSong(names, notes = [], project = {}) {
  const sections = createSections(names.map((name) => ({ name, barCount: 1 })));
  return createTestSong({ project: { lengthBars: names.length, sections, ...project }, tracks: [{ notes }] });
}

const findRegion = (song, name) => listRegions(song.project).find((region) => region.name === name);

const describeRegions = (song) =>
  listRegions(song.project).map(({ name, fromBar, toBar }) => `${name}:${fromBar}-${toBar}`);

/** `runEdit` gets a song, two of its regions, and returns the edited song and its expected bars. */
function assertEditProperty(runEdit) {
  return fc.assert(
    fc.asyncProperty(songArbitrary.map(removeEarlyNotes), fc.nat(), async (song, number) => {
      const regions = listRegions(song.project);
      const index = number % regions.length;
      const [editedSong, expectedBars] = await runEdit(
        song,
        listBars(song),
        regions[index],
        regions[(number >> 4) % regions.length],
      );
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

test('moveRegion puts the bars before or after any other region', () =>
  assertEditProperty(async (song, bars, region, otherRegion) => {
    fc.pre(region !== otherRegion);
    const afterBar = otherRegion.fromBar < region.fromBar ? otherRegion.fromBar - 1 : otherRegion.toBar;
    const movedBars = bars.slice(region.fromBar - 1, region.toBar);
    const isUnmoved = (bar) => !movedBars.includes(bar);
    return [
      await moveRegion(song, region, afterBar),
      [...bars.slice(0, afterBar).filter(isUnmoved), ...movedBars, ...bars.slice(afterBar).filter(isUnmoved)],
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
  song = await moveRegion(song, getRegion(1), 0);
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

test('an edit past 999 bars throws', async () => {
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

test('an early first kick starts each arranged loop, and stays out of an intro and outro without its track', async () => {
  const loop = createTestSong({ project: { lengthBars: 1 }, tracks: [{ notes: [1920, 3810] }] });
  const parts = ['Intro', 'Verse', 'Hook', 'Outro'].map((name) => ({ name, barCount: 1 }));
  assert.deepEqual(listTicks(await arrangeLoop(loop, parts, [])), [3810, 5760, 7650, 9600]);
  assert.deepEqual(listTicks(await arrangeLoop(loop, parts.slice(2), [loop.tracks[0].id])), [0, 1920, 3810, 5760]);
});

test('an early first kick goes with its section in every section edit', async () => {
  const song = createSectionSong(['Intro', 'Verse', 'Outro'], [3810, 5760]);
  const [intro, verse] = listRegions(song.project);
  const cases = [
    [duplicateRegion(song, intro), [7650, 9600]],
    [doubleRegion(song, verse), [3810, 5760, 7650, 9600]],
    [moveRegion(song, verse, 3), [7650, 9600]],
    [moveRegion(song, verse, 0), [0, 1920]],
    [deleteRegion(song, intro), [0, 1920]],
    [deleteRegion(song, verse), []],
    [clearTrackBars(song, song.tracks[0].id, verse), []],
    [clearTrackBars(song, song.tracks[0].id, intro), [3810, 5760]],
  ];
  for (const [editedSong, expected] of cases) assert.deepEqual(listTicks(await editedSong), expected);
});

test('a section keeps the end of its roll, and the downbeat that was played early while it looped', async () => {
  for (const notes of [
    [3720, { tick: 3760, bypassSwing: true, padIndex: 1 }],
    [1920, 3810],
  ]) {
    const song = createSectionSong(['Verse', 'Hook'], notes);
    assert.deepEqual(
      listTicks(await moveRegion(song, findRegion(song, 'Verse'), 2)),
      listTicks(song).map((tick) => tick + 3840),
    );
  }
});

test('duplicating a section of a shortened song keeps all bars of the next', async () => {
  const sections = createSections(['Verse', 'Hook'].map((name) => ({ name, barCount: 4 })));
  const song = createTestSong({ project: { lengthBars: 6, sections } });
  const { project } = await duplicateRegion(song, findRegion(song, 'Verse'));
  assert.deepEqual(project.sections.at(-1), { ...sections[1], fromBar: 9, toBar: 12 });
});

test('a duplicate counts on from a section number and keeps any other number, and a rename is made unique', async () => {
  const song = createSectionSong(['Drop 808', 'Verse 1', 'Hook', 'Hook 2']);
  const getCopyName = async (region) => (await duplicateRegion(song, region)).project.sections[region.toBar].name;
  assert.deepEqual(await Promise.all(listRegions(song.project).map(getCopyName)), [
    'Drop 808 2',
    'Verse 2',
    'Hook 3',
    'Hook 3',
  ]);
  assert.equal(saveRegion(song, { ...findRegion(song, 'Drop 808'), name: 'Hook' }).project.sections[0].name, 'Hook 3');
});

test('lanes move with their bars', async () => {
  const song = createSectionSong(['Rise', 'Fall']);
  song.tracks[0].automation = { volume: [0, 1, 0.5].map((value, index) => ({ tick: index * 3840, value })) };
  const listValues = ({ project, tracks }) =>
    Array.from({ length: project.lengthBars }, (_, index) => getControlValue(tracks[0], 'volume', index * 3840 + 1920));
  const rise = findRegion(song, 'Rise');
  assert.deepEqual(listValues(await moveRegion(song, rise, 2)), [0.75, 0.5]);
  assert.deepEqual(listValues(await duplicateRegion(song, rise)), [0.5, 0.5, 0.75]);
  assert.deepEqual(listValues(await deleteRegion(song, rise)), [0.75]);
});
