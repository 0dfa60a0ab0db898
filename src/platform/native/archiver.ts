import { NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';

import type { Archiver } from '../fileExchange';
import { prepareFile, resolveDirectory } from './fileSystem';

/** react-native-zip-archive removes the `file://` scheme but does not percent-decode. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri).replace(/\/$/, '');
}

export const nativeArchiver: Archiver = {
  async createZip(sourceDirectory, zipPath, { signal, onProgress } = {}) {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await zip(convertUriToPath(resolveDirectory(sourceDirectory).uri), convertUriToPath(prepareFile(zipPath).uri), {
        compressionLevel: NO_COMPRESSION,
        signal,
      });
    } finally {
      subscription.remove();
    }
  },
};
