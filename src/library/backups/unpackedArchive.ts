import { isSystemFile } from '@/src/formats/fileKind';
import { convertManifestToSong, convertSongToManifest } from '@/src/model/archive';
import { getSampleIds } from '@/src/model/kit';
import { copySong, type Song } from '@/src/model/song';
import {
  ARCHIVE_MANIFEST_NAME,
  hasArchiveManifest,
  readArchiveManifest,
  writeArchiveManifest,
} from '@/src/storage/archiveManifest';
import { copyFile } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { splitPath } from '@/src/utils/fileNames';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { importAudioFile, withSampleRollback } from '../samples/importAudio';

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
 * Layers whose sample file is absent keep their reference, which export reports as a missing sample.
 */
export async function readUnpackedArchive(library: Library, directory: string, task: TaskOptions = {}) {
  const manifest = await readArchiveManifest(library.fileSystem, directory, task.signal);
  const song = await convertManifestToSong(manifest);
  const newSampleIds = new Map<string, string>();
  const missingSampleNames: string[] = [];
  await withSampleRollback(library, async (transaction) => {
    const sampleIdsByPath = new Map<string, string>();
    for (const [index, { id, name, source, filePath }] of manifest.samples.entries()) {
      const path = [directory, ...splitPath(filePath)].join('/');
      if (await library.fileSystem.hasFile(path)) {
        const subtask = createSubtask(task, index, manifest.samples.length);
        const newId =
          sampleIdsByPath.get(path) ??
          (await importAudioFile(transaction, { name, path }, subtask, { name, source })).id;
        sampleIdsByPath.set(path, newId);
        newSampleIds.set(id, newId);
      } else {
        missingSampleNames.push(name);
      }
    }
  });
  const kits = song.kits.map((kit) => ({
    ...kit,
    pads: kit.pads.map((pad) => ({
      ...pad,
      layers: pad.layers.map((layer) => ({ ...layer, sampleId: newSampleIds.get(layer.sampleId) ?? layer.sampleId })),
    })),
  }));
  return { song: copySong({ ...song, kits }, song.project.name), missingSampleNames };
}

/** A sample whose file is absent is listed in the manifest and in the result, so that the rest can still be backed up. */
export async function writeUnpackedArchive(
  { fileSystem, samples }: Library,
  song: Song,
  directory: string,
  task: TaskOptions = {},
) {
  const sampleIds = getSampleIds(song.kits);
  await samples.loadItems(sampleIds);
  const usedSamples = sampleIds.flatMap((id) => samples.getState().items.get(id) ?? []);
  const manifest = convertSongToManifest(song, usedSamples);
  const missingSampleNames: string[] = [];
  await writeArchiveManifest(fileSystem, directory, manifest, task.signal);
  for (const [index, { name, filePath }] of usedSamples.entries()) {
    const targetPath = `${directory}/${manifest.samples[index].filePath}`;
    if (await fileSystem.hasFile(filePath))
      await copyFile(fileSystem, filePath, targetPath, createSubtask(task, index, usedSamples.length));
    else missingSampleNames.push(name);
  }
  return { missingSampleNames };
}
