import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createView } from './views';

test('a view covers the same memory as subarray, also for indexes past the end', () => {
  const values = Float32Array.of(0, 1, 2, 3, 4, 5, 6).subarray(1, 6);
  for (const startIndex of [0, 2, 5, 9]) {
    for (const endIndex of [undefined, 0, 3, 5, 9]) {
      const view = createView(values, startIndex, endIndex);
      assert.deepEqual(view, values.subarray(startIndex, endIndex));
      assert.equal(view.buffer, values.buffer);
    }
  }
});
