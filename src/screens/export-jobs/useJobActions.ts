import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import { prepareChangedFiles, prepareSharedFile, saveExportFiles } from '@/src/export/deliverExport';
import { useApplication } from '@/src/hooks/useApplication';
import type { ExportJob } from '@/src/model/exportJob';
import { sumBy } from '@/src/utils/math';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { getJobByteCount } from './jobText';

export function useJobActions() {
  const { services, exportRunner } = useApplication();
  const shareFile = (prepareFile: typeof prepareSharedFile, job: ExportJob) =>
    runAction('Couldn’t share', async () =>
      services.fileSharing.shareFile(await runTask('Making the ZIP', (task) => prepareFile(services, job, task))),
    );

  return {
    shareJob: (job: ExportJob) => shareFile(prepareSharedFile, job),
    shareChangedFiles: (job: ExportJob) => shareFile(prepareChangedFiles, job),

    saveJob: (job: ExportJob) =>
      runAction('Couldn’t save the files', async () => {
        const fileCount = await saveExportFiles(services, job);
        if (fileCount > 0) showToast(`Saved ${formatCount(fileCount, 'file')}`);
      }),

    /** Resolves with whether the jobs were deleted. */
    deleteJobs: (jobs: readonly ExportJob[]) =>
      runAction('Couldn’t delete', async () => {
        const byteCount = sumBy(jobs, getJobByteCount);
        const confirmation = {
          title: jobs.length === 1 ? 'Delete this export?' : `Delete ${jobs.length} exports?`,
          message: `This frees ${formatByteCount(byteCount)}. Your project and any copies you’ve shared aren’t affected.`,
          confirmLabel: 'Delete',
          isDestructive: true,
        };
        if (byteCount > 0 && !(await requestConfirmation(confirmation))) return false;
        for (const job of jobs) await exportRunner.history.deleteJob(job.id);
        return true;
      }),
  };
}
