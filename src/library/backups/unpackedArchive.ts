import { isSystemFile } from '@/src/formats/fileKind';
import { convertManifestToSong, convertSongToManifest } from '@/src/model/archive';
import { getChop } from '@/src/model/chops';
import { getSampleIds } from '@/src/model/kit';
import type { Sample } from '@/src/model/sample';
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
import { createUuid } from '@/src/utils/uuid';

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

/** Stores each file once, under a new id. References between samples are renamed too, also those to absent samples. */
async function importArchiveSamples(
  library: Library,
  directory: string,
  samples: readonly Sample[],
  task: TaskOptions,
) {
  const reservedIds: Record<string, string> = {};
  const reserveId = (id: string) => (reservedIds[id] ??= createUuid());
  const sampleIdsByPath = new Map<string, string>();
  const newSampleIds = new Map<string, string>();
  const missingSampleNames: string[] = [];
  for (const [index, sample] of samples.entries()) {
    const { id, name, parentId, chop } = sample;
    const path = [directory, ...splitPath(sample.filePath)].join('/');
    if (await library.fileSystem.hasFile(path)) {
      const fields = {
        ...sample,
        ...(parentId && { parentId: reserveId(parentId) }),
        ...(chop && { chop: { ...chop, sourceId: reserveId(chop.sourceId) } }),
      };
      const subtask = createSubtask(task, index, samples.length);
      const newId =
        sampleIdsByPath.get(path) ??
        (await importAudioFile(library, { name, path }, subtask, fields, reserveId(id))).id;
      sampleIdsByPath.set(path, newId);
      newSampleIds.set(id, newId);
    } else {
      missingSampleNames.push(name);
    }
  }
  return { newSampleIds, missingSampleNames };
}

/**
 * Adds the archive's samples to the library and returns its song under a new project id, without storing it.
 * Layers whose sample file is absent keep their reference, which export reports as a missing sample.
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
  return { song: copySong({ ...song, kits }, song.project.name), missingSampleNames };
}

/** Returns the samples on the pads of `song`, then the sources of its chops that still exist, which the Slicer reopens. */
async function listArchivedSamples({ fileSystem, samples }: Library, song: Song): Promise<Sample[]> {
  async function loadSamples(ids: readonly string[]): Promise<Sample[]> {
    await samples.loadItems(ids);
    return ids.flatMap((id) => samples.getState().items.get(id) ?? []);
  }
  const archivedSamples = await loadSamples(getSampleIds(song.kits));
  const sourceIds = archivedSamples.flatMap((sample) => getChop(sample, samples.getState().items)?.sourceId ?? []);
  for (const source of await loadSamples([...new Set(sourceIds)])) {
    if (!archivedSamples.includes(source) && (await fileSystem.hasFile(source.filePath))) archivedSamples.push(source);
  }
  return archivedSamples;
}

/** A sample whose file is absent is listed in the manifest and in the result, so that the rest can still be backed up. */
export async function writeUnpackedArchive(library: Library, song: Song, directory: string, task: TaskOptions = {}) {
  const { fileSystem } = library;
  const usedSamples = await listArchivedSamples(library, song);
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
