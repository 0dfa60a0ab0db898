import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';

import { getPadHues } from './audioColors';

function getHues(descriptions) {
  const samples = descriptions.map((fields, index) => ({ id: `${index}`, frames: 100, source: 'imported', ...fields }));
  const { pads } = createKit(
    'Kit',
    'user',
    samples.map((sample, index) => createSamplePad(index, sample)),
  );
  return getPadHues(pads, new Map(samples.map((sample) => [sample.id, sample]))).slice(0, samples.length);
}

test('neighbors differ if their names state no instrument, or all the same one', () => {
  for (const prefix of ['Mighty Moog', 'That_Sound', 'HH_Pack']) {
    const hues = getHues(Array.from({ length: 16 }, (_, index) => ({ name: `${prefix} ${index}` })));
    assert.ok(
      hues.every((hue, index) => hue && hue !== hues[index + 1] && hue !== hues[index + 4]),
      prefix,
    );
  }
});

test('instruments keep their hue, and each source of chops has its own', () => {
  const chops = ['first', 'first', 'second'].map((parentId) => ({ name: 'Kick chop 1', source: 'sliced', parentId }));
  assert.deepEqual(getHues([{ name: 'Kick' }, { name: 'Open hat' }, ...chops]), [
    'red',
    'yellow',
    'cyan',
    'cyan',
    'purple',
  ]);
});
