import { test } from 'node:test';

import { createSong } from '@/src/model/song';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import { assertClose, assertConstant, createSine, measureFrequency, measureRms } from '@/test/support/signals';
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
