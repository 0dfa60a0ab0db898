import { importAudioFile } from '@/src/library/samples/importAudio';

import { addPickedFiles } from './kitFiles';
import { createTestLibrary, readSampleChannels } from './library';

/** Imports `bytes` as the file `name` into a new library, and returns the sample with its stored audio. */
export async function importBytes(name, bytes) {
  const library = await createTestLibrary();
  const [file] = addPickedFiles(library, { [name]: new Uint8Array(bytes) });
  const sample = await importAudioFile(library, file);
  return { sample, channels: await readSampleChannels(library, sample.id) };
}
