/** An in-memory FileSystem. `files` maps each path to its bytes, and `openHandleCount` tracks unclosed handles. */
export function createMemoryFileSystem(files = new Map()) {
  function getFile(path) {
    if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
    return files.get(path);
  }

  function createHandle(methods) {
    fileSystem.openHandleCount++;
    return { ...methods, close: async () => void fileSystem.openHandleCount-- };
  }

  const fileSystem = {
    files,
    freeByteCount: 1e12,
    openHandleCount: 0,
    readText: async (path) => new TextDecoder().decode(getFile(path)),
    writeText: async (path, text) => void files.set(path, new TextEncoder().encode(text)),

    async openReader(path) {
      const bytes = getFile(path);
      return createHandle({
        byteCount: bytes.length,
        readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
      });
    },

    async openWriter(path) {
      let storage = new Uint8Array(0);
      let byteCount = 0;
      files.set(path, storage);
      return createHandle({
        async writeBytes(bytes, offset) {
          byteCount = Math.max(byteCount, offset + bytes.length);
          if (byteCount > storage.length) {
            const previousStorage = storage;
            storage = new Uint8Array(Math.max(byteCount, 2 * storage.length));
            storage.set(previousStorage);
          }
          storage.set(bytes, offset);
          files.set(path, storage.subarray(0, byteCount));
        },
      });
    },

    async listDirectory(path) {
      const entries = new Map();
      for (const filePath of files.keys()) {
        if (!filePath.startsWith(`${path}/`)) continue;
        const [name, ...remainder] = filePath.slice(path.length + 1).split('/');
        entries.set(name, { name, isDirectory: remainder.length > 0 });
      }
      return [...entries.values()];
    },

    hasFile: async (path) => files.has(path),

    async moveFile(sourcePath, targetPath) {
      if (files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },

    cloneFile: async (sourcePath, targetPath) => void files.set(targetPath, getFile(sourcePath).slice()),

    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
    },

    getFreeByteCount: async () => fileSystem.freeByteCount,
  };
  return fileSystem;
}
