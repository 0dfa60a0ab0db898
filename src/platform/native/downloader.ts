import { File } from 'expo-file-system';

import { HttpStatusError, type Downloader } from '../online';
import { prepareFile } from './fileSystem';

export const nativeDownloader: Downloader = {
  async downloadFile(url, path, { headers, signal, onProgress }) {
    const task = File.createDownloadTask(url, prepareFile(path), {
      headers,
      signal,
      // An iOS background session waits for a lost connection instead of reporting it.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      await task.downloadAsync();
    } catch (error) {
      // Both platforms report the status only in the message.
      const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
      throw status ? new HttpStatusError(Number(status)) : error;
    } finally {
      task.release();
    }
  },
};
