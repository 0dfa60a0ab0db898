import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { assertClose } from '@/test/support/signals';
import { songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { createSongAxis, getZoomRange } from './songAxis';

const createAxis = (project, width) => createSongAxis(project, { fromBar: 1, toBar: project.lengthBars }, width);

function assertCoversSong(project, width) {
  const axis = createAxis(project, width);
  let nextBar = 1;
  for (const column of axis.columns) {
    assert.equal(column.fromBar, nextBar);
    assert.ok(column.width >= 24 - 1e-9, `column.width is ${column.width}`);
    assert.equal(axis.getSnappedTick(axis.getX(column.startTick)), column.startTick);
    nextBar = column.toBar + 1;
  }
  assert.equal(nextBar, project.lengthBars + 1);
  assertClose(axis.getX(axis.endTick), width, 1e-6);
}

test('the columns cover every bar and fill the width, whatever the sections', () => {
  fc.assert(
    fc.property(songArbitrary, fc.integer({ min: 200, max: 900 }), ({ project }, width) =>
      assertCoversSong(project, width),
    ),
    { seed: 13 },
  );
});

test('zooming into a narrow section first widens it and its neighbors to a touch target', () => {
  const sections = Array.from({ length: 8 }, (_, index) => ({
    id: `s${index}`,
    name: 'Part',
    fromBar: 4 * index + 1,
    toBar: 4 * index + 4,
  }));
  const project = { ...createTestSong({ project: { lengthBars: 32 } }).project, sections };
  const zoomedAxis = createSongAxis(project, getZoomRange(createAxis(project, 220), 7), 220);
  assert.deepEqual(zoomedAxis.bars, { fromBar: 13, toBar: 32 });
  assert.ok(zoomedAxis.columns.every(({ width }) => width >= 44));
  assert.deepEqual(getZoomRange(zoomedAxis, 4), { fromBar: 29, toBar: 32 });
});

test('999 bars fit one screen with no section and with one per bar', () => {
  const { project } = createTestSong({ project: { lengthBars: 999 } });
  const sections = Array.from({ length: 999 }, (_, index) => ({
    id: `s${index}`,
    name: 'Part',
    fromBar: index + 1,
    toBar: index + 1,
  }));
  assertCoversSong(project, 220);
  assertCoversSong({ ...project, sections }, 220);
  assert.equal(createAxis(project, 220).columns[1].name, 'Bars 129–256');
});
