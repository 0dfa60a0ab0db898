import assert from 'node:assert/strict';
import { test } from 'node:test';

import { unzipSync } from 'fflate';

import { readFileBytes } from '@/src/storage/files';
import { exportSong, renderFiles } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { createConstant, createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { prepareSharedFile, saveExportFiles } from '../deliverExport';

const createSections = (...entries) =>
  entries.map(([name, fromBar, toBar], index) => ({ id: `s${index}`, name, fromBar, toBar }));

/** The same hat in a quiet intro and in a hook that clips. */
const SONG = {
  project: { lengthBars: 4, sections: createSections(['Hook', 3, 4], ['Intro', 1, 2]) },
  pads: [{ audio: createNoise(60_000) }, { audio: createConstant(1.5, 1000) }],
  tracks: [
    { name: 'Hat', notes: [0, 7200, 7680, 14_880] },
    { name: 'Kick', notes: [7680] },
  ],
};

const listFileNames = async (request, description = SONG) =>
  (await renderFiles(description, request)).map((file) => file.fileName);

test('a stem has the same level in a quiet section and in one that clips', async () => {
  const [introHat, , hookHat, hookKick] = await renderFiles(SONG, {
    splitBySection: true,
    mode: 'stems',
    tailMode: 'wrap',
  });
  assert.ok(hookKick.peak < 1 && introHat.peak > 0);
  assert.deepEqual(introHat.bytes, hookHat.bytes);
});

test('each section equals its own export, with the sounds that ring into it', async () => {
  const sections = await renderFiles(SONG, { splitBySection: true, bitDepth: 32 });
  for (const [index, sectionId] of ['s1', 's0'].entries())
    assert.deepEqual(sections[index].bytes, (await renderFiles(SONG, { sectionId, bitDepth: 32 }))[0].bytes);
});

test('every section is shared as one zip with a directory each, and saving counts every file', async () => {
  const library = await createTestLibrary();
  const request = { splitBySection: true, mode: 'stems', includeMidi: true, skipSilentStems: true };
  const { job } = await exportSong(library, await buildSong(library, SONG), request);
  const zipPath = await prepareSharedFile(library, job, {});
  assert.match(zipPath, /\/Test_120bpm_Sections_Stems\.zip$/);
  assert.deepEqual(Object.keys(unzipSync(await readFileBytes(library.fileSystem, zipPath))).sort(), [
    '01_Intro/Test_120bpm_Intro.mid',
    '01_Intro/Test_120bpm_Intro_01_Hat.wav',
    '02_Hook/Test_120bpm_Hook.mid',
    '02_Hook/Test_120bpm_Hook_01_Hat.wav',
    '02_Hook/Test_120bpm_Hook_02_Kick.wav',
    'Song info.txt',
  ]);
  assert.equal(await saveExportFiles({ ...library, fileSharing: { saveFiles: async () => true } }, job), 6);
});

test('a part of the song is named for its section or bars, and a loop says so', async () => {
  const cases = [
    [{}, 'Test_120bpm_Mix.wav'],
    [{ tailMode: 'wrap' }, 'Test_120bpm_Loop_Mix.wav'],
    [{ fromBar: 3, toBar: 4 }, 'Test_120bpm_Hook_Mix.wav'],
    [{ fromBar: 2, toBar: 3, tailMode: 'wrap' }, 'Test_120bpm_Bars2-3_Loop_Mix.wav'],
    [{ fromBar: 4, splitBySection: true }, 'Test_120bpm_Hook_Mix.wav'],
  ];
  for (const [request, expected] of cases) assert.deepEqual(await listFileNames(request), [expected]);
});

test('sections with equal, unsafe or long names get distinct and valid file names', async () => {
  const sections = createSections(['Hook', 1, 1], ['hook', 2, 2], ['../A/B', 3, 3], ['Late', 9, 9]);
  assert.deepEqual(await listFileNames({ splitBySection: true }, { ...SONG, project: { sections } }), [
    'Test_120bpm_Hook_Mix.wav',
    'Test_120bpm_hook 2_Mix.wav',
    'Test_120bpm_A-B_Mix.wav',
  ]);
  const name = '𠮷'.repeat(60);
  const fileNames = await listFileNames(
    { splitBySection: true, mode: 'stems', tailMode: 'wrap' },
    {
      ...SONG,
      project: { name, bpm: 123.456, sections: createSections([name, 1, 1], [name, 2, 2]) },
      tracks: [{ name, notes: [0] }],
    },
  );
  assert.equal(new Set(fileNames).size, 2);
  assert.ok(fileNames.every((fileName) => Buffer.byteLength(fileName) <= 255));
});

test('splitting a song without sections is refused', async () => {
  await assert.rejects(renderFiles({ ...SONG, project: {} }, { splitBySection: true }), { code: 'no-sections' });
});
