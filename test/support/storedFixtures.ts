import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { restoreProjectBackup } from '@/src/library/backups/projectBackup';
import { openSettingsStore } from '@/src/settings/settingsStore';
import { listFilesRecursively } from '@/src/storage/files';
import { createMemoryKeyValueStore } from '@/test/fakes/deviceServices';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';

import { addPickedFiles } from './kitFiles';
import { relaunchLibrary } from './library';

export const listItems = (collection) => [...collection.getState().items.values()];

export function assertFields(actual, expected) {
  assert.deepEqual(actual, { ...actual, ...expected });
}

/** The first release of each format version wrote its fixture, and every later one must open it. Never regenerate one. */
export function createFixtureReader(version) {
  const directory = `test/fixtures/storage-v${version}`;
  const readBytes = (path) => new Uint8Array(readFileSync(`${directory}/${path}`));
  async function readFiles() {
    const paths = await listFilesRecursively(createNodeFileSystem(directory), 'documents');
    return new Map(paths.map((path) => [path, readBytes(`documents/${path}`)]));
  }
  return {
    readFiles,
    openLibrary: async () => relaunchLibrary(createMemoryFileSystem(await readFiles())),
    restoreBackup: (library) =>
      restoreProjectBackup(library, addPickedFiles(library, { 'backup.chopwax': readBytes('backup.chopwax') })[0]),
    async readSettings() {
      const values = JSON.parse(readFileSync(`${directory}/keyValueStore.json`, 'utf8'));
      return (await openSettingsStore(createMemoryKeyValueStore(new Map(Object.entries(values))))).getState();
    },
  };
}
