import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import * as fc from 'fast-check';

import { redactError } from './redactError';

test('a crash report keeps the type and frames, and drops addresses, tokens, audio and attached data', () => {
  const message = `Failed for buyer@example.test with ${'eyJhbGci'.repeat(5)}.a-b.c at /callback?code=123456 on ${new Float32Array(6).fill(-0.25)}`;
  const report = redactError(Object.assign(new TypeError(message, { cause: 'secret' }), { headers: 'secret' }));
  assert.equal(String(report), 'TypeError: Failed for [address] with [data] at /callback?[query] on [values]');
  assert.match(report.stack, /redactError\.test/);
  assert.doesNotMatch(inspect(report), /secret|buyer|eyJ/);
  assert.equal(redactError({ email: 'buyer@example.test' }).message, 'A value of type object was thrown');
});

test('an address is removed at any position of a long message', () => {
  fc.assert(
    fc.property(
      fc.nat(320),
      (offset) => !redactError(new Error(`${' '.repeat(offset)}buyer@example.test`)).stack.includes('buyer'),
    ),
    { seed: 7, numRuns: 500 },
  );
});
