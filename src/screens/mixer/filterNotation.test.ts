import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FILTER_NOTATION } from './filterNotation';

const { formatValue, parseText } = FILTER_NOTATION;

test('a typed cutoff sets the filter to that frequency', () => {
  for (const [text, value] of [
    ['LP 100', -1],
    [' hp400Hz', 0.5],
    ['HPF 8k', 1],
    ['HP 0,4 kHz', 0.5],
    ['lp 20,000', 0],
    ['Open', 0],
    ['0', 0],
  ])
    assert.deepEqual(parseText(text), { value }, text);
});

test('every value of the filter can be typed as it is shown', () => {
  for (let percent = -100; percent <= 100; percent++) {
    const text = formatValue(percent / 100);
    assert.equal(formatValue(parseText(text).value), text);
  }
});

test('a cutoff without a filter type or outside its range is refused with the cause', () => {
  assert.match(parseText('800 Hz').error, /Start with LP/);
  assert.equal(parseText('LP 50').error, 'Enter a number from 100 to 20000 Hz.');
  assert.equal(parseText('HP').error, 'Enter a number from 20 to 8000 Hz.');
});
