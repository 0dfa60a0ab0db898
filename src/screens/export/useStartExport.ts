import { router } from 'expo-router';
import { useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { confirmLowStorage } from '@/src/components/dialogs/confirmLowStorage';
import { planExport } from '@/src/export/planExport';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { ExportRequest } from '@/src/model/exportJob';

/** Returns the function that checks a request against the current song, starts its job and shows the job's screen. */
export function useStartExport(navigation: 'push' | 'replace') {
  const { library, exportRunner, services } = useApplication();
  const { song, layerRenderer } = useEditor();
  const getProjectPath = useProjectPath();
  const [isStarting, setIsStarting] = useState(false);

  async function planAndRun(request: ExportRequest) {
    const plan = await planExport(library, song.getState(), request);
    if (plan.isStorageLow && !(await confirmLowStorage(plan.freeByteCount, 'Export anyway'))) return false;
    const releaseWakeLock = services.device.acquireWakeLock();
    void runAction('Couldn’t export', () => exportRunner.runJob(plan, layerRenderer)).finally(releaseWakeLock);
    router[navigation](getProjectPath(`exports/${exportRunner.getState()?.jobId}`));
    return true;
  }

  /** Resolves with whether the job was started. */
  async function startExport(request: ExportRequest): Promise<boolean> {
    setIsStarting(true);
    const hasStarted = await runAction('Couldn’t export', () => planAndRun(request));
    setIsStarting(false);
    return hasStarted === true;
  }

  return { isStarting, startExport };
}
