import type { ExportPreferences, ExportRange, ProjectExportRange } from '@/src/model/exportJob';
import type { Project } from '@/src/model/project';

import { listSections } from './exportRanges';

/** Returns `storedRange` within the song, or null if it belongs to another project or its sections are gone. */
function fitRange(project: Project, { projectId, ...range }: ProjectExportRange): ExportRange | null {
  const { sectionId, splitBySection, fromBar, toBar } = range;
  const sections = listSections(project).filter(({ id }) => sectionId === undefined || id === sectionId);
  if (projectId !== project.id || (sections.length === 0 && (splitBySection || sectionId !== undefined))) return null;
  const fitBar = (bar: number | undefined) => bar && Math.min(bar, project.lengthBars);
  return { ...range, fromBar: fitBar(fromBar), toBar: fitBar(toBar) };
}

/** Applies the remembered choices to `project`. A loop is remembered only together with the range that it loops. */
export function restoreSetup(
  project: Project,
  preferences: ExportPreferences,
  storedRange: ProjectExportRange | null,
): { preferences: ExportPreferences; range: ExportRange } {
  const range = storedRange && fitRange(project, storedRange);
  if (range) return { preferences, range };
  const { tailMode } = preferences;
  return { preferences: { ...preferences, tailMode: tailMode === 'wrap' ? 'auto' : tailMode }, range: {} };
}
