import assert from 'node:assert/strict';

import fc from 'fast-check';

import { noteEventSchema, projectSchema, QUANTIZE_GRIDS } from '@/src/model/project';
import { getTrackNotes, hasValidKitReferences } from '@/src/model/song';

import { createTestSong } from './songs';

const noteArbitrary = fc.record({
  tick: fc.oneof(
    fc.nat(60_000),
    fc.nat(200).map((step) => step * 240),
  ),
  padIndex: fc.constantFrom(0, 1, 2, 63),
  pitch: fc.constantFrom(0, 0, 7, -24),
  velocity: fc.integer({ min: 1, max: 127 }),
  durationTicks: fc.nat(5000),
});

/** Songs in odd meters, with notes past the end and sections that overlap, leave gaps or lie past the end. */
export const songArbitrary = fc
  .record({
    project: fc.record({
      lengthBars: fc.integer({ min: 1, max: 16 }),
      quantize: fc.constantFrom(...QUANTIZE_GRIDS),
      timeSignature: fc.constantFrom({ num: 4, den: 4 }, { num: 7, den: 8 }, { num: 3, den: 4 }, { num: 5, den: 16 }),
      sections: fc.array(fc.tuple(fc.integer({ min: 1, max: 18 }), fc.nat(6)), { maxLength: 4 }).map((ranges) =>
        ranges.map(([fromBar, extraBars], index) => ({
          id: `s${index}`,
          name: `S${index}`,
          fromBar,
          toBar: fromBar + extraBars,
        })),
      ),
    }),
    tracks: fc.array(fc.record({ notes: fc.array(noteArbitrary, { minLength: 1, maxLength: 30, size: 'max' }) }), {
      minLength: 1,
      maxLength: 3,
    }),
  })
  .map(createTestSong);

export const listTicks = (song, trackIndex = 0) =>
  getTrackNotes(song, song.tracks[trackIndex].id).map((note) => note.tick);

/** Asserts what storage and playback rely on. */
export function assertValidSong(song) {
  projectSchema.parse(song.project);
  assert.ok(hasValidKitReferences(song));
  const noteIds = song.tracks.flatMap((track, trackIndex) => {
    assert.equal(track.number, trackIndex + 1);
    return getTrackNotes(song, track.id).map((note, index, notes) => {
      assert.equal(noteEventSchema.parse(note).trackId, track.id);
      assert.ok(index === 0 || notes[index - 1].tick <= note.tick, 'notes must be ordered by tick');
      return note.id;
    });
  });
  assert.equal(new Set(noteIds).size, noteIds.length);
}
