import { NewerVersionError, parseDocument, type VersionedFormat } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';

import { createFileAtomically } from './files';

/*
 * An entity's directory holds `manifest.<revision>.json`. The first revision is 1, and a later one is the time of its
 * save in milliseconds. A save creates a revision before it deletes any, so an interruption at any step leaves a
 * complete manifest. A directory without one is an unfinished creation or deletion.
 */

const FIRST_REVISION = 1;
/** The phone's file API has no fsync. A file of this age is assumed to have been written back by the system. */
const WRITEBACK_DELAY_MS = 60_000;

/** Why an entity cannot be opened: its files are invalid, or a later release wrote them. */
export type ReadFailure = 'corrupt' | 'newer';

type ManifestResult<Manifest> =
  { status: 'valid'; manifest: Manifest } | { status: 'missing' } | { status: ReadFailure; cause: unknown };

/** A file that a revision refers to does not exist. */
export class IncompleteRevisionError extends Error {
  override readonly name = 'IncompleteRevisionError';
}

function getManifestPath(directory: string, revision: number): string {
  return `${directory}/manifest.${revision}.json`;
}

/** Returns the revisions in `directory` in ascending order. */
async function listRevisions(fileSystem: FileSystem, directory: string): Promise<number[]> {
  return (await fileSystem.listDirectory(directory))
    .flatMap(({ name }) => /^manifest\.(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

async function readRevision(fileSystem: FileSystem, directory: string, revision: number): Promise<unknown> {
  return JSON.parse(await fileSystem.readText(getManifestPath(directory, revision)));
}

async function deleteRevisions(fileSystem: FileSystem, directory: string, revisions: number[]): Promise<void> {
  for (const revision of revisions) await fileSystem.deletePath(getManifestPath(directory, revision));
}

/** Returns the newest complete revision, as converted by `parseManifest`, and deletes the torn revisions after it. */
export async function readLatestManifest<Manifest>(
  fileSystem: FileSystem,
  directory: string,
  parseManifest: (json: unknown) => Manifest | Promise<Manifest>,
): Promise<ManifestResult<Manifest>> {
  const revisions = (await listRevisions(fileSystem, directory)).reverse();
  let result: ManifestResult<Manifest> = { status: 'missing' };
  for (const [index, revision] of revisions.entries()) {
    try {
      const manifest = await parseManifest(await readRevision(fileSystem, directory, revision));
      await deleteRevisions(fileSystem, directory, revisions.slice(0, index));
      return { status: 'valid', manifest };
    } catch (cause) {
      result = { status: cause instanceof NewerVersionError ? 'newer' : 'corrupt', cause };
      // A power loss can truncate or drop recent files. Any other failure must not expose an older revision.
      if (!(cause instanceof SyntaxError || cause instanceof IncompleteRevisionError)) break;
    }
  }
  return result;
}

/** Returns every revision in `directory`. Rejects if one is unreadable. */
export async function readAllRevisions<Manifest>(
  fileSystem: FileSystem,
  directory: string,
  format: VersionedFormat<Manifest>,
): Promise<Manifest[]> {
  const revisions = await listRevisions(fileSystem, directory);
  return Promise.all(
    revisions.map(async (revision) => parseDocument(format, await readRevision(fileSystem, directory, revision))),
  );
}

/**
 * Keeps up to two earlier revisions against a power loss: the newest that has been written back, and the next that
 * will be. Calls for one `directory` must not overlap.
 */
export async function writeManifestRevision(fileSystem: FileSystem, directory: string, text: string): Promise<void> {
  const revisions = await listRevisions(fileSystem, directory);
  const nowMs = Date.now();
  const newRevision = revisions.length > 0 ? Math.max(nowMs, revisions[revisions.length - 1] + 1) : FIRST_REVISION;
  await createFileAtomically(fileSystem, getManifestPath(directory, newRevision), (temporaryPath) =>
    fileSystem.writeText(temporaryPath, text),
  );

  const durableCount = revisions.filter((revision) => revision <= nowMs - WRITEBACK_DELAY_MS).length;
  await deleteRevisions(
    fileSystem,
    directory,
    revisions.filter((_, index) => index < durableCount - 1 || index > durableCount),
  );
}

/** Deletes the manifests first, oldest first, so that an interruption leaves the current state or no manifest. */
export async function deleteEntityDirectory(fileSystem: FileSystem, directory: string): Promise<void> {
  await deleteRevisions(fileSystem, directory, await listRevisions(fileSystem, directory));
  await fileSystem.deletePath(directory);
}
