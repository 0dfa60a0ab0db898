import type { Directory } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import { createNameDeduplicator, getDirectoryPrefix, splitExtension } from '@/src/utils/fileNames';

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

/** Copies `paths`, which start with `sourcePrefix`, to their relative paths below `targetDirectory`. */
async function copyFiles(paths: readonly string[], sourcePrefix: string, targetDirectory: Directory): Promise<void> {
  for (const name of new Set(paths.map((path) => path.slice(sourcePrefix.length).split('/')[0]))) {
    const childPrefix = `${sourcePrefix}${name}/`;
    const childPaths = paths.filter((path) => path.startsWith(childPrefix));
    if (childPaths.length > 0) await copyFiles(childPaths, childPrefix, targetDirectory.createDirectory(name));
    else await resolveFile(sourcePrefix + name).copy(targetDirectory);
  }
}

function findCommonPrefix(paths: readonly string[]): string {
  let prefix = getDirectoryPrefix(paths[0] ?? '');
  while (!paths.every((path) => path.startsWith(prefix))) prefix = getDirectoryPrefix(prefix.slice(0, -1));
  return prefix;
}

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
      await copyFiles(paths, findCommonPrefix(paths), outputDirectory);
    } catch (error) {
      outputDirectory.delete();
      throw error;
    }
    return true;
  },
};
