import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEditHistory } from './editHistory';

test('an asynchronous edit keeps an edit that was made while it ran', async () => {
  const history = createEditHistory('a');
  const pendingEdit = history.applyAsyncEdit(async (value) => value.toUpperCase());
  history.applyEdit((value) => `${value}b`);
  await pendingEdit;
  assert.deepEqual(history.listValues(), ['a', 'ab', 'AB']);
});
