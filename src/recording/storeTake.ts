import { createUniqueName } from '@/src/model/names';
import type { Sample } from '@/src/model/sample';
import type { Library } from '@/src/storage/library';
import { getTakePath, TAKES_DIRECTORY } from '@/src/storage/paths';
import { UserError } from '@/src/utils/errors';
import { splitExtension } from '@/src/utils/fileNames';
import { createStore } from '@/src/utils/store';

/** The samples that `recoverTakes` stored and that the user has not opened from the Sampler yet. */
export const unopenedRecoveredIds = createStore<readonly string[]>([]);

/** Turns the file of a take into the sample with the same id. Deletes it and returns null if it has no audio. */
export async function storeTake(
  { fileSystem, samples }: Library,
  takeId: string,
  baseName: string,
  peaks?: Float32Array,
): Promise<Sample | null> {
  await samples.loadAll();
  const name = createUniqueName(
    baseName,
    Array.from(samples.getState().items.values(), (sample) => sample.name),
  );
  try {
    return await samples.moveFileToSample(getTakePath(takeId), takeId, { name, source: 'recorded' }, peaks);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    await fileSystem.deletePath(getTakePath(takeId));
    return null;
  }
}

/** Lists the takes that a previous launch did not store. Call it before a new recording can start. */
export async function listUnfinishedTakeIds({ fileSystem }: Library): Promise<string[]> {
  return (await fileSystem.listDirectory(TAKES_DIRECTORY)).map(({ name }) => splitExtension(name).baseName);
}

export async function recoverTakes(library: Library, takeIds: readonly string[]): Promise<void> {
  for (const takeId of takeIds) await storeTake(library, takeId, 'Recovered recording');
  unopenedRecoveredIds.setState(takeIds);
}
