import { sanitizeFileName, splitExtension } from '@/src/utils/fileNames';
import type { TaskOptions } from '@/src/utils/tasks';

export interface PickedFile {
  /** The file's name where the user picked it. */
  name: string;
  /** Storage-relative path of the app's copy. */
  path: string;
}

export interface PickOptions {
  /** Storage-relative directory that receives the copies. */
  targetDirectory: string;
  allowsMultiple: boolean;
}

/** Returns the path for the copy of picked file number `index`. Only the extension of `name` is kept. */
export function getPickedFilePath(targetDirectory: string, index: number, name: string): string {
  return `${targetDirectory}/${sanitizeFileName(`${index}.${splitExtension(name).extension}`)}`;
}

export interface FilePicker {
  /** Returns no files if the user cancels. Any type can be picked, since importers identify files by content. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
}

export interface FileSharing {
  shareFile(path: string): Promise<void>;
  /** Copies `paths` into a new directory named `directoryName` in a location that the user picks. False if cancelled. */
  saveFiles(paths: readonly string[], directoryName: string): Promise<boolean>;
}

export interface Archiver {
  /** Stores the contents of `sourceDirectory` uncompressed. A failure may leave a partial file at `zipPath`. */
  createZip(sourceDirectory: string, zipPath: string, task?: TaskOptions): Promise<void>;
}
