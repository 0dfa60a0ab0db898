import assert from 'node:assert/strict';
import { test } from 'node:test';

import { prepareSharedFile } from '@/src/export/deliverExport';
import { installStarterKit } from '@/src/library/kits/starterKit';
import { deleteProject } from '@/src/library/projects/manageProjects';
import { bounceToSample } from '@/src/library/samples/bounceToSample';
import { importAudioFiles } from '@/src/library/samples/importAudioFiles';
import { getSampleIds } from '@/src/model/kit';
import { getSampleDirectory, getTakePath } from '@/src/storage/paths';
import { createUuid } from '@/src/utils/uuid';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { addPickedFiles, createWavBytes } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, readSampleChannels, relaunchLibrary } from '@/test/support/library';
import { createImpulse, findOnsets } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const installKit = (library) => installStarterKit(library, async () => createWavBytes());
const listSampleIds = ({ samples }) => [...samples.getState().items.keys()];
const listExportFiles = ({ fileSystem }) => [...fileSystem.files].filter(([path]) => path.includes('/files/'));

/** Stores a song of 24,000 frames with one sample and one stems export. */
async function createFixture() {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1, timeSignature: { num: 1, den: 4 } },
    pads: [{ audio: createImpulse() }],
    tracks: [{ notes: [0, 480] }],
  });
  await library.projects.saveSong(song);
  return { library, song, job: (await exportSong(library, song, { mode: 'stems' })).job };
}

test('a write fault while a project is deleted leaves it and its export whole or absent', async () => {
  const { library, song, job } = await createFixture();
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => deleteProject(faultyLibrary, song.project.id),
    async (relaunched, hasSucceeded) => {
      const storedJob = relaunched.exportJobs.getState().items.get(job.id);
      assert.deepEqual(
        [storedJob?.state, listExportFiles(relaunched)],
        storedJob ? ['done', listExportFiles(library)] : [undefined, []],
      );
      const { size } = relaunched.projects.getState().items;
      if (hasSucceeded) assert.equal(size, 0);
      if (storedJob || size > 0) assert.deepEqual(await relaunched.projects.loadSong(song.project.id), song);
      assert.deepEqual(listSampleIds(relaunched), getSampleIds(song.kits));
    },
  );
});

test('a write fault while a sample is renamed, converted and deleted leaves the whole sample or no file', async () => {
  const { library } = await createFixture();
  const [sample] = library.samples.getState().items.values();
  await forEachWriteFault(
    library.fileSystem,
    async ({ samples }) => {
      await samples.saveItem(sample.id, { ...sample, name: 'Renamed' });
      await samples.withAudio(sample, 96000, async () => undefined);
      await samples.deleteItem(sample.id);
    },
    async (relaunched) => {
      if ((await relaunched.fileSystem.listDirectory(getSampleDirectory(sample.id))).length === 0) return;
      assert.deepEqual(await readSampleChannels(relaunched, sample.id), [createImpulse()]);
      assert.equal(await relaunched.samples.withAudio(sample, 96000, async (source) => source.frameCount), 2);
    },
  );
});

test('a write fault during a bounce leaves the whole bounce or none', async () => {
  const { library, song } = await createFixture();
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => bounceToSample(faultyLibrary, createTestRenderer(faultyLibrary), song, {}, {}),
    async (relaunched, hasSucceeded) => {
      const bounceIds = listSampleIds(relaunched).filter((id) => !listSampleIds(library).includes(id));
      if (!hasSucceeded && bounceIds.length === 0) return;
      const [left] = await readSampleChannels(relaunched, bounceIds[0]);
      assert.deepEqual([bounceIds.length, left.length, findOnsets(left)], [1, 24000, [0, 12000]]);
    },
  );
});

test('a bounce of more than 10 minutes is rejected before any write', async () => {
  const { library, song } = await createFixture();
  const longSong = { ...song, project: { ...song.project, bpm: 60, lengthBars: 601 } };
  library.fileSystem.openWriter = assert.fail;
  await assert.rejects(bounceToSample(library, createTestRenderer(library), longSong, {}, {}), {
    code: 'audio-too-long',
  });
});

test('a write fault while stems are zipped leaves the export unchanged', async () => {
  const { library, job } = await createFixture();
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => prepareSharedFile(faultyLibrary, job, {}),
    (relaunched) => assert.deepEqual(listExportFiles(relaunched), listExportFiles(library)),
  );
});

test('a write fault during an import of several sounds leaves all of them or none', async () => {
  const library = await createTestLibrary();
  const files = addPickedFiles(library, { 'a.wav': createWavBytes(), 'b.wav': createWavBytes() });
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => importAudioFiles(faultyLibrary, files, {}),
    (relaunched, hasSucceeded) => assert.equal(listSampleIds(relaunched).length, hasSucceeded ? 2 : 0),
  );
});

test('after a write fault, the starter kit installs with no duplicate sample', async () => {
  await forEachWriteFault((await createTestLibrary()).fileSystem, installKit, async (relaunched) => {
    const kit = await installKit(relaunched);
    assert.deepEqual(listSampleIds(relaunched).sort(), getSampleIds([kit]).sort());
  });
});

test('a starter kit whose only manifest is torn installs again', async () => {
  const library = await createTestLibrary();
  const { id } = await installKit(library);
  await library.fileSystem.writeText(`kits/${id}/manifest.1.json`, '');
  assert.equal(getSampleIds([await installKit(await relaunchLibrary(library.fileSystem))]).length, 16);
});

test('a take whose sample manifest is torn is recovered', async () => {
  const { fileSystem } = await createTestLibrary();
  const takeId = createUuid();
  fileSystem.files.set(getTakePath(takeId), createWavBytes(createImpulse()));
  await fileSystem.writeText(`${getSampleDirectory(takeId)}/manifest.1.json`, '');
  assert.deepEqual(await readSampleChannels(await relaunchLibrary(fileSystem), takeId), [createImpulse()]);
});
