import { archiveManifestSchema, convertManifestToSong, convertSongToManifest } from '@/src/model/archive';
import { getSampleIds } from '@/src/model/kit';
import { copySong, type Song } from '@/src/model/song';
import { parseOrRefuse } from '@/src/model/validation';
import { writeWavFile } from '@/src/storage/audioFiles';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { importAudioFile, withSampleRollback } from './importAudio';

/* An unpacked `.chopwax` archive is a directory with `manifest.json` and `samples/`. */

export const ARCHIVE_MANIFEST_NAME = 'manifest.json';
const DAMAGED_MESSAGE = 'This project backup is damaged.';

async function readArchiveManifest({ fileSystem }: Library, directory: string) {
  const path = `${directory}/${ARCHIVE_MANIFEST_NAME}`;
  if (!(await fileSystem.hasFile(path)))
    throw new UserError('damaged-archive', `This isn’t a Chopwax project: it has no ${ARCHIVE_MANIFEST_NAME}.`);
  let json: unknown;
  try {
    json = JSON.parse((await fileSystem.readText(path)).trim());
  } catch (cause) {
    throw new UserError('damaged-archive', `${DAMAGED_MESSAGE} Its ${ARCHIVE_MANIFEST_NAME} can’t be read.`, { cause });
  }
  return parseOrRefuse(archiveManifestSchema, json, 'damaged-archive', DAMAGED_MESSAGE);
}

/**
 * Adds the archive's samples to the library and returns its song under a new project id, without storing it.
 * Layers whose sample file is absent keep their reference, which export reports as a missing sample.
 */
export async function readUnpackedArchive(library: Library, directory: string, task: TaskOptions = {}) {
  const manifest = await readArchiveManifest(library, directory);
  const newSampleIds = new Map<string, string>();
  const missingSampleNames: string[] = [];
  await withSampleRollback(library, async (transaction) => {
    for (const [index, { id, name, source, filePath }] of manifest.samples.entries()) {
      const path = `${directory}/${filePath}`;
      if (await library.fileSystem.hasFile(path)) {
        const subtask = createSubtask(task, index, manifest.samples.length);
        newSampleIds.set(id, (await importAudioFile(transaction, { name, path }, subtask, { name, source })).id);
      } else {
        missingSampleNames.push(name);
      }
    }
  });
  const kits = manifest.kits.map((kit) => ({
    ...kit,
    pads: kit.pads.map((pad) => ({
      ...pad,
      layers: pad.layers.map((layer) => ({ ...layer, sampleId: newSampleIds.get(layer.sampleId) ?? layer.sampleId })),
    })),
  }));
  return { song: copySong(convertManifestToSong({ ...manifest, kits }), manifest.project.name), missingSampleNames };
}

export async function writeUnpackedArchive(
  library: Library,
  song: Song,
  directory: string,
  task: TaskOptions = {},
): Promise<void> {
  const sampleIds = getSampleIds(song.kits);
  await library.samples.loadItems(sampleIds);
  const samples = sampleIds.flatMap((id) => library.samples.getState().items.get(id) ?? []);
  const manifest = convertSongToManifest(song, samples);
  for (const [index, sample] of samples.entries()) {
    const path = `${directory}/${manifest.samples[index].filePath}`;
    await library.samples.withAudio(sample, sample.sampleRate, (source) =>
      writeWavFile(library.fileSystem, path, source, createSubtask(task, index, samples.length)),
    );
  }
  await library.fileSystem.writeText(`${directory}/${ARCHIVE_MANIFEST_NAME}`, JSON.stringify(manifest));
}
