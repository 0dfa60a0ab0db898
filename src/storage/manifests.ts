import * as z from 'zod';

import { NewerVersionError, parseDocument, type VersionedFormat } from '@/src/model/versionedFormat';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';

import { createFileAtomically, readFileBytes } from './files';

/*
 * An entity's directory holds `manifest.<revision>.json`, and the highest revision is current. A save creates a revision
 * before it deletes any, so an interruption at any step leaves a complete manifest. A directory without one is an
 * unfinished creation or deletion.
 */

/** The phone's file API has no fsync. A file of this age is assumed to have been written back by the system. */
const WRITEBACK_DELAY_MS = 60_000;

/** Why an entity cannot be opened: its files are invalid, a later release wrote them, or reading them failed. */
export type ReadFailure = 'corrupt' | 'newer' | 'unavailable';

type ManifestResult<Manifest> =
  { status: 'valid'; manifest: Manifest } | { status: 'missing' } | { status: ReadFailure; cause: unknown };

/** A file of a revision does not exist or is not JSON. */
class IncompleteRevisionError extends Error {
  override readonly name = 'IncompleteRevisionError';
}

/** For a failed read, which says nothing about the content. `subject` starts the sentence. */
export function createUnavailableError(subject: string, cause?: unknown): UserError {
  return new UserError('read-failed', `${subject} couldn’t be read. Try again.`, { cause });
}

export function isUnavailableError(error: unknown): boolean {
  return error instanceof UserError && error.code === 'read-failed';
}

function getManifestPath(directory: string, revision: number): string {
  return `${directory}/manifest.${revision}.json`;
}

/** Returns the revisions in `directory` in ascending order. */
async function listRevisions(fileSystem: FileSystem, directory: string): Promise<number[]> {
  const entries = await fileSystem.listDirectory(directory);
  // Android returns no entries for a listing that failed.
  return (entries.length > 0 ? entries : await fileSystem.listDirectory(directory))
    .flatMap(({ name }) => /^manifest\.(\d+)\.json$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

/** Reads a manifest, or a JSON file that it refers to. */
export async function readRevisionFile(fileSystem: FileSystem, path: string): Promise<unknown> {
  const text = await fileSystem.readText(path).catch(async (cause: unknown) => {
    if (!(await fileSystem.hasFile(path))) throw new IncompleteRevisionError(`${path} does not exist`, { cause });
    // On iOS, `readText` also rejects for a file that is torn inside a UTF-8 sequence.
    return new TextDecoder().decode(await readFileBytes(fileSystem, path));
  });
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new IncompleteRevisionError(`${path} is not JSON`, { cause });
  }
}

function readRevision(fileSystem: FileSystem, directory: string, revision: number): Promise<unknown> {
  return readRevisionFile(fileSystem, getManifestPath(directory, revision));
}

async function deleteRevisions(fileSystem: FileSystem, directory: string, revisions: number[]): Promise<void> {
  for (const revision of revisions) await fileSystem.deletePath(getManifestPath(directory, revision));
}

function classifyFailure(cause: unknown): ReadFailure {
  if (cause instanceof NewerVersionError) return 'newer';
  return cause instanceof IncompleteRevisionError || cause instanceof z.ZodError ? 'corrupt' : 'unavailable';
}

/** Returns the newest complete revision, as converted by `parseManifest`, and deletes the torn revisions after it. */
export async function readLatestManifest<Manifest>(
  fileSystem: FileSystem,
  directory: string,
  parseManifest: (json: unknown) => Manifest | Promise<Manifest>,
): Promise<ManifestResult<Manifest>> {
  try {
    const revisions = (await listRevisions(fileSystem, directory)).reverse();
    for (const [index, revision] of revisions.entries()) {
      try {
        const manifest = await parseManifest(await readRevision(fileSystem, directory, revision));
        await deleteRevisions(fileSystem, directory, revisions.slice(0, index));
        return { status: 'valid', manifest };
      } catch (error) {
        // A power loss can truncate or drop recent files. Any other failure must not expose an older revision.
        if (!(error instanceof IncompleteRevisionError) || index === revisions.length - 1) throw error;
      }
    }
    return { status: 'missing' };
  } catch (cause) {
    return { status: classifyFailure(cause), cause };
  }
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
 * Returns a function that writes the next revision. Calls for one `directory` must not overlap. Against a power loss it
 * keeps the newest revision that has been written back, the next that will be, and until then the last of an earlier
 * launch. Ages come from the monotonic clock, and the files of an earlier launch are as old as this function's call.
 */
export function createRevisionWriter(fileSystem: FileSystem) {
  const launchTimeMs = performance.now();
  const writeTimesMs = new Map<string, number>();

  return async (directory: string, text: string): Promise<void> => {
    const revisions = await listRevisions(fileSystem, directory);
    const newPath = getManifestPath(directory, (revisions.at(-1) ?? 0) + 1);
    await createFileAtomically(fileSystem, newPath, (temporaryPath) => fileSystem.writeText(temporaryPath, text));
    const nowMs = performance.now();
    writeTimesMs.set(newPath, nowMs);

    const paths = revisions.map((revision) => getManifestPath(directory, revision));
    const isDurable = (path: string) => nowMs - (writeTimesMs.get(path) ?? launchTimeMs) >= WRITEBACK_DELAY_MS;
    const pendingPaths = paths.filter((path) => !isDurable(path));
    const retainedPaths = [
      paths.filter(isDurable).at(-1) ?? paths[0],
      pendingPaths.filter((path) => !writeTimesMs.has(path)).at(-1),
      pendingPaths.find((path) => writeTimesMs.has(path)),
    ];
    for (const path of paths) {
      if (retainedPaths.includes(path)) continue;
      await fileSystem.deletePath(path);
      writeTimesMs.delete(path);
    }
  };
}

/** Deletes the manifests first, oldest first, so that an interruption leaves the current state or no manifest. */
export async function deleteEntityDirectory(fileSystem: FileSystem, directory: string): Promise<void> {
  await deleteRevisions(fileSystem, directory, await listRevisions(fileSystem, directory));
  await fileSystem.deletePath(directory);
}
