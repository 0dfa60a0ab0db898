/* Path lookup in the origin private file system, for the page and its worker. */

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, Math.max(0, separatorIndex)), name: path.slice(separatorIndex + 1) };
}

export async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) handle = await handle.getDirectoryHandle(name, { create });
  return handle;
}

export async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directory, name } = splitPath(path);
  return (await getDirectoryHandle(directory, create)).getFileHandle(name, { create });
}

export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}
