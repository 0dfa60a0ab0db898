import { isSystemFile } from '@/src/formats/fileKind';
import { convertManifestToSong, convertSongToManifest } from '@/src/model/archive';
import { copySong, type Song } from '@/src/model/song';
import {
  ARCHIVE_MANIFEST_NAME,
  hasArchiveManifest,
  readArchiveManifest,
  writeArchiveManifest,
} from '@/src/storage/archiveManifest';
import type { Library } from '@/src/storage/library';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { withSampleRollback } from '../samples/importAudio';
import { copySampleFile, importArchiveSamples, listArchivedSamples, listPadsWithoutSample } from './archiveSamples';

/* An unpacked `.chopwax` archive is a directory with `manifest.json` and `samples/`. */

/** Returns `directory`, or its only subdirectory as in an archive that was zipped again, if that holds a project. */
export async function findUnpackedArchive({ fileSystem }: Library, directory: string): Promise<string | null> {
  if (await hasArchiveManifest(fileSystem, directory)) return directory;
  const subdirectories = (await fileSystem.listDirectory(directory))
    .filter(({ name, isDirectory }) => isDirectory && !isSystemFile(`${name}/${ARCHIVE_MANIFEST_NAME}`))
    .map(({ name }) => `${directory}/${name}`);
  return subdirectories.length === 1 && (await hasArchiveManifest(fileSystem, subdirectories[0]))
    ? subdirectories[0]
    : null;
}

/**
 * Adds the archive's samples to the library and returns its song under a new project id, without storing it.
 * Layers whose sample file is absent or damaged keep their reference, which export reports as a missing sample.
 */
export async function readUnpackedArchive(library: Library, directory: string, task: TaskOptions = {}) {
  const manifest = await readArchiveManifest(library.fileSystem, directory, task.signal);
  const song = await convertManifestToSong(manifest);
  const { newSampleIds, missingSampleNames } = await withSampleRollback(library, (transaction) =>
    importArchiveSamples(transaction, directory, manifest.samples, task),
  );
  const kits = song.kits.map((kit) => ({
    ...kit,
    pads: kit.pads.map((pad) => ({
      ...pad,
      layers: pad.layers.map((layer) => ({ ...layer, sampleId: newSampleIds.get(layer.sampleId) ?? layer.sampleId })),
    })),
  }));
  return {
    song: copySong({ ...song, kits }, song.project.name),
    missingSampleNames: [...missingSampleNames, ...listPadsWithoutSample(song.kits, manifest.samples)],
  };
}

/** A sound that is missing, damaged or unreadable is named in the result, so that the rest can still be backed up. */
export async function writeUnpackedArchive(library: Library, song: Song, directory: string, task: TaskOptions = {}) {
  const samples = await listArchivedSamples(library, song.kits);
  const manifest = convertSongToManifest(song, samples);
  const missingSampleNames: string[] = [];
  await writeArchiveManifest(library.fileSystem, directory, manifest, task.signal);
  for (const [index, sample] of samples.entries()) {
    const targetPath = `${directory}/${manifest.samples[index].filePath}`;
    const isComplete = await copySampleFile(library, sample, targetPath, createSubtask(task, index, samples.length));
    if (!isComplete) missingSampleNames.push(sample.name);
  }
  return { missingSampleNames: [...missingSampleNames, ...listPadsWithoutSample(song.kits, samples)] };
}
