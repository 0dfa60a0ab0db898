import { router } from 'expo-router';
import { useState } from 'react';

import { confirmLowStorage } from '@/src/components/dialogs/confirmLowStorage';
import { runAction } from '@/src/components/dialogs/dialogs';
import { planRepeat } from '@/src/export/delivery/repeatExport';
import { planExport, type ExportPlan } from '@/src/export/planExport';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { ExportJob, ExportRequest } from '@/src/model/exportJob';
import type { Song } from '@/src/model/song';

import { confirmSolo } from './soloWarning';

/** Returns the functions that plan a job, start it and show its screen. */
export function useStartExport(navigation: 'push' | 'replace') {
  const { library, exportRunner, services } = useApplication();
  const { song, layerRenderer } = useEditor();
  const getProjectPath = useProjectPath();
  const [isStarting, setIsStarting] = useState(false);

  /** A job of another project can be on screen, because a running export is shown from every project. */
  async function loadCurrentSong(projectId: string): Promise<Song> {
    return projectId === song.getState().project.id ? song.getState() : library.projects.loadSong(projectId);
  }

  async function planJobRepeat(job: ExportJob): Promise<ExportPlan | null> {
    const snapshot = await confirmSolo(await loadCurrentSong(job.projectId));
    return snapshot && planRepeat(library, snapshot, job);
  }

  /** A null plan starts nothing. */
  async function startJob(createPlan: () => Promise<ExportPlan | null>, replacedJobId?: string): Promise<void> {
    setIsStarting(true);
    await runAction('Couldn’t export', async () => {
      const plan = await createPlan();
      if (!plan) return;
      if (plan.isStorageLow && !(await confirmLowStorage(plan.freeByteCount, 'Export anyway'))) return;
      void exportRunner.runJob(plan, layerRenderer, replacedJobId).finally(services.device.acquireWakeLock());
      router[navigation](getProjectPath(`exports/${exportRunner.getState()?.jobId}`));
    });
    setIsStarting(false);
  }

  return {
    isStarting,
    startExport: (request: ExportRequest) => startJob(() => planExport(library, song.getState(), request)),
    /** Exports a finished job again, or replaces any other with a retry. */
    repeatExport: (job: ExportJob) => startJob(() => planJobRepeat(job), job.state === 'done' ? undefined : job.id),
  };
}
