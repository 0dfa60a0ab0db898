import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { createChopFixture } from '@/test/support/chops';
import { exportSong } from '@/test/support/exportSong';
import {
  assertClose,
  createNoise,
  createSine,
  findPeakIndex,
  measureMaxStep,
  measureSnrDecibels,
} from '@/test/support/signals';

const SAMPLE_RATE = 44100;
const bass = createSine(55, 3 * SAMPLE_RATE, SAMPLE_RATE, 0.8);
const getBassExcerpt = (startFrame) => bass.subarray(startFrame, startFrame + 2 * SAMPLE_RATE);

async function renderChops(audio, description, planFields) {
  const { library, history, applySlices } = await createChopFixture(audio, { sampleRate: SAMPLE_RATE, ...description });
  await applySlices(8, planFields);
  const request = { sampleRate: SAMPLE_RATE, preventClipping: false };
  return (await exportSong(library, history.getState(), request)).files[0].left;
}

test('chops of a bass do not click, apart or in a repeating pattern, wherever the source starts', async () => {
  const notes = Array.from({ length: 8 }, (_, padIndex) => ({ padIndex, tick: 960 * padIndex }));
  for (const startFrame of [0, 200]) {
    for (const writesPattern of [false, true]) {
      const description = { project: { lengthBars: 2 }, tracks: [{ notes: writesPattern ? [] : notes }] };
      const left = await renderChops(getBassExcerpt(startFrame), description, { writesPattern });
      assertClose(Math.abs(left[findPeakIndex(left)]), 0.8, 0.01);
      assertClose(Math.max(Math.abs(left[0]), measureMaxStep(left), Math.abs(left.at(-1))), 0, 0.03);
    }
  }
});

test('a chop that is cut exactly on the hits has its whole attack, and does not end with the next one', async () => {
  const sliceFrames = SAMPLE_RATE / 4;
  const audio = new Float32Array(8 * sliceFrames);
  const hit = createNoise(2000, 1, 0.8).map((value, frame) => value * Math.exp(-frame / 300));
  for (let index = 0; index < 8; index++) audio.set(hit, index * sliceFrames);
  const left = await renderChops(audio, {
    project: { lengthBars: 1 },
    tracks: [{ notes: [{ padIndex: 1, tick: 0 }] }],
  });
  assert.ok(measureSnrDecibels(left.subarray(0, hit.length), hit) > 80);
  assert.equal(measurePeak(left.subarray(hit.length)), 0);
});

test('the written pattern rebuilds the source, with uneven cuts and in a swung song too', async () => {
  for (const audio of [getBassExcerpt(0), createNoise(2 * SAMPLE_RATE)]) {
    for (const fields of [{}, { cuts: [5000, 17_001, 30_000, 61_234] }]) {
      const left = await renderChops(
        audio,
        { project: { lengthBars: 1, swing: 66 } },
        { writesPattern: true, ...fields },
      );
      assert.ok(measureSnrDecibels(left.subarray(0, audio.length), audio) > 80);
    }
  }
});

for (const tempoMode of ['repitch', 'stretch']) {
  test(`with ${tempoMode}, the chops of a 153 BPM break land on the beats at 90 BPM`, async () => {
    const getBeatFrame = (beat, bpm) => Math.round((beat * 60 * SAMPLE_RATE) / bpm);
    const audio = new Float32Array(getBeatFrame(8, 153));
    const hit = createNoise(2000, 1, 0.8).map((value, frame) => value * Math.exp(-frame / 300));
    for (let beat = 0; beat < 8; beat++) audio.set(hit, getBeatFrame(beat, 153));
    const left = await renderChops(audio, { project: { bpm: 90 } }, { writesPattern: true, sourceBpm: 153, tempoMode });
    for (let beat = 1; beat < 16; beat++) {
      const onsetOffset = left.subarray(getBeatFrame(beat, 90) - 5000).findIndex((value) => Math.abs(value) > 0.1);
      assertClose(onsetOffset, 5000, SAMPLE_RATE / 1000);
    }
  });
}
