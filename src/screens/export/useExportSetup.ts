import { useCallback, useMemo } from 'react';

import { getLoopBars } from '@/src/audio/transport';
import { useSetting } from '@/src/components/useSetting';
import { planExport, resolveExportOptions } from '@/src/export/planExport';
import { useApplication, useSamples } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { ExportPreferences } from '@/src/model/exportJob';
import { MAX_BAR_COUNT } from '@/src/model/limits';
import type { BarRange } from '@/src/model/project';
import { patchState } from '@/src/utils/store';

export type ExportSetup = ReturnType<typeof useExportSetup>;

/** Combines the remembered preferences with the project's range, and plans the export that they describe. */
export function useExportSetup() {
  const { library } = useApplication();
  const editor = useEditor();
  const song = useStore(editor.song);
  const samples = useSamples();
  const [preferences, setPreferences] = useSetting('exportPreferences');
  const chosenRange = useStore(editor.selection, (state) => state.exportRange);
  const loopSectionId = useStore(editor.transport, (state) => state.loopSectionId);
  // Deleting an export frees space, which can clear a planning error.
  const jobs = useStore(library.exportJobs, (state) => state.items);

  const options = useMemo(() => {
    const { project } = song;
    const range = chosenRange ?? getLoopBars(project, preferences.tailMode === 'wrap' ? loopSectionId : null);
    const toBar = Math.min(range.toBar, project.lengthBars);
    return resolveExportOptions(song, samples, { ...preferences, fromBar: Math.min(range.fromBar, toBar), toBar });
  }, [song, samples, preferences, chosenRange, loopSectionId]);

  const planInputs = useMemo(() => ({ song, options, jobs }), [song, options, jobs]);
  const planning = useAsyncValue(
    useCallback((signal) => planExport(library, planInputs.song, planInputs.options, signal), [library, planInputs]),
  );

  /** A range over the whole song stays the whole song when that gets longer. */
  function setRange(range: BarRange | null) {
    const isWholeSong = range?.fromBar === 1 && range.toBar === song.project.lengthBars;
    patchState(editor.selection, { exportRange: isWholeSong ? { fromBar: 1, toBar: MAX_BAR_COUNT } : range });
  }

  return {
    song,
    options,
    plan: planning.value,
    planningError: planning.error,
    updatePreferences: (changes: Partial<ExportPreferences>) => setPreferences({ ...preferences, ...changes }),
    setRange,
  };
}
