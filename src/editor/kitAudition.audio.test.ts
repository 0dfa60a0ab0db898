import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSong } from '@/src/model/song';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import {
  assertClose,
  assertConstant,
  createConstant,
  createSine,
  measureFrequency,
  measureRms,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { createKitAudition } from './kitAudition';

test('an audition plays a pad with its tune, level, pan and gate, at the rate of the project', async () => {
  const library = await createTestLibrary();
  const pad = { audio: createSine(500, 96000), tune: 12, level: 0.5, pan: -1, playMode: 'gate' };
  const [kit] = (await buildSong(library, { pads: [pad] })).kits;
  let audition;
  let releasePad;
  const { left, right } = await recordLiveOutput(library, createSong('Empty'), {
    frameCount: 16 * STEP_FRAMES,
    actions: {
      [STEP_FRAMES]: (editor) => (audition = createKitAudition(editor, kit.pads)).loadSounds(),
      [2 * STEP_FRAMES]: () => void (releasePad = audition.triggerPad(0, 127)),
      [10 * STEP_FRAMES]: () => releasePad(),
    },
  });
  audition.close();
  const held = left.subarray(3 * STEP_FRAMES, 10 * STEP_FRAMES);
  assertClose(measureFrequency(held, 44100), 1000, 1);
  assertClose(measureRms(held), 0.25, 0.005);
  assertConstant(right, 0);
  assertConstant(left.subarray(12 * STEP_FRAMES), 0);
});

test('an audition gets the memory that the project leaves, and says so if a pad does not fit', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, { pads: [{ audio: createConstant(0.1, 2000) }] });
  const pads = [createConstant(0.2, 500), createConstant(0.4, 1500)].map((audio) => ({ audio }));
  const [kit] = (await buildSong(library, { pads })).kits;
  async function playAllPads(editor) {
    const audition = createKitAudition(editor, kit.pads);
    await assert.rejects(audition.loadSounds(), { code: 'audio-budget' });
    editor.triggerPad(0, 127);
    for (const padIndex of [0, 1]) audition.triggerPad(padIndex, 127);
  }
  const options = { frameCount: STEP_FRAMES, audioBudgetBytes: 3000 * 4, actions: { 0: playAllPads } };
  assertClose((await recordLiveOutput(library, song, options)).left[100], 0.3, 1e-6);
});
