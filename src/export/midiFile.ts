import { writeMidi } from '@/src/formats/midi/writeMidi';
import { getRelativePath, hasMidi } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import type { FileSystem } from '@/src/platform/fileSystem';
import { writeFileBytes } from '@/src/storage/files';
import { createNameDeduplicator } from '@/src/utils/fileNames';
import type { TaskOptions } from '@/src/utils/tasks';

import { getExportBaseName } from './delivery/exportNames';
import type { ExportPlan } from './planExport';

export function getMidiFileName(project: Project): string {
  return `${getExportBaseName(project)}.mid`;
}

/** Writes `song` into the temporary `outputDirectory`. Returns the file's path. */
export async function exportMidiFile(
  fileSystem: FileSystem,
  song: Song,
  outputDirectory: string,
  task: TaskOptions,
): Promise<string> {
  const path = `${outputDirectory}/${getMidiFileName(song.project)}`;
  await writeFileBytes(fileSystem, path, await writeMidi(song, task));
  return path;
}

/** Returns the MIDI files that go with the stems of `plan`: one per range, if its options ask for them. */
export function listMidiFiles({ song, options, ranges }: ExportPlan) {
  if (!hasMidi(options)) return [];
  const deduplicateName = createNameDeduplicator();
  return ranges.map(({ label, section, options: bars }) => ({
    bars,
    section,
    fileName: `${deduplicateName(getExportBaseName(song.project, label))}.mid`,
  }));
}

export async function writeMidiFiles(
  fileSystem: FileSystem,
  plan: ExportPlan,
  outputDirectory: string,
  signal?: AbortSignal,
): Promise<void> {
  for (const file of listMidiFiles(plan)) {
    const bytes = await writeMidi(plan.song, { signal }, file.bars);
    await writeFileBytes(fileSystem, `${outputDirectory}/${getRelativePath(file)}`, bytes);
  }
}
