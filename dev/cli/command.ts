import type { Library } from '@/src/storage/library';

export interface Command {
  /** Argument names for the usage text; those in square brackets are optional. */
  parameters: string[];
  /** Writes its results to the storage-relative `stagingDirectory`, which is copied to the output only on success. */
  runCommand(library: Library, stagingDirectory: string, commandArguments: string[]): Promise<void>;
  /** Absent for a command that writes no file. */
  getOutputDirectory?(commandArguments: string[]): string;
}
