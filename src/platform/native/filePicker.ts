import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { getPickedFilePath, type ExternalFile, type FilePicker, type PickedFile } from '../fileExchange';
import { getEntryName, listNamedEntries, pickDirectory } from './externalDirectories';
import { prepareFile } from './fileSystem';

function* listFiles(directory: Directory, pathPrefix = ''): Iterable<ExternalFile> {
  for (const { name, entry } of listNamedEntries(directory)) {
    const relativePath = pathPrefix + name;
    if (entry instanceof Directory) yield* listFiles(entry, `${relativePath}/`);
    else yield { relativePath, byteCount: entry.size, copyTo: (targetPath) => entry.copy(prepareFile(targetPath)) };
  }
}

export const nativeFilePicker: FilePicker = {
  async pickDirectory() {
    const directory = await pickDirectory();
    return directory && { name: getEntryName(directory), listFiles: () => listFiles(directory) };
  },
  async pickFiles({ targetDirectory, allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    const files: PickedFile[] = [];
    for (const { name, uri } of assets ?? []) {
      const path = getPickedFilePath(targetDirectory, files.length, name);
      await new File(uri).move(prepareFile(path));
      files.push({ name, path });
    }
    return files;
  },
};
