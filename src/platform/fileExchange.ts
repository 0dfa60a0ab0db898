import { sanitizeFileName, splitExtension } from '@/src/utils/fileNames';
import type { TaskOptions } from '@/src/utils/tasks';

export interface PickedFile {
  /** The file's name where the user picked it. */
  name: string;
  /** Storage-relative path of the app's copy. */
  path: string;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

/** Returns the path for the copy of picked file number `index`. Only the extension of `name` is kept. */
export function getPickedFilePath(targetDirectory: string, index: number, name: string): string {
  return `${targetDirectory}/${sanitizeFileName(`${index}.${splitExtension(name).extension}`)}`;
}

/** A file outside the app's storage. */
export interface ExternalFile {
  /** The name of a picked file, or the path within a picked directory, with `/` as the separator. */
  relativePath: string;
  byteCount: number;
  /** `targetPath` is storage-relative. */
  copyTo(targetPath: string, task: TaskOptions): Promise<void>;
}

export interface PickedDirectory {
  name: string;
  /** Lists all files below the directory, lazily, so that a caller can stop at a limit. */
  listFiles(): Iterable<ExternalFile> | AsyncIterable<ExternalFile>;
}

export interface FilePicker {
  /** Returns null if the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Returns no files if the user cancels. Any type can be picked, since importers identify files by content. */
  pickFiles(options: PickOptions): Promise<ExternalFile[]>;
}

export interface FileSharing {
  shareFile(path: string): Promise<void>;
  /**
   * Copies `paths` into a new directory named `directoryName` in a location that the user picks, with the subdirectories
   * below their common directory. False if cancelled.
   */
  saveFiles(paths: readonly string[], directoryName: string): Promise<boolean>;
}

export interface ZipEntry {
  /** As stored in the zip, so it may be absolute or contain `..`. */
  path: string;
  /** The unpacked size that the zip declares. */
  byteCount: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Thrown by an `Archiver` for a file that is not a zip, or whose data is truncated, corrupt or of an unknown method. */
export class CorruptZipError extends Error {
  override readonly name = 'CorruptZipError';
}

export interface Archiver {
  /** Reads the central directory only. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /**
   * Stops at an entry that exceeds its declared size; `withExtractedArchive` applies the other limits. A failure may
   * leave files in `targetDirectory`.
   */
  extractZip(zipPath: string, targetDirectory: string, task?: TaskOptions): Promise<void>;
  /** Stores the contents of `sourceDirectory` uncompressed. A failure may leave a partial file at `zipPath`. */
  createZip(sourceDirectory: string, zipPath: string, task?: TaskOptions): Promise<void>;
}
