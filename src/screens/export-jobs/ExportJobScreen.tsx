import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { navigateBack, Screen, ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useProject } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';

import { useStartExport } from '../export/useStartExport';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { describeJobFormat, getJobKind } from './jobText';
import { useJobActions } from './useJobActions';

/** One job in whichever state it is: running, finished, or ended without files. */
export function ExportJobScreen({ jobId }: { jobId: string }) {
  const { library, exportRunner } = useApplication();
  const project = useProject();
  const isRunning = useStore(exportRunner, (state) => state?.jobId === jobId);
  const job = useStore(library.exportJobs, (state) => state.items.get(jobId));
  const { shareJob, saveJob, deleteJobs } = useJobActions();
  const { isStarting, startExport } = useStartExport('replace');
  const [isSaving, setIsSaving] = useState(false);
  const getProjectPath = useProjectPath();
  const closeScreen = () => navigateBack(getProjectPath('export'));

  if (isRunning) {
    return (
      <Screen>
        <ScreenHeader title="Exporting" subtitle={job?.project.name ?? project.name} onBack={closeScreen} />
        <ExportProgress />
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
        <ScreenHeader title="Export" subtitle={project.name} onBack={closeScreen} />
        <EmptyState
          icon={isCancelled ? 'close' : 'error'}
          title={isCancelled ? 'Export cancelled' : job ? 'Export failed' : 'No export here'}
          message={job?.error ?? 'No files were kept.'}
        >
          {job && (
            <Button
              label="Retry"
              icon="retry"
              isBusy={isStarting}
              onPress={async () => (await startExport(job)) && deleteJobs([job])}
            />
          )}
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
        title={`${getJobKind(job)} ready`}
        subtitle={describeJobFormat(job)}
        left={
          <IconButton
            icon="delete"
            label="Delete export"
            onPress={async () => (await deleteJobs([job])) && closeScreen()}
          />
        }
        right={<IconButton icon="check" label="Done" variant="accent" onPress={closeScreen} />}
      />
      <ExportResult job={job} />
      <ScreenFooter>
        <Button label="Save to Files" variant="secondary" isBusy={isSaving} onPress={saveFiles} style={layout.fill} />
        <Button
          label={job.mode === 'stems' ? 'Share ZIP' : 'Share'}
          icon="share"
          onPress={() => shareJob(job)}
          style={layout.fill}
        />
      </ScreenFooter>
    </Screen>
  );
}
