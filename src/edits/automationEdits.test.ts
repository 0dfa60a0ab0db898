import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MAX_LANE_POINT_COUNT } from '@/src/model/limits';
import { automationSchema } from '@/src/model/mixer';
import { getTrackNotes } from '@/src/model/song';
import { getControlValue, getLaneValue } from '@/src/sequencing/automation';
import { createLane, laneArbitrary } from '@/test/support/lanes';
import { assertClose } from '@/test/support/signals';
import { createTestSong } from '@/test/support/songs';

import { arrangeLoop, planArrangement } from './arrangeLoop';
import {
  addLanePoint,
  clearLanes,
  deleteLanePoint,
  joinAutomation,
  moveLanePoint,
  scaleVolumeLane,
  writeLanePoints,
  writeLaneShape,
} from './automationEdits';
import { thinLane } from './automationLanes';
import { appendSection, deleteRegion, doubleRegion, duplicateRegion, listRegions, moveRegion } from './sectionEdits';
import { duplicateTrack, explodeTrack } from './trackEdits';

const PROPERTY_OPTIONS = { seed: 13, numRuns: 200 };
const SAMPLED_TICKS = Array.from({ length: 300 }, (_, index) => index * 240);
const getFilterTarget = (song) => ({ trackId: song.tracks[0].id, name: 'filter' });
const getTrackIds = (song) => song.tracks.map(({ id }) => id);

test('writing points replaces their ticks and keeps the value of every other tick', () => {
  fc.assert(
    fc.property(fc.option(laneArbitrary, { nil: [] }), laneArbitrary, (filter, points) => {
      const song = createTestSong({ tracks: [{ filter: 0.25, automation: { filter } }] });
      const [track] = writeLanePoints(song, getFilterTarget(song), points).tracks;
      automationSchema.parse(track.automation);
      for (const tick of SAMPLED_TICKS) {
        const isWritten = tick >= points[0].tick && tick < points.at(-1).tick;
        const expected = isWritten ? getLaneValue(points, tick) : getControlValue(song.tracks[0], 'filter', tick);
        assertClose(getControlValue(track, 'filter', tick), expected, 1e-9);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('thinning moves no value by more than the tolerance', () => {
  fc.assert(
    fc.property(laneArbitrary, fc.constantFrom(0, 0.01, 0.3), (lane, tolerance) => {
      const thinned = thinLane(lane, tolerance);
      for (const { tick } of lane) {
        for (const side of ['before', 'after']) {
          assertClose(getLaneValue(thinned, tick, side), getLaneValue(lane, tick, side), tolerance + 1e-9);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
  const ramp = Array.from({ length: 101 }, (_, index) => ({ tick: index * 30, value: index / 100 }));
  assert.deepEqual(thinLane(ramp, 0.01), createLane([0, 0], [3000, 1]));
});

test('joined ranges keep their values', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(16), fc.nat(4))
    .map(([bar, barCount]) => ({ startTick: bar * 3840, endTick: (bar + barCount) * 3840 }));
  fc.assert(
    fc.property(laneArbitrary, fc.array(rangeArbitrary, { maxLength: 5 }), (filter, finiteRanges) => {
      const ranges = [...finiteRanges, { startTick: 30720, endTick: Infinity }];
      const joined = automationSchema.parse(joinAutomation({ automation: { filter } }, ranges));
      let joinedTick = 0;
      for (const { startTick, endTick } of ranges) {
        for (let tick = startTick; tick < Math.min(endTick, 80000); tick += 120, joinedTick += 120) {
          assertClose(getLaneValue(joined.filter, joinedTick), getLaneValue(filter, tick), 1e-8);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('joining ranges in their own order adds no point', () => {
  const automation = { volume: createLane([100, 0], [9000, 1]) };
  const ranges = [
    { startTick: 0, endTick: 3840 },
    { startTick: 3840, endTick: 15360 },
    { startTick: 15360, endTick: Infinity },
  ];
  assert.deepEqual(joinAutomation({ automation }, ranges), automation);
});

test('an edit that would exceed the point limit throws', () => {
  const volume = Array.from({ length: MAX_LANE_POINT_COUNT }, (_, index) => ({ tick: index / 8, value: index % 2 }));
  const ranges = [3840, Infinity].map((endTick) => ({ startTick: 0, endTick }));
  assert.throws(() => joinAutomation({ automation: { volume } }, ranges), /A lane holds up to 20000 points/);
});

test('adding, moving and deleting points leaves a valid lane', () => {
  const point = fc.record({ tick: fc.integer({ min: -999, max: 70000 }), value: fc.integer({ min: -3, max: 3 }) });
  const operation = fc.tuple(fc.constantFrom('add', 'move', 'delete'), fc.nat(8), point);
  fc.assert(
    fc.property(laneArbitrary, fc.array(operation), (filter, operations) => {
      let song = createTestSong({ tracks: [{ automation: { filter } }] });
      const target = getFilterTarget(song);
      for (const [kind, pointIndex, nextPoint] of operations) {
        if (kind === 'add') song = addLanePoint(song, target, nextPoint);
        if (kind === 'move') song = moveLanePoint(song, target, pointIndex, nextPoint);
        if (kind === 'delete') song = deleteLanePoint(song, target, pointIndex);
        assert.deepEqual(automationSchema.parse(song.tracks[0].automation), song.tracks[0].automation);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('fades run between silence and the level of each track, and change no other bar', () => {
  let song = createTestSong({ tracks: [{ volume: 0.5 }, {}] });
  song = writeLaneShape(song, getTrackIds(song), 'fadeIn', { fromBar: 1, toBar: 1 });
  song = writeLaneShape(song, getTrackIds(song), 'fadeOut', { fromBar: 3, toBar: 3 });
  assert.deepEqual(
    song.tracks.map((track) => track.automation.volume),
    [0.5, 1].map((level) => createLane([0, 0], [3840, level], [7680, level], [11520, 0], [11520, level])),
  );
});

test('a sweep opens fully even if the next section starts closed', () => {
  let song = createTestSong();
  for (const bar of [2, 1]) song = writeLaneShape(song, getTrackIds(song), 'sweepIn', { fromBar: bar, toBar: bar });
  assert.deepEqual(song.tracks[0].automation.filter, createLane([0, -1], [3840, 0], [3840, -1], [7680, 0]));
});

test('clearing the only bars with a move removes the lane', () => {
  const song = createTestSong();
  const bars = { fromBar: 2, toBar: 3 };
  const sweptSong = writeLaneShape(song, getTrackIds(song), 'sweepOut', bars);
  assert.deepEqual(clearLanes(sweptSong, getTrackIds(song), 'filter', bars), song);
});

test('clearing a recorded volume boost returns to the level around it, also after the lane was scaled', () => {
  const volume = createLane([4000, 0.5], [5000, 1], [7000, 1], [7000, 0.5]);
  const song = createTestSong({ tracks: [{ volume: 0.5, automation: { volume } }] });
  for (const [boostedSong, expectedVolume] of [
    [song, 0.5],
    [scaleVolumeLane(song, song.tracks[0], 0.5), 0.25],
  ]) {
    for (const toBar of [2, 4]) {
      const [track] = clearLanes(boostedSong, getTrackIds(song), 'volume', { fromBar: 1, toBar }).tracks;
      assert.deepEqual([track.volume, track.automation], [expectedVolume, {}]);
    }
  }
});

test('deleting the only bars with a move removes the lane', async () => {
  const song = createTestSong();
  const region = { sectionId: null, name: 'Intro', fromBar: 1, toBar: 2 };
  const sweptSong = writeLaneShape(song, getTrackIds(song), 'sweepIn', region);
  assert.deepEqual((await deleteRegion(sweptSong, region)).tracks, song.tracks);
});

test('scaling a volume lane keeps its shape at both ends of the fader', () => {
  const song = createTestSong({ tracks: [{ automation: { volume: createLane([0, 0.25], [960, 0.5]) } }] });
  const silentSong = scaleVolumeLane(song, song.tracks[0], 0);
  const [track] = scaleVolumeLane(silentSong, silentSong.tracks[0], 1e6).tracks;
  assert.deepEqual(track.automation.volume, createLane([0, 0.5], [960, 1]));
});

test('a final fade that is dragged shorter stays silent to the end of the song', () => {
  let song = createTestSong({ tracks: [{ volume: 0.5 }] });
  song = writeLaneShape(song, getTrackIds(song), 'fadeOut', { fromBar: 3, toBar: 4 });
  for (const tick of [14400, 11520])
    song = moveLanePoint(song, { trackId: song.tracks[0].id, name: 'volume' }, 1, { tick, value: 0 });
  assert.deepEqual(song.tracks[0].automation.volume, createLane([7680, 0.5], [11520, 0], [15360, 0], [15360, 0.5]));
});

test('points past the end of the song do not keep a volume lane from being raised', () => {
  const song = createTestSong({ tracks: [{ automation: { volume: createLane([15360, 0.25], [15360, 1]) } }] });
  assert.equal(getControlValue(scaleVolumeLane(song, song.tracks[0], 0.75).tracks[0], 'volume', 0), 0.75);
});

test('every note keeps its lane value through section edits and Arrange', async () => {
  const edits = [
    (song, region) => duplicateRegion(song, region),
    (song, region) => doubleRegion(song, region),
    (song, region, other) => (other === region ? song : deleteRegion(song, region)),
    (song, region, other) => moveRegion(song, region, other.toBar),
    (song) => appendSection(song),
    (song) =>
      song.project.lengthBars > 30 ? song : arrangeLoop(song, planArrangement(song.project, 1), getTrackIds(song)),
  ];
  const sections = [1, 3, 6].map((fromBar) => ({
    id: `s${fromBar}`,
    name: `S${fromBar}`,
    fromBar,
    toBar: fromBar + 1,
  }));
  // The velocity tells the tick at which a note began.
  const notes = Array.from({ length: 32 }, (_, index) => ({ tick: index * 960, velocity: index + 1 }));
  const steps = fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(), fc.nat()), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(laneArbitrary, steps, async (filter, editSteps) => {
      let song = createTestSong({ project: { lengthBars: 8, sections }, tracks: [{ notes, automation: { filter } }] });
      for (const [applyEdit, ...indexes] of editSteps) {
        const regions = listRegions(song.project);
        song = await applyEdit(song, ...indexes.map((index) => regions[index % regions.length]));
      }
      const [track] = song.tracks;
      automationSchema.parse(track.automation);
      for (const { tick, velocity } of getTrackNotes(song, track.id)) {
        assertClose(getControlValue(track, 'filter', tick), getLaneValue(filter, (velocity - 1) * 960), 1e-7);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 80 },
  );
});

test('duplicate and explode give each new track the mixer settings and lanes', () => {
  const settings = {
    pan: 0.5,
    filter: -0.2,
    reverbSend: 0.3,
    delaySend: 0.1,
    automation: { volume: createLane([9, 0.5]) },
  };
  const song = createTestSong({ tracks: [{ ...settings, notes: [0, { tick: 0, padIndex: 1 }] }] });
  const [trackId] = getTrackIds(song);
  const tracks = [...duplicateTrack(song, trackId).tracks, ...explodeTrack(song, trackId, new Map()).tracks];
  assert.equal(tracks.length, 5);
  for (const track of tracks) assert.deepEqual(track, { ...track, ...settings });
});
