import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useStore } from '@/src/hooks/useStore';
import type { Project } from '@/src/model/project';

/** As `useProject`, for a dialog, which renders outside `EditorContext`. */
export function useProjectSettings({ song }: ProjectEditor): Project {
  return useStore(song, (state) => state.project);
}
