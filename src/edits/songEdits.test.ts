import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestSong } from '@/test/support/songs';

import { updateProject } from './songEdits';

test('swingGrid follows only straight quantize values', () => {
  const song = ['1/8', '1/16T', 'off'].reduce(
    (current, quantize) => updateProject(current, { quantize }),
    createTestSong(),
  );
  assert.equal(song.project.swingGrid, '1/8');
});
