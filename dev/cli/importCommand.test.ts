import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';

import { createTestDirectory, runCli } from '@/test/support/cli';

test('a directory imports, exports as a program, and imports again with a report of its missing sample', (context) => {
  const directory = createTestDirectory(context);
  const readJson = (path) => JSON.parse(readFileSync(`${directory}/${path}`, 'utf8'));
  assert.equal(runCli('import', 'assets/starter-kit', `${directory}/pack`).status, 0);
  const failure = runCli('export-kit', `${directory}/pack`, `${directory}/program`, 'mpc60');
  assert.deepEqual([failure.status, existsSync(`${directory}/program`)], [1, false]);
  assert.equal(runCli('export-kit', `${directory}/pack`, `${directory}/program`, 'mpc2000xl').status, 0);

  rmSync(`${directory}/program/KICK.WAV`);
  assert.equal(runCli('import', `${directory}/program/STARTER-.PGM`, `${directory}/project`).status, 0);
  assert.deepEqual(readJson('project/report.json').missingSampleNames, ['KICK']);
  assert.equal(readJson('project/manifest.json').samples.length, 15);
});

test('a sound imports as equal slices from the first pad, and a bad count writes nothing', (context) => {
  const directory = createTestDirectory(context);
  const importSlices = (count) =>
    runCli('import', 'assets/starter-kit/kick.wav', `${directory}/${count}`, `--slices=${count}`);
  assert.match(importSlices(65).stderr, /a whole number from 2 to 64/);
  assert.equal(existsSync(`${directory}/65`), false);
  assert.equal(importSlices(3).status, 0);
  const { kits, samples } = JSON.parse(readFileSync(`${directory}/3/manifest.json`, 'utf8'));
  assert.deepEqual(
    kits[0].pads.slice(0, 4).map(({ layers }) => samples.find(({ id }) => id === layers[0]?.sampleId)?.name),
    ['kick chop 1', 'kick chop 2', 'kick chop 3', undefined],
  );
});
