import type { ByteSource } from '@/src/formats/bytes';
import type { FileSystem } from '@/src/platform/fileSystem';
import { withResource, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { TEMPORARY_DIRECTORY } from './paths';

const COPY_CHUNK_BYTES = 2 ** 20;

export function readFileBytes(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  return withResource(fileSystem.openReader(path), (reader) => reader.readBytes(0, reader.byteCount));
}

/** Resolves with null if `reading`, which opens `path`, fails because that file does not exist. */
export function catchMissingFile<Result>(
  fileSystem: FileSystem,
  path: string,
  reading: Promise<Result>,
): Promise<Result | null> {
  return reading.catch(async (error: unknown) => {
    if (await fileSystem.hasFile(path)) throw error;
    return null;
  });
}

/** Returns 0 for a file that does not exist. */
export async function getFileByteCount(fileSystem: FileSystem, path: string): Promise<number> {
  const reading = withResource(fileSystem.openReader(path), async (reader) => reader.byteCount);
  return (await catchMissingFile(fileSystem, path, reading)) ?? 0;
}

export function writeFileBytes(fileSystem: FileSystem, path: string, bytes: Uint8Array): Promise<void> {
  return withResource(fileSystem.openWriter(path), (writer) => writer.writeBytes(bytes, 0));
}

/** Streams `source` to the file at `path`. */
export function writeByteSource(
  fileSystem: FileSystem,
  path: string,
  source: ByteSource,
  task: TaskOptions = {},
): Promise<void> {
  return withResource(fileSystem.openWriter(path), async (writer) => {
    for (let offset = 0; offset < source.byteCount; offset += COPY_CHUNK_BYTES) {
      await yieldIfDue(task.signal);
      await writer.writeBytes(await source.readBytes(offset, COPY_CHUNK_BYTES), offset);
      task.onProgress?.(Math.min(1, (offset + COPY_CHUNK_BYTES) / source.byteCount));
    }
  });
}

export function copyFile(
  fileSystem: FileSystem,
  sourcePath: string,
  targetPath: string,
  task: TaskOptions,
): Promise<void> {
  return withResource(fileSystem.openReader(sourcePath), (reader) =>
    writeByteSource(fileSystem, targetPath, reader, task),
  );
}

/** Runs `operation`, which writes to `path`, and deletes `path` if it fails. */
export async function withCleanupOnFailure(
  fileSystem: FileSystem,
  path: string,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}

/** Passes `operation` an unused path, for a file or a directory, and deletes that path afterwards. */
export async function withTemporaryPath<Result>(
  fileSystem: FileSystem,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    return await operation(path);
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Creates the file at `path` so that it is either absent or complete. `path` must not exist. */
export function createFileAtomically(
  fileSystem: FileSystem,
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  return withTemporaryPath(fileSystem, async (temporaryPath) => {
    await writeContent(temporaryPath);
    await fileSystem.moveFile(temporaryPath, path);
  });
}

/**
 * Returns an empty directory for a file that is made for the share sheet. The receiving app may read the file after
 * the sheet has closed, so the directory is kept until the next call or the next launch.
 */
export async function resetShareDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/share`;
  await fileSystem.deletePath(directory);
  return directory;
}

/** Returns the paths, relative to `directory`, of all files below it. */
export async function listFilesRecursively(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const paths: string[] = [];
  await yieldIfDue();
  for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
    if (!isDirectory) paths.push(name);
    else
      for (const path of await listFilesRecursively(fileSystem, `${directory}/${name}`)) paths.push(`${name}/${path}`);
  }
  return paths.sort();
}
