import type { FilePicker, PickedFile } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { getPickedFilePath } from '@/src/platform/fileExchange';
import { writeByteSource } from '@/src/storage/files';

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
  return {
    async pickDirectory() {
      const files = await showFileDialog({ webkitdirectory: true });
      if (files.length === 0) return null;
      const [name] = files[0].webkitRelativePath.split('/');
      const listFiles = () =>
        files.map((file) => ({
          relativePath: file.webkitRelativePath.slice(name.length + 1),
          byteCount: file.size,
          copyTo: (targetPath: string) => writeByteSource(fileSystem, targetPath, createBlobSource(file)),
        }));
      return { name, listFiles };
    },

    async pickFiles({ targetDirectory, allowsMultiple }) {
      const pickedFiles: PickedFile[] = [];
      for (const file of await showFileDialog({ multiple: allowsMultiple })) {
        const path = getPickedFilePath(targetDirectory, pickedFiles.length, file.name);
        await writeByteSource(fileSystem, path, createBlobSource(file));
        pickedFiles.push({ name: file.name, path });
      }
      return pickedFiles;
    },
  };
}
