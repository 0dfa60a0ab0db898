import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEmptyPad } from '@/src/model/pad';
import { createTestSong } from '@/test/support/songs';

import { listSoundingNotes } from './soundingNotes';

function listVelocities(notes, pads = []) {
  const song = createTestSong({ pads, tracks: [{ notes }] });
  return listSoundingNotes(song, song.tracks[0], { startTick: 0, endTick: 3840 }).map((note) => note.velocity);
}

test('16 hats quantized to eighths sound as 8, each at the higher velocity', () => {
  const notes = Array.from({ length: 16 }, (_, step) => ({
    tick: Math.floor(step / 2) * 480,
    origTick: step * 240,
    velocity: step % 4 === 1 || step % 4 === 2 ? 100 : 60,
  }));
  assert.deepEqual(listVelocities(notes), Array(8).fill(100));
  assert.equal(listVelocities(notes.map((note) => ({ ...note, tick: note.origTick }))).length, 16);
});

test('quantized notes of different pads or pitches all sound', () => {
  const notes = [{}, { pitch: 3 }, { padIndex: 1 }].map((fields) => ({ tick: 0, origTick: 9, ...fields }));
  assert.equal(listVelocities(notes).length, 3);
});

test('notes that were entered on one tick all sound', () => {
  assert.equal(listVelocities([0, 0, { tick: 480, origTick: 470 }]).length, 3);
});

test('a muted pad has no sounding notes', () => {
  const notes = [0, { tick: 0, padIndex: 1, velocity: 50 }];
  assert.deepEqual(listVelocities(notes, [{ ...createEmptyPad(0), muted: true }]), [50]);
});
