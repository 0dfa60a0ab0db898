import type { FileSystem } from '@/src/platform/fileSystem';
import { HttpStatusError, type Downloader } from '@/src/platform/online';
import { withResource } from '@/src/utils/tasks';

export function createFetchDownloader(fileSystem: FileSystem): Downloader {
  return {
    async downloadFile(url, path, { headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok || !response.body) throw new HttpStatusError(response.status);
      const reader = response.body.getReader();
      await withResource(fileSystem.openWriter(path), async (writer) => {
        let byteCount = 0;
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          const offset = byteCount;
          byteCount += chunk.value.length;
          await writer.writeBytes(chunk.value, offset);
          onProgress(byteCount);
        }
      });
    },
  };
}
