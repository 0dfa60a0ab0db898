import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import { saveExportFiles } from '@/src/export/deliverExport';
import { planRepeat } from '@/src/export/delivery/repeatExport';
import { planExport } from '@/src/export/planExport';
import { importKitDirectory, importKitFiles } from '@/src/library/kits/importKits';
import { importAudioFiles } from '@/src/library/samples/importAudioFiles';
import { withCopiedFiles } from '@/src/storage/copyExternalFiles';
import { CancellationError } from '@/src/utils/errors';
import { createWavBytes } from '@/test/support/kitFiles';

import { APP_DIRECTORY, storage, USER_DIRECTORY, writeUserFiles } from './fakes/files';
import { IS_IOS } from './fakes/system';
import { exportProject, launchApplication, openTestProject, waitUntil } from './support/application';

/** Has the characters that URIs treat specially. */
const NAME = 'Beat [1] 100% #2 ビート';
const SOUND = createWavBytes();

let application;
beforeEach(async () => (application = await launchApplication()));

const listPaths = (directory) => readdirSync(directory, { recursive: true }).sort();
const listSampleNames = () => [...application.library.samples.getState().items.values()].map(({ name }) => name).sort();

async function pickAndImportFiles(bytesByName, importFiles = importKitFiles, task = {}) {
  writeUserFiles(bytesByName);
  storage.pickedPaths = Object.keys(bytesByName);
  const { library, services } = application;
  const externalFiles = await services.filePicker.pickFiles({ allowsMultiple: true });
  return withCopiedFiles(library.fileSystem, externalFiles, task, (files) => importFiles(library, files, {}));
}

test('picked sounds are imported under their names, and the originals stay', async () => {
  await pickAndImportFiles({ [`${NAME}.wav`]: SOUND, 'Kick.wav': SOUND });
  expect(listSampleNames()).toEqual([NAME, 'Kick']);
  expect(listPaths(USER_DIRECTORY)).toEqual([`${NAME}.wav`, 'Kick.wav']);
  expect(listPaths(join(APP_DIRECTORY, 'temporary'))).toEqual([]);
});

test('a picked MP3 is decoded to its exact length, whatever its extension is', async () => {
  const { outputPaths } = await exportProject(application, await openTestProject(application), { format: 'mp3' });
  const files = { 'Beat.download': readFileSync(join(APP_DIRECTORY, outputPaths[0])) };
  const { samples, failures } = await pickAndImportFiles(files, importAudioFiles);
  expect(failures).toEqual([]);
  expect(samples[0].frames / samples[0].sampleRate).toBe(2);
});

test('cancelling while picked files are copied imports nothing and leaves no copy', async () => {
  const abortController = new AbortController();
  const task = { signal: abortController.signal, onProgress: () => abortController.abort() };
  const files = { 'Kick.wav': SOUND, 'Snare.wav': SOUND };
  await expect(pickAndImportFiles(files, importKitFiles, task)).rejects.toThrow(CancellationError);
  expect([listSampleNames(), listPaths(join(APP_DIRECTORY, 'temporary'))]).toEqual([[], []]);
});

test('a cancelled picker is not an error', async () => {
  const { filePicker, fileSharing } = application.services;
  expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
  expect(await filePicker.pickDirectory()).toBeNull();
  expect(await fileSharing.saveFiles([], 'Stems')).toBe(false);
});

test('a picked directory is imported with its subdirectories, and can be cancelled while it is listed', async () => {
  writeUserFiles({ [`Pack/${NAME}/Kick.wav`]: SOUND, [`Pack/${NAME}/Snare.wav`]: SOUND });
  storage.pickedPaths = ['Pack'];
  const directory = await application.services.filePicker.pickDirectory();
  const abortController = new AbortController();
  const cancelledImport = importKitDirectory(application.library, directory, { signal: abortController.signal });
  abortController.abort();
  await expect(cancelledImport).rejects.toThrow(CancellationError);
  expect(await importKitDirectory(application.library, directory)).toHaveLength(1);
  expect([directory.name, ...listSampleNames()]).toEqual(['Pack', 'Kick', 'Snare']);
});

test('a zip with an entry for its root directory is unpacked', async () => {
  await pickAndImportFiles({ [`${NAME}.zip`]: zipSync({ '/': new Uint8Array(0), [`${NAME}/Hat 50%.wav`]: SOUND }) });
  expect(listSampleNames()).toEqual(['Hat 50%']);
});

test('a zip that understates its size, and a truncated one, are refused and leave no file', async () => {
  const zip = Buffer.from(zipSync({ 'Kick.wav': createWavBytes(new Float32Array(100_000)) }));
  await expect(pickAndImportFiles({ 'Cut.zip': zip.subarray(0, -30) })).rejects.toMatchObject({ code: 'corrupt-zip' });
  for (const sizeOffset of [22, zip.lastIndexOf('PK\x01\x02') + 24]) zip.writeUInt32LE(1000, sizeOffset);
  await expect(pickAndImportFiles({ 'Small.zip': zip })).rejects.toMatchObject({ code: 'corrupt-zip' });
  expect(listPaths(join(APP_DIRECTORY, 'temporary'))).toEqual([]);
});

test('exported stems are zipped and shared with the zip’s content type', async () => {
  const { archiver, fileSharing } = application.services;
  const { outputPaths } = await exportProject(application, await openTestProject(application, NAME), { mode: 'stems' });
  await archiver.createZip(join(outputPaths[0], '..'), `temporary/${NAME}.zip`);
  void fileSharing.shareFile(`temporary/${NAME}.zip`);
  await waitUntil(() =>
    expect(storage.sharedFiles).toMatchObject([{ mimeType: 'application/zip', UTI: 'public.zip-archive' }]),
  );
  expect(basename(storage.sharedFiles[0].path)).toBe(`${NAME}.zip`);
  expect(Object.keys(unzipSync(readFileSync(storage.sharedFiles[0].path)))).toContain(`${NAME}_120bpm_02_Snare.wav`);
});

test('a repeated export clones its unchanged files', async () => {
  const { library, exportRunner } = application;
  const editor = await openTestProject(application, NAME);
  const firstJob = await exportProject(application, editor, { mode: 'stems' });
  const plan = await planRepeat(library, editor.song.getState(), firstJob);
  const secondJob = await exportRunner.runJob(plan, editor.layerRenderer);
  const [first, second] = [firstJob, secondJob].map((job) => readFileSync(join(APP_DIRECTORY, job.outputPaths[1])));
  expect([secondJob.files[1].comparison, second.equals(first)]).toEqual(['identical', true]);
});

test('saving an export twice makes two directories with the same files', async () => {
  const { outputPaths } = await exportProject(application, await openTestProject(application, NAME), { mode: 'mix' });
  for (let saveCount = 0; saveCount < 2; saveCount++) {
    storage.pickedPaths = ['.'];
    expect(await application.services.fileSharing.saveFiles(outputPaths, NAME)).toBe(true);
  }
  const expected = readFileSync(join(APP_DIRECTORY, outputPaths[0]));
  const hasExpectedFile = (directory) =>
    readFileSync(join(USER_DIRECTORY, directory, `${NAME}_120bpm_Mix.wav`)).equals(expected);
  expect(readdirSync(USER_DIRECTORY).map(hasExpectedFile)).toEqual([true, true]);
});

test('saving every section keeps a directory for each', async () => {
  const { library, exportRunner, services } = application;
  const editor = await openTestProject(application);
  const song = editor.song.getState();
  const sections = [NAME, 'Hook'].map((name, index) => ({ id: name, name, fromBar: index + 1, toBar: index + 1 }));
  const project = { ...song.project, lengthBars: 2, sections };
  const plan = await planExport(library, { ...song, project }, { mode: 'stems', splitBySection: true });
  storage.pickedPaths = ['.'];
  await saveExportFiles(services, await exportRunner.runJob(plan, editor.layerRenderer));
  expect(listPaths(join(USER_DIRECTORY, 'Test_120bpm_Sections_Stems'))).toEqual([
    `01_${NAME}`,
    `01_${NAME}/Test_120bpm_${NAME}_01_Kick.wav`,
    `01_${NAME}/Test_120bpm_${NAME}_02_Snare.wav`,
    '02_Hook',
    '02_Hook/Test_120bpm_Hook_01_Kick.wav',
    '02_Hook/Test_120bpm_Hook_02_Snare.wav',
    'Song info.txt',
  ]);
});

test('free space includes what iOS purges on demand', async () => {
  Object.assign(storage, { freeByteCount: 1e6, purgeableByteCount: 9e6 });
  expect(await application.services.fileSystem.getFreeByteCount()).toBe(IS_IOS ? 1e7 : 1e6);
});
