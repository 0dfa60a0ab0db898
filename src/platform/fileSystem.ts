import type { ByteSource } from '@/src/formats/bytes';

export interface FileReader extends ByteSource {
  close(): Promise<void>;
}

export interface FileWriter {
  /** `bytes` must stay unchanged until the promise settles. An `offset` past the end fills the gap with zeros. */
  writeBytes(bytes: Uint8Array, offset: number): Promise<void>;
  close(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** The app's private storage. Paths are relative to its root and use `/`. Writes create missing parent directories. */
export interface FileSystem {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** Creates the file, or truncates an existing one. */
  openWriter(path: string): Promise<FileWriter>;
  /** Returns no entries for a directory that does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  hasFile(path: string): Promise<boolean>;
  /** An atomic rename. `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Copies off the JS thread, sharing storage where the volume can. `targetPath` must not exist. It is not atomic. */
  cloneFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
