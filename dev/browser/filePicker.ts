import type { ExternalFile, FilePicker } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { writeByteSource } from '@/src/storage/files';
import { mapInBatches } from '@/src/utils/tasks';

import { createBlobSource } from '../portable/blobSource';

function showFileDialog(attributes: { multiple: boolean } | { webkitdirectory: true }): Promise<File[]> {
  const input: HTMLInputElement = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    attributes,
  );
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  const createExternalFile = (file: File, relativePath: string): ExternalFile => ({
    relativePath,
    byteCount: file.size,
    copyTo: (targetPath, task) => writeByteSource(fileSystem, targetPath, createBlobSource(file), task),
  });

  return {
    async pickDirectory() {
      const files = await showFileDialog({ webkitdirectory: true });
      if (files.length === 0) return null;
      const [name] = files[0].webkitRelativePath.split('/');
      const listFiles = () =>
        files.map((file) => createExternalFile(file, file.webkitRelativePath.slice(name.length + 1)));
      return { name, listFiles };
    },

    // Reading the size of a file blocks on the browser process.
    pickFiles: async ({ allowsMultiple }) =>
      mapInBatches(await showFileDialog({ multiple: allowsMultiple }), async (file) =>
        createExternalFile(file, file.name),
      ),
  };
}
