import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { createNote } from '@/src/edits/notes';
import { createTestDirectory, runCli } from '@/test/support/cli';
import { decodeStereo, measureWithFfmpeg } from '@/test/support/decodeAudio';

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
  assert.equal(outputPath, `${directory}/output/clap_120bpm_Bar1_Mix.wav`);
  assert.deepEqual(decodeStereo(readFileSync(outputPath)).right.subarray(0, expected.length), expected);
  assert.match(runExport().stderr, /already exists/);
});

test('sections, loudness, float and MIDI options are written, and each path is printed', (context) => {
  const directory = createTestDirectory(context);
  runCli('import', INPUT_PATH, `${directory}/project`);
  const manifestPath = `${directory}/project/manifest.json`;
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const note = { trackId: manifest.tracks[0].id, padIndex: 0, velocity: 127, durationTicks: 1 };
  manifest.noteEvents = [0, 960, 1920].map((tick) => createNote({ ...note, tick }));
  manifest.project.sections = [{ id: 'hook', name: 'Hook', fromBar: 1, toBar: 1 }];
  manifest.tracks[0].name = 'Clap';
  writeFileSync(manifestPath, JSON.stringify(manifest));
  const runExport = (options) =>
    runCli('export', `${directory}/project`, directory, JSON.stringify({ splitBySection: true, ...options }))
      .stdout.trim()
      .split('\n');

  const prefix = `${directory}/01_Hook/clap_120bpm_Hook`;
  assert.deepEqual(runExport({ loudnessTarget: -20, bitDepth: 32 }), [`${prefix}_Mix.wav`]);
  assert.equal(measureWithFfmpeg(readFileSync(`${prefix}_Mix.wav`)).loudness, -20);
  assert.deepEqual(runExport({ mode: 'stems', includeMidi: true }), [`${prefix}.mid`, `${prefix}_01_Clap.wav`]);
});
