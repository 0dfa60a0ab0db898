import { shareAsync, type SharingOptions } from 'expo-sharing';

import { createNameDeduplicator, splitExtension } from '@/src/utils/fileNames';

import type { FileSharing } from '../fileExchange';
import { listExternalDirectory, pickDirectory } from './externalDirectories';
import { resolveFile } from './fileSystem';

const CONTENT_TYPES = new Map<string, SharingOptions>([
  ['wav', { mimeType: 'audio/x-wav', UTI: 'com.microsoft.waveform-audio' }],
  ['mp3', { mimeType: 'audio/mpeg', UTI: 'public.mp3' }],
  ['mid', { mimeType: 'audio/midi', UTI: 'public.midi-audio' }],
  ['zip', { mimeType: 'application/zip', UTI: 'public.zip-archive' }],
]);
const DEFAULT_CONTENT_TYPE: SharingOptions = { mimeType: 'application/octet-stream', UTI: 'public.data' };

export const nativeFileSharing: FileSharing = {
  shareFile: (path) =>
    shareAsync(resolveFile(path).uri, CONTENT_TYPES.get(splitExtension(path).extension) ?? DEFAULT_CONTENT_TYPE),

  async saveFiles(paths, directoryName) {
    const parentDirectory = await pickDirectory();
    if (!parentDirectory) return false;
    const deduplicateName = createNameDeduplicator();
    for (const { name } of await listExternalDirectory(parentDirectory.uri)) deduplicateName(name);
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
