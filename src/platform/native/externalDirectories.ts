import { Directory, File } from 'expo-file-system';

import { getDocument, listDocuments, type DocumentEntry } from '@/modules/document-tree';

/** Returns null if the user cancels, which expo-file-system reports as a rejection. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && /CANCELLED/.test(String(error.code))) return null;
    throw error;
  }
}

/** For Android's documents, expo-file-system has display names only in `info`, which walks the subtree synchronously. */
const isDocumentUri = (uri: string) => uri.startsWith('content://');

export async function readDirectoryName(directory: Directory): Promise<string> {
  return (isDocumentUri(directory.uri) ? await getDocument(directory.uri) : directory).name;
}

export async function listExternalDirectory(uri: string): Promise<DocumentEntry[]> {
  if (isDocumentUri(uri)) return listDocuments(uri);
  return new Directory(uri).list().map((entry) => ({
    uri: entry.uri,
    name: entry.name,
    isDirectory: entry instanceof Directory,
    byteCount: entry instanceof File ? entry.size : 0,
  }));
}
