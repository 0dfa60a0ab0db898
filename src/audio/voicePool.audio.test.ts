import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createVoice } from '@/src/sequencing/voices';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import { assertClose, assertConstant, createConstant, createSine, measureFrequency } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { MAX_POLYPHONY } from './voicePool';

async function recordPads(pads, stepCount, actions) {
  const library = await createTestLibrary();
  return recordLiveOutput(library, await buildSong(library, { pads }), {
    frameCount: stepCount * STEP_FRAMES,
    actions,
  });
}

function startVoice({ song, engine }, padIndex, startFrame) {
  const { tracks, kits } = song.getState();
  const voice = createVoice(tracks[0], kits[0].pads[padIndex], 127, startFrame, 48000);
  engine.getRunningOutput().voicePool.startVoice(voice);
  return voice;
}

test('a pad played by touch sounds at its pitch', async () => {
  const { left } = await recordPads([{ audio: createSine(440, 9000) }], 5, {
    0: (editor) => editor.triggerPad(0, 127, 7),
  });
  assertClose(measureFrequency(left), 440 * 2 ** (7 / 12), 0.1);
});

test('a quiet long note outlasts 100 louder hits that have decayed', async () => {
  const hit = createConstant(0.05, 48_000).fill(1e-4, 1500);
  const voices = [];
  const actions = { 0: (editor) => startVoice(editor, 0, 0) };
  for (let step = 1; step <= 10; step++) {
    actions[step * STEP_FRAMES] = (editor) => {
      for (let index = 0; index < 10; index++) voices.push(startVoice(editor, 1, step * STEP_FRAMES + index));
    };
  }
  const pads = [
    { audio: createConstant(0.01, 24_000), pan: -1 },
    { audio: hit, pan: 1 },
  ];
  const { left } = await recordPads(pads, 14, actions);
  assertConstant(left, 0.01 * Math.SQRT2, 1e-5);
  assert.equal(
    voices.filter((voice) => voice.startFrame + voice.chokeOffset > 12 * STEP_FRAMES).length + 1,
    MAX_POLYPHONY,
  );
});

test('a cancelled voice chokes nothing, and the voice after it still does', async () => {
  let cancelledVoice;
  const pads = [0.25, 0.5].map((value) => ({ audio: createConstant(value, 20_000), muteGroup: 1 }));
  const { left } = await recordPads(pads, 10, {
    0(editor) {
      startVoice(editor, 0, 0);
      cancelledVoice = startVoice(editor, 1, 4000);
      startVoice(editor, 1, 8000);
    },
    [STEP_FRAMES]: ({ engine }) => engine.getRunningOutput().voicePool.cancelVoice(cancelledVoice),
  });
  assertConstant(left.subarray(0, 8000), 0.25, 1e-6);
  assertConstant(left.subarray(8200), 0.5, 1e-6);
});
