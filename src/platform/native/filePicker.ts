import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { raceWithAbort } from '@/src/utils/tasks';

import type { ExternalFile, FilePicker } from '../fileExchange';
import { listExternalDirectory, pickDirectory, readDirectoryName } from './externalDirectories';
import { prepareFile } from './fileSystem';

const PROGRESS_INTERVAL_MS = 200;

/** `uri` may be the user's original, so it is never moved. `byteCount` is 0 where a provider states no size. */
function createExternalFile(uri: string, relativePath: string, byteCount: number): ExternalFile {
  return {
    relativePath,
    byteCount,
    // `File.copy` has no progress and cannot be stopped. A cancelled copy runs on into a file that has been deleted.
    async copyTo(targetPath, { signal, onProgress }) {
      const target = prepareFile(targetPath);
      const reportProgress = () => byteCount > 0 && onProgress?.(Math.min(1, target.size / byteCount));
      const timer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
      try {
        await raceWithAbort(new File(uri).copy(target), signal);
      } finally {
        clearInterval(timer);
      }
    },
  };
}

async function* listFiles(directoryUri: string, pathPrefix = ''): AsyncIterable<ExternalFile> {
  for (const { uri, name, isDirectory, byteCount } of await listExternalDirectory(directoryUri)) {
    const relativePath = pathPrefix + name;
    if (isDirectory) yield* listFiles(uri, `${relativePath}/`);
    else yield createExternalFile(uri, relativePath, byteCount);
  }
}

export const nativeFilePicker: FilePicker = {
  async pickDirectory() {
    const directory = await pickDirectory();
    return directory && { name: await readDirectoryName(directory), listFiles: () => listFiles(directory.uri) };
  },
  async pickFiles({ allowsMultiple }) {
    // The picker would copy on the main thread.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size }) => createExternalFile(uri, name, size ?? 0));
  },
};
