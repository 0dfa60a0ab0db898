import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { getPickedFilePath, type ExternalFile, type FilePicker, type PickedFile } from '../fileExchange';
import { listExternalDirectory, pickDirectory, readDirectoryName } from './externalDirectories';
import { prepareFile } from './fileSystem';

/** `uri` may be the user's original, so it is never moved. */
const copyExternalFile = (uri: string, targetPath: string) => new File(uri).copy(prepareFile(targetPath));

async function* listFiles(directoryUri: string, pathPrefix = ''): AsyncIterable<ExternalFile> {
  for (const { uri, name, isDirectory, byteCount } of await listExternalDirectory(directoryUri)) {
    const relativePath = pathPrefix + name;
    if (isDirectory) yield* listFiles(uri, `${relativePath}/`);
    else yield { relativePath, byteCount, copyTo: (targetPath) => copyExternalFile(uri, targetPath) };
  }
}

export const nativeFilePicker: FilePicker = {
  async pickDirectory() {
    const directory = await pickDirectory();
    return directory && { name: await readDirectoryName(directory), listFiles: () => listFiles(directory.uri) };
  },
  async pickFiles({ targetDirectory, allowsMultiple }) {
    // The picker would copy on the main thread.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: false });
    const files: PickedFile[] = [];
    for (const { name, uri } of assets ?? []) {
      const path = getPickedFilePath(targetDirectory, files.length, name);
      await copyExternalFile(uri, path);
      files.push({ name, path });
    }
    return files;
  },
};
