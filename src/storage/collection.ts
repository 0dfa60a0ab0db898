import type { z } from 'zod';

import type { FileSystem } from '@/src/platform/fileSystem';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue, mapInBatches } from '@/src/utils/tasks';

import { deleteEntityDirectory, readLatestManifest, writeManifestRevision } from './manifests';

export interface CollectionState<Item> {
  items: ReadonlyMap<string, Item>;
  /** Directories whose manifest is unreadable. They are never overwritten. */
  corruptIds: readonly string[];
  /** False until `loadAll` has finished; `items` is partial before that. */
  isLoaded: boolean;
}

/** An observable set of entities, each stored as a manifest in `<rootDirectory>/<id>/`. */
export interface Collection<Item> extends ReadableStore<CollectionState<Item>> {
  /** Reads the manifests of `ids` that have not been read yet. */
  loadItems(ids: readonly string[]): Promise<void>;
  loadAll(): Promise<void>;
  saveItem(id: string, item: Item): Promise<void>;
  deleteItem(id: string): Promise<void>;
}

/** Lists `rootDirectory` without reading any manifest. Directories that turn out to have no manifest are deleted. */
export async function openCollection<Item extends object>(
  fileSystem: FileSystem,
  rootDirectory: string,
  schema: z.ZodType<Item>,
): Promise<Collection<Item>> {
  const entries = await fileSystem.listDirectory(rootDirectory);
  const unreadIds = new Set(entries.filter((entry) => entry.isDirectory).map((entry) => entry.name));
  const pendingReads = new Map<string, Promise<void>>();
  const items = new Map<string, Item>();
  const corruptIds = new Set<string>();
  const enqueueWrite = createSerialQueue();
  const getDirectory = (id: string) => `${rootDirectory}/${id}`;
  const createState = () => ({ items: new Map(items), corruptIds: [...corruptIds], isLoaded: unreadIds.size === 0 });
  const store = createStore<CollectionState<Item>>(createState());

  async function readItem(id: string): Promise<void> {
    const result = await readLatestManifest(fileSystem, getDirectory(id), (json) => schema.parse(json));
    if (result.status === 'valid') items.set(id, result.manifest);
    else if (result.status === 'corrupt') corruptIds.add(id);
    else await fileSystem.deletePath(getDirectory(id));
    unreadIds.delete(id);
  }

  async function readItemOnce(id: string): Promise<void> {
    if (unreadIds.has(id) && !pendingReads.has(id))
      pendingReads.set(
        id,
        readItem(id).finally(() => pendingReads.delete(id)),
      );
    await pendingReads.get(id);
  }

  async function loadItems(ids: readonly string[]): Promise<void> {
    if (store.getState().isLoaded) return;
    await mapInBatches(ids, readItemOnce);
    store.setState(createState());
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadItems,
    loadAll: () => loadItems([...unreadIds]),

    saveItem: (id, item) =>
      enqueueWrite(async () => {
        await readItemOnce(id);
        if (corruptIds.has(id)) throw new Error(`Refusing to overwrite the unreadable manifest in ${getDirectory(id)}`);
        const validItem = schema.parse(item);
        await writeManifestRevision(fileSystem, getDirectory(id), item);
        items.set(id, validItem);
        store.setState(createState());
      }),

    deleteItem: (id) =>
      enqueueWrite(async () => {
        await readItemOnce(id);
        await deleteEntityDirectory(fileSystem, getDirectory(id));
        items.delete(id);
        corruptIds.delete(id);
        store.setState(createState());
      }),
  };
}
