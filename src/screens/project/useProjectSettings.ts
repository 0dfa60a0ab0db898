import type { ProjectEditor } from '@/src/editor/projectEditor';
import { updateProject } from '@/src/edits/songEdits';
import { useStore } from '@/src/hooks/useStore';
import type { Project } from '@/src/model/project';

/** Returns the project of `editor` and an undoable setter. It needs no `EditorContext`, so dialogs can use it. */
export function useProjectSettings({ song }: ProjectEditor) {
  const changeProject = (changes: Partial<Project>, mergeKey?: string) =>
    song.applyEdit((current) => updateProject(current, changes), mergeKey);
  return [useStore(song, (state) => state.project), changeProject] as const;
}
