import { forEachChunk, type PcmSource } from '@/src/dsp/pcm';
import { createKit, type Kit } from '@/src/model/kit';
import { createName } from '@/src/model/names';
import { createSamplePad, getPadName, type Pad } from '@/src/model/pad';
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
      if (!isCandidate) continue;
      // A stored copy that cannot be read is replaced.
      const comparison = samples.withAudio(sample, sample.sampleRate, (stored) => isSameAudio(stored, audio, signal));
      if (await comparison.catch(() => false)) return sample;
    }
    return samples.createSample({ name, source: 'purchased' }, audio, { signal });
  });
}

function listPackKits({ kits }: Library, packId: string): Kit[] {
  return [...kits.getState().items.values()].filter((kit) => kit.source === 'purchased' && kit.packId === packId);
}

/** Each version of a pack has new kit ids, so a kit is recognized by having most of the sound names of its predecessor. */
function findPreviousKit({ samples }: Library, candidates: readonly Kit[], kit: PackManifest['kits'][number]) {
  const soundNames = new Set(kit.pads.map(({ name }) => createName(name)));
  let best: { kit?: Kit; overlap: number } = { overlap: 0.5 };
  for (const candidate of candidates) {
    const pads = candidate.pads.filter((pad) => pad.layers.length > 0);
    const sharedCount = pads.filter((pad) => soundNames.has(getPadName(pad, samples.getState().items))).length;
    const overlap = candidate.id === kit.id || candidate.name === kit.name ? Infinity : sharedCount / pads.length;
    if (overlap > best.overlap) best = { kit: candidate, overlap };
  }
  return best.kit;
}

/** Adds a pack archive's kits to the library and returns their ids. An installed kit is replaced but keeps its name. */
export function installPack(
  library: Library,
  packId: string,
  archive: PickedFile,
  signal: AbortSignal,
): Promise<string[]> {
  // Any purchased sample may be reused before the kit that refers to it is stored.
  const releaseSamples = library.samples.retainSamples(() =>
    [...library.samples.getState().items.values()].flatMap(({ id, source }) => (source === 'purchased' ? id : [])),
  );
  return withExtractedArchive(library, archive, { signal }, async (directory) => {
    const { kits } = await readPackManifest(library, packId, directory);
    await Promise.all([library.kits.loadAll(), library.samples.loadAll()]);
    let unmatchedKits = listPackKits(library, packId);
    for (const kit of kits) {
      const previousKit = findPreviousKit(library, unmatchedKits, kit);
      unmatchedKits = unmatchedKits.filter((candidate) => candidate !== previousKit);
      await withSampleRollback(library, async (scopedLibrary) => {
        const pads: Pad[] = [];
        for (const { name, file, ...parameters } of kit.pads) {
          const sample = await installSample(scopedLibrary, { name, path: `${directory}/${file}` }, signal);
          pads.push({ ...createSamplePad(pads.length, sample), ...parameters });
        }
        if (library.kits.getState().readFailures.get(kit.id) === 'corrupt') await library.kits.deleteItem(kit.id);
        await library.kits.saveItem(kit.id, {
          ...createKit(previousKit?.name ?? createName(kit.name), 'purchased', pads),
          id: kit.id,
          packId,
        });
      });
    }
    const kitIds = kits.map((kit) => kit.id);
    for (const { id } of listPackKits(library, packId)) if (!kitIds.includes(id)) await library.kits.deleteItem(id);
    return kitIds;
  }).finally(releaseSamples);
}
