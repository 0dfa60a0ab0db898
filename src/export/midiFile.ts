import { writeMidi } from '@/src/formats/midi/writeMidi';
import type { BarRange, Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import type { FileSystem } from '@/src/platform/fileSystem';
import { writeFileBytes } from '@/src/storage/files';
import type { TaskOptions } from '@/src/utils/tasks';

import { getExportBaseName } from './exportOutputs';

export function getMidiFileName(project: Project): string {
  return `${getExportBaseName(project)}.mid`;
}

/** Writes `bars` of `song`, by default all, into the temporary `outputDirectory`. Returns the file's path. */
export async function exportMidiFile(
  fileSystem: FileSystem,
  song: Song,
  outputDirectory: string,
  task: TaskOptions,
  bars?: BarRange,
): Promise<string> {
  const path = `${outputDirectory}/${getMidiFileName(song.project)}`;
  await writeFileBytes(fileSystem, path, await writeMidi(song, task, bars));
  return path;
}
