import { getKindByExtension, isSystemFile, readKindBySignature, type FileKind } from '@/src/formats/fileKind';
import type { ExternalFile, PickedDirectory, PickedFile } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { checkImportSize } from '@/src/storage/extractArchive';
import { listFilesRecursively } from '@/src/storage/files';
import { withResource, yieldIfDue } from '@/src/utils/tasks';

/** A directory, an extracted zip or a selection of files. The `name` of each file is its relative path. */
export interface ImportSource {
  name: string;
  files: readonly PickedFile[];
  /** Imported only if a program in `files` refers to them. */
  optionalFiles?: readonly PickedFile[];
}

/** An extension that names an importable kind decides; otherwise the first bytes do. */
export async function detectFileKind(fileSystem: FileSystem, file: PickedFile): Promise<FileKind> {
  const kind = getKindByExtension(file.name);
  if (kind !== 'other' && kind !== 'compressed-sound') return kind;
  return (await withResource(fileSystem.openReader(file.path), readKindBySignature)) ?? kind;
}

export async function listImportSource(fileSystem: FileSystem, directory: string, name: string): Promise<ImportSource> {
  const paths = await listFilesRecursively(fileSystem, directory);
  return { name, files: paths.map((path) => ({ name: path, path: `${directory}/${path}` })) };
}

/** Lists the files of `directory`, and throws as soon as they exceed the import limits. */
export async function listPickedDirectory(
  fileSystem: FileSystem,
  directory: PickedDirectory,
  signal?: AbortSignal,
): Promise<ExternalFile[]> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  const externalFiles: ExternalFile[] = [];
  let byteCount = 0;
  for await (const file of directory.listFiles()) {
    await yieldIfDue(signal);
    if (isSystemFile(file.relativePath)) continue;
    byteCount += file.byteCount;
    checkImportSize(directory.name, externalFiles.push(file), byteCount, freeByteCount);
  }
  return externalFiles;
}
