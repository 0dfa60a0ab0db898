import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useProject } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import type { ExportJob } from '@/src/model/exportJob';
import { formatBars } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { sumBy } from '@/src/utils/math';
import { formatByteCount, formatCount, formatTimestamp } from '@/src/utils/text';

import { getJobByteCount, getJobKind } from './jobText';
import { useJobActions } from './useJobActions';

const STATE_LABELS = { queued: 'Exporting…', rendering: 'Exporting…', failed: 'Failed', cancelled: 'Cancelled' };

function getJobIcon(job: ExportJob) {
  if (job.state === 'failed') return 'error';
  return job.mode === 'stems' ? 'layers' : job.tailMode === 'wrap' ? 'loop' : 'note';
}

export function ExportHistoryScreen() {
  const { library, exportRunner } = useApplication();
  const project = useProject();
  const { items, isLoaded } = useStore(library.exportJobs);
  const activeJobId = useStore(exportRunner, (state) => state?.jobId);
  const { shareJob, deleteJobs } = useJobActions();
  const getProjectPath = useProjectPath();
  const jobs = [...items.values()]
    .filter((job) => job.projectId === project.id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const deletableJobs = jobs.filter((job) => job.id !== activeJobId);

  function renderContent() {
    if (!isLoaded) return <LoadingState label="Loading exports" />;
    if (jobs.length === 0)
      return (
        <EmptyState
          icon="history"
          title="No exports yet"
          message="Mixes, stems and loops that you export from this project are kept here, ready to share again."
        />
      );
    return (
      <ScrollView contentContainerStyle={layout.column}>
        <ListSection
          title={`${formatCount(jobs.length, 'export')} · ${formatByteCount(sumBy(jobs, getJobByteCount))} on this device`}
        >
          {jobs.map((job) => {
            const title = `${getJobKind(job)} · ${job.format.toUpperCase()}`;
            const status = job.state === 'done' ? formatByteCount(getJobByteCount(job)) : STATE_LABELS[job.state];
            return (
              <ListRow
                key={job.id}
                icon={getJobIcon(job)}
                title={title}
                titleColor={job.state === 'failed' ? 'destructive' : undefined}
                subtitle={`${formatBars(job)} · ${status}\n${formatTimestamp(job.createdAt)}`}
                onPress={() => router.push(getProjectPath(`exports/${job.id}`))}
              >
                {job.state === 'done' && (
                  <IconButton icon="share" label={`Share ${title}`} variant="plain" onPress={() => shareJob(job)} />
                )}
                {job.id !== activeJobId && (
                  <IconButton
                    icon="delete"
                    label={`Delete ${title}`}
                    variant="plain"
                    color="secondaryText"
                    onPress={() => deleteJobs([job])}
                  />
                )}
              </ListRow>
            );
          })}
        </ListSection>
        {deletableJobs.length > 1 && (
          <ListSection>
            <ListRow
              icon="delete"
              title="Delete all exports"
              titleColor="destructive"
              onPress={() => deleteJobs(deletableJobs)}
            />
          </ListSection>
        )}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Past exports"
        subtitle={project.name}
        onBack={() => navigateBack(getProjectPath('export'))}
      />
      {renderContent()}
    </Screen>
  );
}
