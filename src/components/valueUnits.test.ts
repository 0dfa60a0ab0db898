import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  formatAmount,
  GAIN_UNIT,
  HERTZ_UNIT,
  MILLISECONDS_UNIT,
  PAN_UNIT,
  parseTypedValue,
  PERCENT_UNIT,
} from './valueUnits';

const LEVEL = { min: 0, max: 1, step: 0.01, unit: GAIN_UNIT };
const DEPTH = { min: 0, max: 1, step: 0.01, unit: PERCENT_UNIT };
const PAN = { min: -1, max: 1, step: 0.05, unit: PAN_UNIT };
const CUTOFF = { min: 20, max: 20000, step: 1, unit: HERTZ_UNIT };
const ATTACK = { min: 0, max: 5000, step: 1, unit: MILLISECONDS_UNIT };

test('a typed value is read in the unit that the slider shows', () => {
  for (const [text, range, value] of [
    ['−20 dB', LEVEL, 0.1],
    ['-inf', LEVEL, 0],
    ['−∞ dB', LEVEL, 0],
    [' ４２％ ', DEPTH, 0.42],
    ['12,5', DEPTH, 0.125],
    ['L 24', PAN, -0.24],
    ['24r', PAN, 0.24],
    ['L 0', PAN, 0],
    ['1.2k', CUTOFF, 1200],
    ['1,2 kHz', CUTOFF, 1200],
    ['1,500', CUTOFF, 1500],
    ['12 000 Hz', CUTOFF, 12000],
    ['1.5 s', ATTACK, 1500],
    ['20.4', ATTACK, 20],
  ])
    assert.deepEqual(parseTypedValue(text, range), { value }, text);
});

test('text that is out of range, in another unit or ambiguous is rejected with the cause', () => {
  for (const text of ['', 'loud', '19', '30k', '100 ms', '-inf', '1 constructor'])
    assert.deepEqual(parseTypedValue(text, CUTOFF), { error: 'Enter a number from 20 to 20000 Hz.' }, text);
  assert.deepEqual(parseTypedValue('3', LEVEL), { error: 'Enter a number from −∞ to 0 dB.' });
  assert.deepEqual(parseTypedValue('1,500', ATTACK), { error: 'That could be 1.5 or 1500. Enter one of the two.' });
});

test('the prefilled text is accepted, and no text gives a value out of range', () => {
  const ranges = fc.constantFrom(LEVEL, DEPTH, PAN, CUTOFF, ATTACK);
  fc.assert(
    fc.property(ranges, fc.nat(1000), fc.string({ unit: 'binary' }), (range, permille, text) => {
      const { min, max, unit } = range;
      assert.ok('value' in parseTypedValue(formatAmount(unit, min + ((max - min) * permille) / 1000), range));
      const result = parseTypedValue(text, range);
      assert.ok('error' in result || (result.value >= min && result.value <= max));
    }),
    { seed: 1 },
  );
});
