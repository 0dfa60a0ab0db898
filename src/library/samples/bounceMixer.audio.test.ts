import { test } from 'node:test';

import { createTestRenderer } from '@/test/support/exportSong';
import { createLane } from '@/test/support/lanes';
import { createTestLibrary } from '@/test/support/library';
import { assertStereoClose, renderReference } from '@/test/support/referenceRender';
import { assertClose, createConstant, createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { bounceToSample } from './bounceToSample';

test('a bounce to a pad has the pan, the moves and the effects with their tails', async () => {
  const library = await createTestLibrary();
  const automation = { filter: createLane([0, -0.8], [3840, 0]) };
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    pads: [{ audio: createNoise(20_000) }],
    tracks: [{ notes: [77, 3500], pan: -0.5, reverbSend: 0.5, delaySend: 0.5, automation }],
  });
  const { sample } = await bounceToSample(library, createTestRenderer(library), song, {}, {});
  const [left, right] = await library.samples.withAudio(sample, 48000, (source) =>
    source.readFrames(0, source.frameCount),
  );
  const expected = await renderReference(library, song);
  assertStereoClose({ left, right }, expected, 1e-4, 0, expected.left.length);
});

test('a bounce clips only if the export that it was set up as would clip', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    pads: [{ audio: createConstant(0.8, 1000) }, { audio: createConstant(0.8, 1000) }],
    tracks: [{ notes: [0] }, { notes: [0] }],
  });
  for (const [options, expectedGain] of [
    [{}, 1],
    [{ loudnessTarget: -14 }, 0.6178],
    [{ bitDepth: 32 }, 0.6178],
  ]) {
    const request = { ...options, preventClipping: false };
    const { appliedGain } = await bounceToSample(library, createTestRenderer(library), song, request, {});
    assertClose(appliedGain, expectedGain, 1e-4);
  }
});
