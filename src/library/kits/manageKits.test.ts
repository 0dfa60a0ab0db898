import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createKit } from '@/src/model/kit';
import { createSong } from '@/src/model/song';
import { addPickedFiles, createWavBytes } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, relaunchLibrary } from '@/test/support/library';

import { importKitFiles } from './importKits';
import { deleteKit, renameKit, saveKitCopy } from './manageKits';

async function createLibraryWithKit() {
  const library = await createTestLibrary();
  const files = Object.fromEntries(['a', 'b', 'c', 'd'].map((name) => [`${name}.wav`, createWavBytes()]));
  const [{ kit }] = await importKitFiles(library, addPickedFiles(library, files));
  return { library, kit };
}

const listSampleNames = ({ samples }) => [...samples.getState().items.values()].map(({ name }) => name).sort();
const createSinglePadKit = (kit, padIndex) => createKit('Part', 'user', [kit.pads[padIndex]]);

test('deleting a kit keeps the samples of other kits, projects and the undo history, at any write fault', async () => {
  const { library: initialLibrary, kit } = await createLibraryWithKit();
  await saveKitCopy(initialLibrary, createSinglePadKit(kit, 0), 'Mine');
  await initialLibrary.projects.saveSong(createSong('Stored', createSinglePadKit(kit, 1)));
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) => {
      library.samples.retainSamples(() => [kit.pads[2].layers[0].sampleId]);
      return deleteKit(library, kit);
    },
    (library, hasSucceeded) => {
      const names = listSampleNames(library).join('');
      assert.match(names, hasSucceeded ? /^abc$/ : library.kits.getState().items.has(kit.id) ? /^abcd$/ : /^abcd?$/);
    },
  );
});

test('no sample is deleted with a user kit or while a project is damaged', async () => {
  const { library: initialLibrary, kit } = await createLibraryWithKit();
  await initialLibrary.fileSystem.writeText('projects/damaged/manifest.1.json', '{');
  const library = await relaunchLibrary(initialLibrary.fileSystem);
  await deleteKit(library, kit);
  await library.projects.deleteProject('corrupt');
  await deleteKit(library, await saveKitCopy(library, kit, 'Mine'));
  assert.deepEqual([library.kits.getState().items.size, listSampleNames(library).length], [0, 4]);
});

test('a factory kit can be duplicated, but not renamed or deleted', async () => {
  const library = await createTestLibrary();
  const kit = createKit('Starter', 'factory');
  await library.kits.saveItem(kit.id, kit);
  await assert.rejects(renameKit(library, kit, 'Mine'), { code: 'factory-kit' });
  await assert.rejects(deleteKit(library, kit), { code: 'factory-kit' });
  const { name, source } = await saveKitCopy(library, kit, 'starter');
  assert.deepEqual([name, source], ['starter 2', 'user']);
});

test('a write fault during a rename leaves the old or the new name', async () => {
  const { library: initialLibrary, kit } = await createLibraryWithKit();
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) => renameKit(library, kit, 'Renamed'),
    (library, hasSucceeded) =>
      assert.match(
        library.kits.getState().items.get(kit.id).name,
        hasSucceeded ? /^Renamed$/ : /^(Renamed|Imported sounds)$/,
      ),
  );
});
