import assert from 'node:assert/strict';

import fc from 'fast-check';

import { UserError } from '@/src/utils/errors';

/** Asserts that `parseBytes` returns or throws a UserError for seeded corruptions of the first `byteCount` bytes. */
export function assertMutationsHandled(bytes, parseBytes, byteCount = bytes.length) {
  const offsetArbitrary = fc.nat(byteCount - 1);
  const editArbitrary = fc.tuple(offsetArbitrary, fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0x80, 0xff)));
  return fc.assert(
    fc.asyncProperty(
      fc.array(editArbitrary, { maxLength: 6 }),
      fc.option(offsetArbitrary, { freq: 2 }),
      async (edits, truncatedLength) => {
        const mutated = Uint8Array.from(bytes).subarray(0, truncatedLength ?? bytes.length);
        for (const [offset, value] of edits) mutated[offset] = value;
        try {
          await parseBytes(mutated);
        } catch (error) {
          assert.ok(error instanceof UserError, error);
        }
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
}
