import { z } from 'zod';

import type { FileSystem } from '@/src/platform/fileSystem';

import { createFileAtomically } from './files';

/*
 * An entity's directory holds `manifest.<revision>.json`. A save creates the next revision and then deletes the older
 * ones, so an interruption at any step leaves a complete manifest. A directory without one is an unfinished creation
 * or deletion.
 */

const SCHEMA_VERSION = 1;
const versionSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

export type ManifestResult<Manifest> =
  { status: 'valid'; manifest: Manifest } | { status: 'missing' } | { status: 'damaged'; cause: unknown };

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

async function deleteRevisions(fileSystem: FileSystem, directory: string, revisions: number[]): Promise<void> {
  for (const revision of revisions) await fileSystem.deletePath(getManifestPath(directory, revision));
}

export async function readManifest<Manifest>(
  fileSystem: FileSystem,
  directory: string,
  schema: z.ZodType<Manifest>,
): Promise<ManifestResult<Manifest>> {
  let result: ManifestResult<Manifest> = { status: 'missing' };
  for (const revision of (await listRevisions(fileSystem, directory)).reverse()) {
    try {
      const json: unknown = JSON.parse(await fileSystem.readText(getManifestPath(directory, revision)));
      versionSchema.parse(json);
      return { status: 'valid', manifest: schema.parse(json) };
    } catch (cause) {
      result = { status: 'damaged', cause };
      // A power loss can truncate the newest revision after its rename. Any other failure must not expose an older one.
      if (!(cause instanceof SyntaxError)) break;
    }
  }
  return result;
}

/** Calls for one `directory` must not overlap. */
export async function writeManifest(fileSystem: FileSystem, directory: string, manifest: object): Promise<void> {
  const revisions = await listRevisions(fileSystem, directory);
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...manifest });
  const path = getManifestPath(directory, Math.max(0, ...revisions) + 1);
  await createFileAtomically(fileSystem, path, (temporaryPath) => fileSystem.writeText(temporaryPath, text));
  await deleteRevisions(fileSystem, directory, revisions);
}

/** Deletes the manifest first, so that an interruption never leaves a manifest without its files. */
export async function deleteEntityDirectory(fileSystem: FileSystem, directory: string): Promise<void> {
  await deleteRevisions(fileSystem, directory, await listRevisions(fileSystem, directory));
  await fileSystem.deletePath(directory);
}
