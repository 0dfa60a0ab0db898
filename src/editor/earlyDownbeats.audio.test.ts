import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUuid } from '@/src/utils/uuid';
import { renderFiles } from '@/test/support/exportSong';
import {
  createFinger,
  FRAMES_PER_TICK,
  IMPULSE_PAD,
  performSong,
  setModes,
  START,
  START_FRAME,
  startPlayback,
  tapPad,
} from '@/test/support/performance';
import { assertConstant, createConstant, findOnsets } from '@/test/support/signals';

const sections = ['Intro', 'Verse', 'Hook'].map((name, index) => ({
  id: createUuid(),
  name,
  fromBar: index + 1,
  toBar: index + 1,
}));
const project = { bpm: 187.5, lengthBars: 3, sections };
const [VERSE_DOWNBEAT, VERSE_BEAT_3, HOOK_DOWNBEAT] = [3840 - 30, 5760, 7680 - 50];
const loopVerse = ({ transport }) => transport.setLoopSection(sections[1].id);

for (const [title, notes] of [
  ['before a section without that sound', [VERSE_DOWNBEAT, VERSE_BEAT_3]],
  ['instead of that of the next section', [VERSE_DOWNBEAT, VERSE_BEAT_3, HOOK_DOWNBEAT]],
]) {
  test(`a looped section plays and exports its early downbeat ${title}`, async () => {
    const description = { project, pads: [IMPULSE_PAD], tracks: [{ notes }] };
    const { onsetTimes } = await performSong(description, 7800, [[START, loopVerse, startPlayback()]]);
    assert.deepEqual(onsetTimes, [0, 1920, 3810, 5760, 7650]);
    const [{ left }] = await renderFiles(description, { tailMode: 'wrap', fromBar: 2, toBar: 2 });
    assert.deepEqual(findOnsets(left), [1920 * FRAMES_PER_TICK, 3810 * FRAMES_PER_TICK]);
  });
}

test('playback from a bar line starts with its early downbeat, and later passes play it on its own tick', async () => {
  const { onsetTimes } = await performSong({ project, tracks: [{ notes: [VERSE_DOWNBEAT] }] }, 12000, [
    [START, ({ transport }) => transport.seekToTick(3840), startPlayback()],
  ]);
  assert.deepEqual(onsetTimes, [0, 7680 + VERSE_DOWNBEAT]);
});

test('the early downbeat of a gated pad is held across the loop end', async () => {
  const pads = [{ audio: createConstant(0.5, 48_000), playMode: 'gate' }];
  const tracks = [{ notes: [{ tick: VERSE_DOWNBEAT, durationTicks: 990 }] }];
  const { left } = await performSong({ project, pads, tracks }, 5200, [[START, loopVerse, startPlayback()]]);
  const getFrame = (time) => START_FRAME + time * FRAMES_PER_TICK;
  assertConstant(left.subarray(getFrame(3810), getFrame(4800)), 0.5);
  assertConstant(left.subarray(getFrame(4820)), 0);
});

test('Record and Erase in a looped section remove its early downbeat and keep that of the next section', async () => {
  const description = { project, tracks: [{ notes: [VERSE_DOWNBEAT, VERSE_BEAT_3, HOOK_DOWNBEAT] }] };
  for (const [actions, expectedTicks] of [
    [tapPad(), [4800, HOOK_DOWNBEAT]],
    [[setModes({ padAction: 'erase' }), createFinger().press], [HOOK_DOWNBEAT]],
  ]) {
    const { listTicks } = await performSong(description, 5200, [
      [START, loopVerse, startPlayback('replace')],
      [960, actions],
    ]);
    assert.deepEqual(listTicks(), expectedTicks);
  }
});
