import type { FileSharing } from '@/src/platform/fileExchange';

import { getFile } from './opfsHandles';

/** Chromium drops downloads beyond ten per second. */
const DOWNLOAD_INTERVAL_MS = 150;

async function downloadFile(path: string): Promise<void> {
  const file = await getFile(path);
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
  link.click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(link.href);
}

/** Downloads stand in for both the share sheet and the directory picker. */
export const browserFileSharing: FileSharing = {
  shareFile: downloadFile,
  async saveFiles(paths) {
    for (const path of paths) await downloadFile(path);
    return true;
  },
};
