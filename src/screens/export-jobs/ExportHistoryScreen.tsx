import { ScrollView } from 'react-native';

import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useProject } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { sumBy } from '@/src/utils/math';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { HistoryRow } from './HistoryRow';
import { getJobByteCount } from './jobText';
import { useJobActions } from './useJobActions';

export function ExportHistoryScreen() {
  const { library, exportRunner } = useApplication();
  const project = useProject();
  const isLoaded = useStore(library.exportJobs, (state) => state.isLoaded);
  const jobsById = useStore(exportRunner.history);
  const activeJobId = useStore(exportRunner, (state) => state?.jobId);
  const { deleteJobs } = useJobActions();
  const getProjectPath = useProjectPath();
  const jobs = [...jobsById.values()]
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
          {jobs.map((job) => (
            <HistoryRow key={job.id} job={job} isRunning={job.id === activeJobId} />
          ))}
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
