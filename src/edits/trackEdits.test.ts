import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createKit } from '@/src/model/kit';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { addTrack, listTrackNames, updateTrack } from './songEdits';
import {
  copyKitToTrack,
  deleteTrack,
  duplicateTrack,
  explodeTrack,
  moveTrack,
  renameTrack,
  setTrackKit,
} from './trackEdits';

const FIVE_PAD_NOTES = [0, 1, 2, 3, 4].map((padIndex) => ({ tick: padIndex * 240, padIndex }));

test('duplicate, move and delete keep each track with its notes', () => {
  let song = createTestSong({
    tracks: [
      { name: 'Kick', notes: [0] },
      { name: 'Snare', notes: [960] },
    ],
  });
  const [kickId, snareId] = song.tracks.map(({ id }) => id);
  song = deleteTrack(moveTrack(duplicateTrack(song, kickId), snareId, 1), kickId);
  assert.deepEqual(
    song.tracks.map(({ name }, index) => [name, listTicks(song, index)]),
    [
      ['Snare', [960]],
      ['Kick copy', [0]],
    ],
  );
});

test('explode fills the last free track, and past it says how many pads fit', () => {
  const explodeAmong = (trackCount) => {
    const song = createTestSong({ tracks: [{ notes: FIVE_PAD_NOTES }, ...Array(trackCount - 1).fill({})] });
    return explodeTrack(song, song.tracks[0].id, new Map());
  };
  assert.equal(explodeAmong(59).tracks.length, 64);
  assert.throws(() => explodeAmong(60), { code: 'track-limit', message: /uses 5 pads, but only 4 pads fit/ });
});

test('a muted track is not exploded, so a second explode adds no silent copies', () => {
  const song = createTestSong({ tracks: [{ name: 'Drums', notes: FIVE_PAD_NOTES }] });
  const explodeSource = (value) => explodeTrack(value, song.tracks[0].id, new Map());
  assert.throws(() => explodeSource(explodeSource(song)), { code: 'muted-track', message: /Drums is muted/ });
});

test('adding, renaming and exploding give each track a name of its own', () => {
  let song = createTestSong({ tracks: [{ name: 'A01', notes: [0] }, {}, {}] });
  song = addTrack(addTrack(deleteTrack(song, song.tracks[1].id)), 'a01');
  song = explodeTrack(addTrack(song), song.tracks[0].id, new Map());
  song = renameTrack(song, song.tracks.at(-1).id, 'A01');
  assert.deepEqual(listTrackNames(song), ['A01', 'A01 3', 'Track 3', 'Track 4', 'a01 2', 'A01 4']);
});

test('any series of track edits leaves a valid song without unused kits or orphaned notes', () => {
  const libraryKit = createKit('Library kit');
  const edits = [
    duplicateTrack,
    (song, id) => (song.tracks.length > 1 ? deleteTrack(song, id) : song),
    (song, id) => moveTrack(song, id, song.tracks.length),
    (song, id) => explodeTrack(updateTrack(song, id, { muted: false }), id, new Map()),
    (song, id) => copyKitToTrack(song, id, libraryKit),
    (song, id) => setTrackKit(song, id, song.project.kitId),
  ];
  fc.assert(
    fc.property(songArbitrary, fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat())), (initialSong, steps) => {
      const song = steps.reduce(
        (value, [edit, number]) => edit(value, value.tracks[number % value.tracks.length].id),
        initialSong,
      );
      assertValidSong(song);
      assert.deepEqual(new Set(Object.keys(song.notesByTrackId)), new Set(song.tracks.map(({ id }) => id)));
      assert.deepEqual(
        new Set(song.kits.map(({ id }) => id)),
        new Set([song.project, ...song.tracks].map(({ kitId }) => kitId)),
      );
      assert.ok(song.kits.every(({ id }) => id !== libraryKit.id));
    }),
    { seed: 1, numRuns: 200 },
  );
});
