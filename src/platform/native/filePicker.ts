import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { getPickedFilePath, type FilePicker, type PickedFile } from '../fileExchange';
import { prepareFile } from './fileSystem';

export const nativeFilePicker: FilePicker = {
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
