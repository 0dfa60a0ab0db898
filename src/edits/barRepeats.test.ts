import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listTicks } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { createSections } from './arrangeLoop';
import { copyTrackBars, pasteTrackBars } from './barClips';
import { findPatternBars, listRepeatTargets } from './barRepeats';

const LOOP_TICKS = [-30, 1920, 3840];
const ADDED_TICK = 4800;
const repeatLoop = (ticks) => [1, 2, 3, 4].flatMap((index) => ticks.map((tick) => index * 7680 + tick));

/** A two-bar loop with an early first kick, left out of the intro, and with one more kick in bar 6. */
const song = createTestSong({
  project: {
    lengthBars: 10,
    sections: createSections([
      { name: 'Intro', barCount: 2 },
      { name: 'Verse', barCount: 6 },
      { name: 'Hook', barCount: 2 },
    ]),
  },
  tracks: [{ notes: [...repeatLoop(LOOP_TICKS), 2 * 7680 + ADDED_TICK] }],
});
const trackId = song.tracks[0].id;

test('a note added to one repeat of a loop reaches the other repeats, and nothing else changes', async () => {
  const bars = findPatternBars(song, trackId, 6);
  assert.deepEqual(bars, { fromBar: 5, toBar: 6 });
  const targets = await listRepeatTargets(song, trackId, bars);
  assert.deepEqual(
    targets.map(({ isSilent, addedCount, removedCount }) => [isSilent, addedCount, removedCount]),
    [
      [true, 4, 0],
      [false, 2, 0],
      [false, 1, 0],
    ],
  );
  const repeatedSong = await pasteTrackBars(song, trackId, copyTrackBars(song, trackId, bars), ...targets.slice(1));
  assert.deepEqual(listTicks(repeatedSong), repeatLoop([...LOOP_TICKS, ADDED_TICK]));
});

test('pasted bars replace the notes of their target and are cut to its length', async () => {
  const clip = copyTrackBars(song, trackId, { fromBar: 6, toBar: 9 });
  const pastedSong = await pasteTrackBars(song, trackId, clip, { fromBar: 3, toBar: 3 });
  assert.deepEqual(listTicks(pastedSong), [7680, 8640, ...listTicks(song).slice(2)]);
});

test('a section in which nothing shows a repeat is suggested whole', () => {
  assert.deepEqual(findPatternBars(song, trackId, 10), { fromBar: 9, toBar: 10 });
});
