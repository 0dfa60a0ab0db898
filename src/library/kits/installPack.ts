import { forEachChunk, type PcmSource } from '@/src/dsp/pcm';
import { createKit } from '@/src/model/kit';
import { createName } from '@/src/model/names';
import { createSamplePad, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { PickedFile } from '@/src/platform/fileExchange';
import { withAudioFile } from '@/src/storage/audioFiles';
import { withExtractedArchive } from '@/src/storage/extractArchive';
import type { Library } from '@/src/storage/library';
import { PACK_MANIFEST_NAME, packManifestSchema, type PackManifest } from '@/src/store/api/contract';
import { UserError } from '@/src/utils/errors';

import { withSampleRollback } from '../samples/importAudio';

async function readPackManifest({ fileSystem }: Library, packId: string, directory: string): Promise<PackManifest> {
  try {
    const json: unknown = JSON.parse(await fileSystem.readText(`${directory}/${PACK_MANIFEST_NAME}`));
    return packManifestSchema.refine((manifest) => manifest.packId === packId).parse(json);
  } catch (cause) {
    throw new UserError('invalid-pack', 'This pack can’t be read. Update Chopwax and try again.', { cause });
  }
}

async function isSameAudio(first: PcmSource, second: PcmSource, signal: AbortSignal): Promise<boolean> {
  let isEqual = first.frameCount === second.frameCount && first.channelCount === second.channelCount;
  if (!isEqual) return false;
  await forEachChunk(first, { signal }, async (channels, startFrame) => {
    const otherChannels = await second.readFrames(startFrame, channels[0].length);
    isEqual &&= channels.every((channel, index) =>
      channel.every((value, frame) => value === otherChannels[index][frame]),
    );
  });
  return isEqual;
}

/** Reuses an identical purchased sample, so that an update, a repeated download or a resumed install adds no copy. */
function installSample({ fileSystem, samples }: Library, file: PickedFile, signal: AbortSignal): Promise<Sample> {
  const name = createName(file.name);
  return withAudioFile(fileSystem, file, async (audio) => {
    for (const sample of samples.getState().items.values()) {
      const isCandidate =
        sample.source === 'purchased' && sample.name === name && sample.sampleRate === audio.sampleRate;
      if (!isCandidate || !(await fileSystem.hasFile(sample.filePath))) continue;
      if (await samples.withAudio(sample, sample.sampleRate, (stored) => isSameAudio(stored, audio, signal)))
        return sample;
    }
    return samples.createSample({ name, source: 'purchased' }, audio, { signal });
  });
}

/** Adds a pack archive's kits to the library in place of its earlier version's, and returns their ids. Projects keep their own copies. */
export function installPack(
  library: Library,
  packId: string,
  archive: PickedFile,
  signal: AbortSignal,
): Promise<string[]> {
  return withExtractedArchive(library, archive, { signal }, async (directory) => {
    const { kits } = await readPackManifest(library, packId, directory);
    await Promise.all([library.kits.loadAll(), library.samples.loadAll()]);
    for (const kit of kits) {
      await withSampleRollback(library, async (scopedLibrary) => {
        const pads: Pad[] = [];
        for (const { name, file, ...parameters } of kit.pads) {
          const sample = await installSample(scopedLibrary, { name, path: `${directory}/${file}` }, signal);
          pads.push({ ...createSamplePad(pads.length, sample), ...parameters });
        }
        if (library.kits.getState().readFailures.get(kit.id) === 'corrupt') await library.kits.deleteItem(kit.id);
        await library.kits.saveItem(kit.id, {
          ...createKit(createName(kit.name), 'purchased', pads),
          id: kit.id,
          packId,
        });
      });
    }
    const kitIds = kits.map((kit) => kit.id);
    for (const kit of library.kits.getState().items.values()) {
      if (kit.source === 'purchased' && kit.packId === packId && !kitIds.includes(kit.id))
        await library.kits.deleteItem(kit.id);
    }
    return kitIds;
  });
}
