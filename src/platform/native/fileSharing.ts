import { Directory } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { createNameDeduplicator, splitExtension } from '@/src/utils/fileNames';

import type { FileSharing } from '../fileExchange';
import { resolveFile } from './fileSystem';

const CONTENT_TYPES = new Map<string, SharingOptions>([
  ['wav', { mimeType: 'audio/x-wav', UTI: 'com.microsoft.waveform-audio' }],
  ['mp3', { mimeType: 'audio/mpeg', UTI: 'public.mp3' }],
  ['mid', { mimeType: 'audio/midi', UTI: 'public.midi-audio' }],
  ['zip', { mimeType: 'application/zip', UTI: 'public.zip-archive' }],
]);
const DEFAULT_CONTENT_TYPE: SharingOptions = { mimeType: 'application/octet-stream', UTI: 'public.data' };

/** Returns null if the user cancels, which expo-file-system reports as a rejection. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && /CANCELLED/.test(String(error.code))) return null;
    throw error;
  }
}

export const nativeFileSharing: FileSharing = {
  shareFile: (path) =>
    shareAsync(resolveFile(path).uri, CONTENT_TYPES.get(splitExtension(path).extension) ?? DEFAULT_CONTENT_TYPE),

  async saveFiles(paths, directoryName) {
    const parentDirectory = await pickDirectory();
    if (!parentDirectory) return false;
    const deduplicateName = createNameDeduplicator();
    for (const entry of parentDirectory.list()) deduplicateName(entry.name);
    const outputDirectory = parentDirectory.createDirectory(deduplicateName(directoryName));
    try {
      for (const path of paths) await resolveFile(path).copy(outputDirectory);
    } catch (error) {
      outputDirectory.delete();
      throw error;
    }
    return true;
  },
};
