import assert from 'node:assert/strict';
import { test } from 'node:test';

import { renderFiles, renderPad } from '@/test/support/exportSong';
import {
  assertClose,
  assertConstant,
  createConstant,
  createSine,
  measureFrequency,
  measureRms,
} from '@/test/support/signals';

const findEndFrame = (values) => values.findLastIndex((value) => value !== 0) + 1;

test('each note adds its own pitch to the tune of the pad', async () => {
  const pitches = [0, 7, -12, 7];
  const [{ left }] = await renderFiles({
    project: { lengthBars: 1 },
    pads: [{ audio: createSine(440, 9000), tune: 2 }],
    tracks: [{ notes: pitches.map((pitch, beat) => ({ tick: beat * 960, pitch })) }],
  });
  pitches.forEach((pitch, beat) => {
    const note = left.subarray(beat * 24_000, beat * 24_000 + 5000);
    assertClose(measureFrequency(note), 440 * 2 ** ((2 + pitch) / 12), 0.1);
  });
});

test('a repitched 4-bar loop ends within 1 ms of its bar line', async () => {
  const audio = createSine(440, Math.round((16 * 60 * 48000) / 153));
  const project = { bpm: 90, lengthBars: 4 };
  const { left } = await renderPad({ audio, tempoMode: 'repitch', sourceBpm: 153 }, {}, { project });
  assertClose(findEndFrame(left), 512_000, 48);
  assertClose(measureFrequency(left.subarray(0, 500_000)), (440 * 90) / 153, 0.01);
});

for (const tempoMode of ['repitch', 'stretch']) {
  test(`${tempoMode} has no effect without a source tempo`, async () => {
    const { left } = await renderPad({ audio: createConstant(0.5, 1000), tempoMode });
    assert.equal(findEndFrame(left), 1000);
  });
}

for (const [semitones, sourceBpm, frequencyHz, expectedHz] of [
  [24, 60, 100, 3200],
  [-24, 240, 3200, 100],
]) {
  test(`tune, pitch and tempo fit add up to ${2.5 * semitones} semitones`, async () => {
    const pad = { audio: createSine(frequencyHz, 480), loopMode: 'forward', tune: semitones };
    const { left } = await renderPad({ ...pad, tempoMode: 'repitch', sourceBpm }, { pitch: semitones });
    assertClose(measureFrequency(left.subarray(4800, 91_200)), expectedHz, 0.1);
    assertClose(measureRms(left.subarray(4800, 91_200)), 0.5 * Math.SQRT1_2, 0.01);
  });
}

for (const loopMode of ['forward', 'reverse', 'alternate']) {
  test(`a layer that ends before the start of a ${loopMode} loop sustains too`, async () => {
    const layers = [{ audio: createConstant(0.25, 9000) }, { audio: createConstant(0.125, 3000) }];
    const { left } = await renderPad({ layers, loopMode, loopStart: 4000, loopEnd: 6000 });
    assertConstant(left.subarray(0, 96_000), 0.375, 1e-5);
  });
}
