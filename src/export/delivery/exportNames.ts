import type { ExportedFile } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';
import { sanitizeFileName } from '@/src/utils/fileNames';

/**
 * Shared by the names of the project, the range and the stem. With the other parts, a file name stays under the
 * 255-byte limit of FAT, APFS and ext4.
 */
const MAX_NAME_BYTES = 224;

/** What the file names of a range say after the tempo. */
export interface RangeLabel {
  /** Null for the whole song. */
  name: string | null;
  isLoop: boolean;
}

const WHOLE_SONG_LABEL: RangeLabel = { name: null, isLoop: false };

function formatNamePart(text: string, label: RangeLabel): string {
  return sanitizeFileName(text, Math.floor(MAX_NAME_BYTES / (label.name === null ? 2 : 3)));
}

/** Returns `<project>_<bpm>bpm[_<range>][_Loop]`, the start of every exported file name. */
export function getExportBaseName({ name, bpm }: Project, label = WHOLE_SONG_LABEL): string {
  return [
    formatNamePart(name, label),
    `${Number(bpm.toFixed(3))}bpm`,
    label.name !== null && formatNamePart(label.name, label),
    label.isLoop && 'Loop',
  ]
    .filter(Boolean)
    .join('_');
}

/** Returns the file name of a mix or stem without its extension. */
export function getOutputName(
  project: Project,
  label: RangeLabel,
  { stemLabel, name }: Pick<ExportedFile, 'stemLabel' | 'name'>,
): string {
  const suffix = stemLabel === null ? 'Mix' : `${stemLabel}_${formatNamePart(name, label)}`;
  return `${getExportBaseName(project, label)}_${suffix}`;
}
