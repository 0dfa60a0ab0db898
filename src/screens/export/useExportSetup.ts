import { useCallback, useMemo } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { restoreSetup } from '@/src/export/delivery/exportSetup';
import { planExport, resolveExportOptions } from '@/src/export/planExport';
import { useApplication, useSamples } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { ExportPreferences, ExportRange } from '@/src/model/exportJob';

export type ExportSetup = ReturnType<typeof useExportSetup>;

/** Fits the remembered preferences and range to the open song, and plans the export that they describe. */
export function useExportSetup() {
  const { library, settings } = useApplication();
  const editor = useEditor();
  const song = useStore(editor.song);
  const samples = useSamples();
  const storedPreferences = useStore(settings, (state) => state.exportPreferences);
  const storedRange = useStore(settings, (state) => state.exportRange);
  // Deleting an export frees space, which can clear a planning error.
  const jobs = useStore(library.exportJobs, (state) => state.items);

  const { preferences, range } = useMemo(
    () => restoreSetup(song.project, storedPreferences, storedRange),
    [song.project, storedPreferences, storedRange],
  );
  const options = useMemo(
    () => resolveExportOptions(song, samples, { ...preferences, ...range }),
    [song, samples, preferences, range],
  );
  const planInputs = useMemo(() => ({ song, options, jobs }), [song, options, jobs]);
  const planning = useAsyncValue(
    useCallback((signal) => planExport(library, planInputs.song, planInputs.options, signal), [library, planInputs]),
  );

  function saveSetup(changes: Partial<ExportPreferences>, newRange: ExportRange): void {
    void runAction('Couldn’t save this setting', () =>
      settings.updateSettings({
        exportPreferences: { ...preferences, ...changes },
        exportRange: { ...newRange, projectId: song.project.id },
      }),
    );
  }

  /** A loop with no range chosen takes the section that is looping. */
  function updatePreferences(changes: Partial<ExportPreferences>, newRange = range): void {
    const { loopSectionId } = editor.transport.getState();
    const hasChosenRange = Object.values(newRange).some(Boolean);
    const takesLoopingSection = changes.tailMode === 'wrap' && !hasChosenRange && loopSectionId !== null;
    saveSetup(changes, takesLoopingSection ? { sectionId: loopSectionId } : newRange);
  }

  return {
    song,
    options,
    plan: planning.value,
    planningError: planning.error,
    updatePreferences,
    setRange: (newRange: ExportRange) => saveSetup({}, newRange),
  };
}
