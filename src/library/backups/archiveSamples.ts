import { openAudio } from '@/src/formats/audio/openAudio';
import { createDataView, decodeLatin1 } from '@/src/formats/bytes';
import { getChop } from '@/src/model/chops';
import { getSampleIds, type Kit } from '@/src/model/kit';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { FileSystem } from '@/src/platform/fileSystem';
import { copyFile } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { splitPath } from '@/src/utils/fileNames';
import { createSubtask, withResource, type TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { importAudioFile } from '../samples/importAudio';

const RIFF_HEADER_BYTES = 8;

/** Names the pads of `kits` with a layer that is not in `samples`. Nothing else is known about such a sound. */
export function listPadsWithoutSample(kits: readonly Kit[], samples: readonly Sample[]): string[] {
  const sampleIds = new Set(samples.map((sample) => sample.id));
  return kits.flatMap((kit) =>
    kit.pads
      .filter((pad) => pad.layers.some((layer) => !sampleIds.has(layer.sampleId)))
      .map(
        ({ index, name }) =>
          `Pad ${getPadLabel(index)}${kits.length > 1 ? ` of ${kit.name}` : ''}${name ? ` (${name})` : ''}`,
      ),
  );
}

/** Tests whether a WAV file ends before both its header and `sample` say. A file that was replaced may be shorter. */
function isTruncated(fileSystem: FileSystem, path: string, sample: Sample): Promise<boolean> {
  return withResource(fileSystem.openReader(path), async (reader) => {
    const header = await reader.readBytes(0, RIFF_HEADER_BYTES);
    if (header.length < RIFF_HEADER_BYTES) return true;
    const declaredByteCount = RIFF_HEADER_BYTES + createDataView(header).getUint32(4, true);
    if (decodeLatin1(header, 0, 4) !== 'RIFF' || declaredByteCount <= reader.byteCount) return false;
    return (await openAudio(reader, sample.name)).frameCount < sample.frames;
  });
}

/**
 * Stores each complete file once, under a new id, and names the other samples. References between samples are renamed
 * too, also those to absent samples.
 */
export async function importArchiveSamples(
  library: Library,
  directory: string,
  samples: readonly Sample[],
  task: TaskOptions,
) {
  const { fileSystem } = library;
  const reservedIds: Record<string, string> = {};
  const reserveId = (id: string) => (reservedIds[id] ??= createUuid());

  async function importSample(sample: Sample, path: string, subtask: TaskOptions): Promise<string | null> {
    const { id, name, parentId, chop } = sample;
    const fields = {
      ...sample,
      ...(parentId && { parentId: reserveId(parentId) }),
      ...(chop && { chop: { ...chop, sourceId: reserveId(chop.sourceId) } }),
    };
    try {
      if (!(await fileSystem.hasFile(path)) || (await isTruncated(fileSystem, path, sample))) return null;
      return (await importAudioFile(library, { name, path }, subtask, fields, reserveId(id))).id;
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  const sampleIdsByPath = new Map<string, string>();
  const newSampleIds = new Map<string, string>();
  for (const [index, sample] of samples.entries()) {
    const path = [directory, ...splitPath(sample.filePath)].join('/');
    const newId =
      sampleIdsByPath.get(path) ?? (await importSample(sample, path, createSubtask(task, index, samples.length)));
    if (newId === null) continue;
    sampleIdsByPath.set(path, newId);
    newSampleIds.set(sample.id, newId);
  }
  return {
    newSampleIds,
    missingSampleNames: samples.filter(({ id }) => !newSampleIds.has(id)).map(({ name }) => name),
  };
}

/** Returns the samples on the pads of `kits`, then the sources of their chops that still exist, which the Slicer reopens. */
export async function listArchivedSamples({ samples }: Library, kits: readonly Kit[]): Promise<Sample[]> {
  async function loadSamples(ids: readonly string[]): Promise<Sample[]> {
    await samples.loadItems(ids);
    return ids.flatMap((id) => samples.getState().items.get(id) ?? []);
  }
  const padSamples = await loadSamples(getSampleIds(kits));
  const sourceIds = padSamples.flatMap((sample) => getChop(sample, samples.getState().items)?.sourceId ?? []);
  return [...new Set([...padSamples, ...(await loadSamples(sourceIds))])];
}

/** Copies the audio of `sample`, also what remains of a damaged file. Resolves with false unless it is complete. */
export async function copySampleFile(
  { fileSystem, samples }: Library,
  sample: Sample,
  targetPath: string,
  task: TaskOptions,
): Promise<boolean> {
  const faultCode = await samples.verifyAudio(sample).catch((error: UserError) => error.code);
  if (!faultCode || faultCode === 'corrupt-sample') await copyFile(fileSystem, sample.filePath, targetPath, task);
  return !faultCode;
}
