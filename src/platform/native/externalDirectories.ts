import { Directory, type File } from 'expo-file-system';

/** Android document providers other than the device's storage, such as Downloads, put ids in their URIs, not names. */
const OPAQUE_URI = /^content:\/\/(?!com\.android\.externalstorage\.documents\/)/;

/** Returns null if the user cancels, which expo-file-system reports as a rejection. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && /CANCELLED/.test(String(error.code))) return null;
    throw error;
  }
}

/** On Android, the name of a top-level entry starts with the id of its volume. */
export function getEntryName(entry: Directory | File): string {
  return entry.name.replace(/^(primary|[\dA-F]{4}-[\dA-F]{4}):/, '');
}

export function listNamedEntries(directory: Directory): { name: string; entry: Directory | File }[] {
  // Only `info` returns display names, in the order of `list`. It also walks the whole subtree.
  const displayNames = OPAQUE_URI.test(directory.uri) ? directory.info().files : undefined;
  return directory.list().map((entry, index) => ({ name: displayNames?.[index] ?? getEntryName(entry), entry }));
}
