import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { convertSongToManifest } from '@/src/model/archive';
import { createTestDirectory, runCli } from '@/test/support/cli';
import { createMidiBytes, createNoteEvents, NAMED_TRACKS } from '@/test/support/midiFiles';
import { createTestSong } from '@/test/support/songs';

function describeTracks({ tracks, noteEvents }) {
  return tracks.map(({ id, name }) => [
    name,
    noteEvents.filter((note) => note.trackId === id).map((note) => [note.tick, note.padIndex, note.durationTicks]),
  ]);
}

test('64 named tracks survive export-midi and import, and a truncated file exits 1 and writes nothing', (context) => {
  const directory = createTestDirectory(context);
  const midiPath = `${directory}/midi/song.mid`;
  const manifest = convertSongToManifest(createTestSong({ tracks: NAMED_TRACKS }), []);
  const readOutput = (name) => JSON.parse(readFileSync(`${directory}/copy/${name}`, 'utf8'));
  writeFileSync(`${directory}/manifest.json`, JSON.stringify({ schemaVersion: 2, ...manifest }));
  assert.equal(runCli('export-midi', directory, midiPath).stdout.trim(), midiPath);
  assert.equal(runCli('import', midiPath, `${directory}/copy`).status, 0);
  assert.deepEqual(describeTracks(readOutput('manifest.json')), describeTracks(manifest));
  assert.equal(readOutput('report.json').trackCount, 64);

  writeFileSync(midiPath, readFileSync(midiPath).subarray(0, -10));
  const failure = runCli('import', midiPath, `${directory}/rejected`);
  assert.deepEqual([failure.status, existsSync(`${directory}/rejected`)], [1, false]);
  assert.match(failure.stderr, /MIDI file is damaged/);
});

test('import --melody plays every note on the first pad', (context) => {
  const directory = createTestDirectory(context);
  writeFileSync(
    `${directory}/bass.mid`,
    createMidiBytes([[48, 63].map((noteNumber) => createNoteEvents({ noteNumber }))]),
  );
  assert.equal(runCli('import', `${directory}/bass.mid`, `${directory}/song`, '--melody').status, 0);
  const { noteEvents } = JSON.parse(readFileSync(`${directory}/song/manifest.json`, 'utf8'));
  assert.deepEqual(
    noteEvents.flatMap((note) => [note.padIndex, note.pitch]),
    [0, -12, 0, 3],
  );
});
