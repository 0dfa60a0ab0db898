import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatPadRanges } from './formatPadRanges';

test('formatPadRanges joins three or more consecutive pads, across banks', () => {
  assert.equal(formatPadRanges(['D16', 'A01', 'A02', 'A15', 'A16', 'B01']), 'A01, A02, A15–B01, D16');
  assert.equal(formatPadRanges([]), '');
});
