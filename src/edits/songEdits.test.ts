import assert from 'node:assert/strict';
import { test } from 'node:test';

import { QUANTIZE_GRIDS } from '@/src/model/project';
import { createTestSong } from '@/test/support/songs';

import { updateProject } from './songEdits';

test('changing the grid leaves the swing grid', () => {
  for (const quantize of QUANTIZE_GRIDS) {
    assert.equal(updateProject(createTestSong(), { quantize }).project.swingGrid, '1/16');
  }
});
