import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { createNote } from '@/src/edits/notes';
import { createTestDirectory, runCli } from '@/test/support/cli';
import { decodeStereo } from '@/test/support/decodeAudio';

const INPUT_PATH = 'assets/starter-kit/clap.wav';

test('an imported sound exports unchanged, and an error exits 1 and writes nothing', (context) => {
  const directory = createTestDirectory(context);
  const runExport = (options = '{"toBar":1,"bitrate":null}') =>
    runCli('export', `${directory}/project`, `${directory}/output`, options);
  assert.equal(runCli('import', INPUT_PATH, `${directory}/project`).status, 0);
  const failure = runExport();
  assert.deepEqual([failure.status, existsSync(`${directory}/output`)], [1, false]);
  assert.match(failure.stderr, /nothing to hear/);
  assert.match(runExport('{toBar:1}').stderr, /^optionsJson is not valid JSON/);

  const manifestPath = `${directory}/project/manifest.json`;
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  manifest.noteEvents.push(
    createNote({
      trackId: manifest.tracks[0].id,
      tick: 0,
      padIndex: 0,
      velocity: 127,
      durationTicks: 1,
      bypassSwing: null,
    }),
  );
  manifest.project.sections = manifest.kits[0].pads[0].name = null;
  writeFileSync(manifestPath, `\ufeff${JSON.stringify(manifest)}`);
  const outputPath = runExport().stdout.trim();
  const expected = decodeStereo(readFileSync(INPUT_PATH)).right;
  assert.equal(outputPath, `${directory}/output/clap_120bpm_Mix.wav`);
  assert.deepEqual(decodeStereo(readFileSync(outputPath)).right.subarray(0, expected.length), expected);
  assert.match(runExport().stderr, /already exists/);
});
