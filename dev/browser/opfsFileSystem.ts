import type { DirectoryEntry, FileSystem, FileWriter } from '@/src/platform/fileSystem';
import { withResource } from '@/src/utils/tasks';

import { getDirectoryHandle, getFile, getFileHandle, splitPath } from './opfsHandles';
import type { WriteCommand, WriteReply } from './opfsWorker';

/** Container headers take many small reads, each of which would otherwise be a round trip to the browser process. */
const HEAD_CACHE_BYTES = 4096;
/** A large write returns before the worker has finished it, so that the page produces the next one meanwhile. */
const MIN_DEFERRED_WRITE_BYTES = 2 ** 18;
const MAX_DEFERRED_WRITE_COUNT = 8;
/** Writes up to this size reuse their buffers, because mapping fresh memory takes longer than copying into it. */
const REUSED_BUFFER_BYTES = 2 ** 19;

type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** Resolves with `fallback` if `operation` fails because its entry is absent or of the other kind. */
async function catchNotFound<Result>(operation: Promise<Result>, fallback: Result): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name)) return fallback;
    throw error;
  }
}

async function listEntries(directory: FileSystemDirectoryHandle): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for await (const { name, kind } of directory.values()) entries.push({ name, isDirectory: kind === 'directory' });
  return entries;
}

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer());
}

const headsByPath = new Map<string, { version: string; head: Uint8Array }>();

/** Returns the start of `file`, which is read again only if its size or modification time has changed. */
async function readHead(path: string, file: File): Promise<Uint8Array> {
  const version = `${file.size}:${file.lastModified}`;
  const entry = headsByPath.get(path);
  if (entry?.version === version) return entry.head;
  const head = await readRange(file, 0, HEAD_CACHE_BYTES);
  headsByPath.set(path, { version, head });
  return head;
}

/** `freeBuffers` receives the buffers that the worker returns after a write. */
function createCommandSender(worker: Worker, freeBuffers: ArrayBuffer[] = []) {
  const replyHandlers = new Map<number, (reply: WriteReply) => void>();
  let lastRequestId = 0;
  worker.onmessage = ({ data }: MessageEvent<WriteReply>) => {
    if (data.buffer?.byteLength === REUSED_BUFFER_BYTES) freeBuffers.push(data.buffer);
    replyHandlers.get(data.requestId)?.(data);
    replyHandlers.delete(data.requestId);
  };

  return function sendCommand(command: WriteCommand, transfer: Transferable[] = []): Promise<void> {
    return new Promise((resolve, reject) => {
      replyHandlers.set(++lastRequestId, ({ errorMessage }) =>
        errorMessage ? reject(new Error(errorMessage)) : resolve(),
      );
      worker.postMessage({ requestId: lastRequestId, command }, transfer);
    });
  };
}

/** The origin private file system. Each result of `createWorker` must run opfsWorker.ts. */
export function createOpfsFileSystem(createWorker: () => Worker): FileSystem {
  const freeBuffers: ArrayBuffer[] = [];
  const sendCommand = createCommandSender(createWorker(), freeBuffers);
  /** A copy blocks its worker until it is complete, so each running copy has its own. */
  const idleCopySenders: (typeof sendCommand)[] = [];

  function copyBytes(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
    if (bytes.length > REUSED_BUFFER_BYTES) return bytes.slice();
    const copy = new Uint8Array(freeBuffers.pop() ?? new ArrayBuffer(REUSED_BUFFER_BYTES), 0, bytes.length);
    copy.set(bytes);
    return copy;
  }

  async function openWriter(path: string): Promise<FileWriter> {
    await sendCommand({ type: 'open', path });
    const pendingWrites: Promise<void>[] = [];
    return {
      async writeBytes(bytes, offset) {
        const copy = copyBytes(bytes);
        const maxPendingCount = bytes.length < MIN_DEFERRED_WRITE_BYTES ? 0 : MAX_DEFERRED_WRITE_COUNT;
        pendingWrites.push(sendCommand({ type: 'write', path, bytes: copy, offset }, [copy.buffer]));
        // Marks a rejection as handled until a later call rethrows it.
        void Promise.allSettled(pendingWrites.slice(-1));
        while (pendingWrites.length > maxPendingCount) await pendingWrites.shift();
      },
      async close() {
        await sendCommand({ type: 'close', path });
        await Promise.all(pendingWrites);
      },
    };
  }

  return {
    openWriter,
    readText: async (path) => (await getFile(path)).text(),
    writeText: (path, text) =>
      withResource(openWriter(path), (writer) => writer.writeBytes(new TextEncoder().encode(text), 0)),

    async openReader(path) {
      const file = await getFile(path);
      const head = await readHead(path, file);
      return {
        byteCount: file.size,
        readBytes: async (offset, byteCount) =>
          offset + byteCount <= HEAD_CACHE_BYTES
            ? head.slice(offset, offset + byteCount)
            : readRange(file, offset, byteCount),
        close: async () => undefined,
      };
    },

    listDirectory: (path) => catchNotFound(getDirectoryHandle(path).then(listEntries), []),
    hasFile: (path) => catchNotFound(getFileHandle(path).then(Boolean), false),

    async moveFile(sourcePath, targetPath) {
      const { directory, name } = splitPath(targetPath);
      await ((await getFileHandle(sourcePath)) as MovableFileHandle).move(
        await getDirectoryHandle(directory, true),
        name,
      );
    },

    cloneFile(sourcePath, path) {
      const sendCopyCommand = idleCopySenders.pop() ?? createCommandSender(createWorker());
      return sendCopyCommand({ type: 'copy', path, sourcePath }).finally(() => idleCopySenders.push(sendCopyCommand));
    },

    deletePath(path) {
      for (const cachedPath of headsByPath.keys()) if (cachedPath.startsWith(path)) headsByPath.delete(cachedPath);
      const { directory, name } = splitPath(path);
      return catchNotFound(
        getDirectoryHandle(directory).then((handle) => handle.removeEntry(name, { recursive: true })),
        undefined,
      );
    },

    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
