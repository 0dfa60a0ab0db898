import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { navigateBack, Screen, ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useProject } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { isZipped } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';

import { useStartExport } from '../export/useStartExport';
import { PlaybackNotice } from '../project/PlaybackNotice';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { appendVersion, describeJobFormat, getJobKind } from './jobText';
import { useJobActions } from './useJobActions';

/** One job in whichever state it is: running, finished, or ended without files. */
export function ExportJobScreen({ jobId }: { jobId: string }) {
  const { exportRunner } = useApplication();
  const project = useProject();
  const isRunning = useStore(exportRunner, (state) => state?.jobId === jobId);
  const job = useStore(exportRunner.history, (jobs) => jobs.get(jobId));
  const { shareJob, saveJob, deleteJobs } = useJobActions();
  const { isStarting, repeatExport } = useStartExport('replace');
  const [isSaving, setIsSaving] = useState(false);
  const getProjectPath = useProjectPath();
  const projectName = (job?.project ?? project).name;
  const closeScreen = () => navigateBack(getProjectPath('export'));

  if (isRunning) {
    return (
      <Screen>
        <ScreenHeader title="Exporting" subtitle={projectName} onBack={closeScreen} />
        <ExportProgress />
        <PlaybackNotice />
        <ScreenFooter>
          <Button label="Cancel" variant="secondary" onPress={exportRunner.cancelJob} style={layout.fill} />
        </ScreenFooter>
      </Screen>
    );
  }

  if (job?.state !== 'done') {
    const isCancelled = job?.state === 'cancelled';
    return (
      <Screen>
        <ScreenHeader title="Export" subtitle={projectName} onBack={closeScreen} />
        <EmptyState
          icon={isCancelled ? 'close' : 'error'}
          title={isCancelled ? 'Export cancelled' : job ? 'Export failed' : 'No export here'}
          message={job?.error ?? 'No files were kept.'}
        >
          {job && <Button label="Retry" icon="retry" isBusy={isStarting} onPress={() => repeatExport(job)} />}
          <Button label="Close" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      </Screen>
    );
  }

  const saveFiles = () => {
    setIsSaving(true);
    void saveJob(job).finally(() => setIsSaving(false));
  };
  return (
    <Screen>
      <ScreenHeader
        title={appendVersion(`${getJobKind(job)} ready`, job)}
        subtitle={describeJobFormat(job)}
        onBack={closeScreen}
        right={<IconButton icon="check" label="Done" variant="accent" onPress={closeScreen} />}
      />
      <ExportResult job={job} onDelete={async () => (await deleteJobs([job])) && closeScreen()} />
      <PlaybackNotice />
      <ScreenFooter>
        <Button label="Save to Files" variant="secondary" isBusy={isSaving} onPress={saveFiles} style={layout.fill} />
        <Button
          label={isZipped(job) ? 'Share ZIP' : 'Share'}
          icon="share"
          onPress={() => shareJob(job)}
          style={layout.fill}
        />
      </ScreenFooter>
    </Screen>
  );
}
