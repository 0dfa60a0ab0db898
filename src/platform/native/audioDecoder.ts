import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { AudioDecoder, CompressedFile } from '../audioDecoder';
import { nativeFileSystem, resolveFile } from './fileSystem';

/** The library selects its decoder by extension and does not know `.mov`, so the file is renamed for `operation`. */
async function withContainerExtension<Result>(
  { path, container }: CompressedFile,
  operation: (uri: string) => Promise<Result>,
): Promise<Result> {
  const renamedPath = `${path}.decoding.${container}`;
  await nativeFileSystem.moveFile(path, renamedPath);
  try {
    return await operation(resolveFile(renamedPath).uri);
  } finally {
    await nativeFileSystem.moveFile(renamedPath, path);
  }
}

export const nativeAudioDecoder: AudioDecoder = {
  readDurationSeconds: (file) => withContainerExtension(file, getAudioDuration),
  decodeFile: (file) => withContainerExtension(file, decodeAudioData),
};
