import { getSampleIds } from '@/src/model/kit';
import type { Song } from '@/src/model/song';
import { listJournaledSampleIds } from '@/src/storage/importJournal';
import type { Library } from '@/src/storage/library';
import type { ReadFailure } from '@/src/storage/manifests';
import { UserError } from '@/src/utils/errors';

const UNKNOWN_USAGE_CODE = 'corrupt-library';
const UNKNOWN_USAGE_MESSAGES: Record<ReadFailure, string> = {
  corrupt: 'A damaged project or kit may still use these sounds. Delete it first, in Projects or Kits.',
  newer: 'Something that a newer version of Chopwax saved may still use these sounds. Update the app first.',
  unavailable: 'Something that couldn’t be read just now may still use these sounds. Try again.',
};

function assertUsageKnown([failure]: readonly ReadFailure[]): void {
  if (failure) throw new UserError(UNKNOWN_USAGE_CODE, UNKNOWN_USAGE_MESSAGES[failure]);
}

/** A rejection handler that turns the error for an unreadable manifest into null. */
export function ignoreUnknownUsage(error: unknown): null {
  if (error instanceof UserError && error.code === UNKNOWN_USAGE_CODE) return null;
  throw error;
}

/**
 * Maps each sample id that is in use to the names of the projects and kits that use it. `openSongs` are the values of
 * the open project's undo history. Throws while any manifest is unreadable, since its samples cannot be known.
 */
export async function getSampleUsage(
  { projects, kits }: Library,
  openSongs: readonly Song[] = [],
): Promise<Map<string, Set<string>>> {
  await Promise.all([projects.loadAll(), kits.loadAll()]);
  assertUsageKnown([...projects.getState().readFailures.values(), ...kits.getState().readFailures.values()]);
  const usage = new Map<string, Set<string>>();
  function addReferences(name: string, sampleIds: readonly string[]): void {
    for (const id of sampleIds) usage.set(id, (usage.get(id) ?? new Set()).add(name));
  }
  for (const { project, sampleIds } of projects.getState().items.values()) addReferences(project.name, sampleIds);
  for (const kit of kits.getState().items.values()) addReferences(kit.name, getSampleIds([kit]));
  for (const song of openSongs) addReferences(song.project.name, getSampleIds(song.kits));
  return usage;
}

/**
 * Returns the samples that must not be deleted in bulk: those on a pad of a project or kit, those that an undo history,
 * an export or an import holds, and the sources of the chops among them. Throws as `getSampleUsage` does.
 */
export async function getRequiredSampleIds(library: Library): Promise<Set<string>> {
  const { fileSystem, samples } = library;
  await samples.loadAll();
  // An import or an editor stores its references before it releases them, so the transient ones are read first.
  const transientIds = [...samples.listRetainedIds(), ...(await listJournaledSampleIds(fileSystem))];
  const requiredIds = new Set([
    ...transientIds,
    ...(await getSampleUsage(library)).keys(),
    ...samples.listRetainedIds(),
  ]);
  const { items, readFailures } = samples.getState();
  // The iteration includes the ids that it adds.
  for (const id of requiredIds) {
    const failure = readFailures.get(id);
    if (failure && failure !== 'corrupt') assertUsageKnown([failure]);
    const sample = items.get(id);
    // A chop of format version 1 reaches its source only through its parents.
    const sourceId = sample?.chop?.sourceId ?? (sample?.source === 'sliced' && sample.parentId);
    if (sourceId) requiredIds.add(sourceId);
  }
  return requiredIds;
}
