import type * as z from 'zod';

import {
  migrateDocument,
  NewerVersionError,
  serializeDocument,
  type VersionedFormat,
} from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue, mapInBatches, yieldIfDue } from '@/src/utils/tasks';

import { createRevisionWriter, deleteEntityDirectory, readLatestManifest, type ReadFailure } from './manifests';

export interface CollectionState<Item> {
  items: ReadonlyMap<string, Item>;
  /** The entities that cannot be opened. They are never overwritten. */
  readFailures: ReadonlyMap<string, ReadFailure>;
  /** False until `loadAll` has finished; `items` is partial before that. */
  isLoaded: boolean;
}

/** An observable set of entities, each stored as a `Manifest` in `<rootDirectory>/<id>/` and listed as an `Item`. */
export interface Collection<Item, Manifest = Item> extends ReadableStore<CollectionState<Item>> {
  /** Reads the manifests of `ids` that have not been read yet or are `unavailable`. */
  loadItems(ids: readonly string[]): Promise<void>;
  loadAll(): Promise<void>;
  saveItem(id: string, manifest: Manifest): Promise<void>;
  deleteItem(id: string): Promise<void>;
  /** Notifies the listeners once. */
  deleteItems(ids: readonly string[]): Promise<void>;
}

/**
 * Lists `rootDirectory` without reading any manifest. Directories that turn out to have no manifest are deleted.
 * `itemSchema` selects the part of a manifest that is validated for the list and kept in memory.
 */
export async function openCollection<Manifest extends Item & object, Item = Manifest>(
  fileSystem: FileSystem,
  rootDirectory: string,
  format: VersionedFormat<Manifest>,
  itemSchema: z.ZodType<Item> = format.schema,
): Promise<Collection<Item, Manifest>> {
  const entries = await fileSystem.listDirectory(rootDirectory);
  const unreadIds = new Set(entries.filter((entry) => entry.isDirectory).map((entry) => entry.name));
  const pendingReads = new Map<string, Promise<void>>();
  const items = new Map<string, Item>();
  const readFailures = new Map<string, ReadFailure>();
  const enqueueWrite = createSerialQueue();
  const writeRevision = createRevisionWriter(fileSystem);
  const isReadDue = (id: string) => unreadIds.has(id) || readFailures.get(id) === 'unavailable';
  const getDirectory = (id: string) => `${rootDirectory}/${id}`;
  const createState = () => ({
    items: new Map(items),
    readFailures: new Map(readFailures),
    isLoaded: unreadIds.size === 0,
  });
  const store = createStore<CollectionState<Item>>(createState());

  async function readItem(id: string): Promise<void> {
    const result = await readLatestManifest(fileSystem, getDirectory(id), (json) =>
      itemSchema.parse(migrateDocument(format, json)),
    );
    readFailures.delete(id);
    if (result.status === 'valid') items.set(id, result.manifest);
    else if (result.status === 'missing') await fileSystem.deletePath(getDirectory(id));
    else readFailures.set(id, result.status);
    unreadIds.delete(id);
  }

  async function readItemOnce(id: string): Promise<void> {
    if (isReadDue(id) && !pendingReads.has(id))
      pendingReads.set(
        id,
        readItem(id).finally(() => pendingReads.delete(id)),
      );
    await pendingReads.get(id);
  }

  async function loadItems(ids: readonly string[]): Promise<void> {
    if (store.getState().isLoaded && !ids.some(isReadDue)) return;
    await mapInBatches(ids, readItemOnce);
    store.setState(createState());
  }

  function deleteItems(ids: readonly string[]): Promise<void> {
    return enqueueWrite(async () => {
      try {
        for (const [index, id] of ids.entries()) {
          if (index > 0) await yieldIfDue();
          await readItemOnce(id);
          await deleteEntityDirectory(fileSystem, getDirectory(id));
          items.delete(id);
          readFailures.delete(id);
        }
      } finally {
        store.setState(createState());
      }
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadItems,
    loadAll: () => loadItems([...unreadIds, ...readFailures.keys()]),

    saveItem: (id, manifest) =>
      enqueueWrite(async () => {
        // A failed read is not repeated here: `manifest` was made without the stored one.
        if (unreadIds.has(id)) await readItemOnce(id);
        if (readFailures.get(id) === 'newer') throw new NewerVersionError();
        if (readFailures.has(id))
          throw new Error(`The ${readFailures.get(id)} manifest in ${getDirectory(id)} must not be overwritten`);
        await writeRevision(getDirectory(id), serializeDocument(format, manifest));
        items.set(id, itemSchema.parse(manifest));
        store.setState(createState());
      }),

    deleteItem: (id) => deleteItems([id]),
    deleteItems,
  };
}
