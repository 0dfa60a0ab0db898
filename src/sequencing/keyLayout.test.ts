import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clampKeyLayout, listKeyPitches } from './keyLayout';

for (const [scale, expectedPitches, expectedMaxOctave] of [
  ['chromatic', [-12, -11, -10, -9, -8, -7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3], 1],
  ['major', [-12, -10, -8, -7, -5, -3, -1, 0, 2, 4, 5, 7, 9, 11, 12, 14], 0],
  ['minor', [-12, -10, -9, -7, -5, -4, -2, 0, 2, 3, 5, 7, 8, 10, 12, 14], 0],
  ['minorPentatonic', [-12, -9, -7, -5, -2, 0, 3, 5, 7, 10, 12, 15, 17, 19, 22, 24], -1],
]) {
  test(`the ${scale} keys follow the scale, and their octaves reach from −24 to 24`, () => {
    const [lowest, highest] = [-9, 9].map((octave) => clampKeyLayout({ scale, octave }));
    assert.deepEqual(listKeyPitches({ scale, octave: -1 }), expectedPitches);
    assert.deepEqual([listKeyPitches(lowest)[0], Math.max(...listKeyPitches(highest))], [-24, 24]);
    assert.equal(highest.octave, expectedMaxOctave);
  });
}
