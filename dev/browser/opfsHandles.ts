/* Path lookup in the origin private file system, for the page and its worker. */

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, Math.max(0, separatorIndex)), name: path.slice(separatorIndex + 1) };
}

/** Each lookup is a round trip to the browser process. A handle names a path, so it stays correct after a deletion. */
const directoryHandles = new Map<string, FileSystemDirectoryHandle>();
/** These are never moved, which would change their path. */
const readHandles = new Map<string, FileSystemFileHandle>();

export async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const cachedHandle = directoryHandles.get(path);
  if (cachedHandle && (!create || path === '')) return cachedHandle;
  const { directory, name } = splitPath(path);
  const handle = await (path === ''
    ? navigator.storage.getDirectory()
    : (await getDirectoryHandle(directory, create)).getDirectoryHandle(name, { create }));
  directoryHandles.set(path, handle);
  return handle;
}

export async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directory, name } = splitPath(path);
  return (await getDirectoryHandle(directory, create)).getFileHandle(name, { create });
}

export async function getFile(path: string): Promise<File> {
  const handle = readHandles.get(path) ?? (await getFileHandle(path));
  readHandles.set(path, handle);
  return handle.getFile();
}
