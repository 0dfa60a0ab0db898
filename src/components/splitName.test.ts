import assert from 'node:assert/strict';
import { test } from 'node:test';

import { splitNameEnding, splitNameLines } from './splitName';

test('the number or short last word of a name is its ending, and joined or combined characters are not split', () => {
  const expected = [
    ['Dusty break slice', ' 12'],
    ['Snare', '_03b'],
    ['Take', ' (2)'],
    ['Bounce ', '13–20'],
    ['Acoustic hat', ' open'],
    ['Tambourine', ''],
    ['rock_110bpm', ''],
    ['Kick', ''],
    ['808', ''],
    ['A01', ''],
    ['Family groove 👨‍👩‍👧', ''],
    ['إيقاع الطبول السريع', ''],
  ];
  assert.deepEqual(
    expected.map((parts) => splitNameEnding(parts.join(''))),
    expected,
  );
});

test('a name wraps only between words', () => {
  const expected = [['000_', 'Mighty Moog'], ['Closed ', 'hat'], ['Tambourine'], ['_intro_']];
  assert.deepEqual(
    expected.map((lines) => splitNameLines(lines.join(''))),
    expected,
  );
});
