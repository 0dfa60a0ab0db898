import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Pill } from '@/src/components/Pill';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { ExportJob } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';
import { formatByteCount, formatTimestamp } from '@/src/utils/text';

import { useStartExport } from '../export/useStartExport';
import { appendVersion, describeJobRange, formatLoudness, getJobByteCount, getJobKind } from './jobText';
import { useJobActions } from './useJobActions';

const STATE_LABELS = { queued: 'Exporting…', rendering: 'Exporting…', failed: 'Failed', cancelled: 'Cancelled' };

function getJobIcon(job: ExportJob) {
  if (job.state === 'failed') return 'error';
  if (job.mode === 'stems') return 'layers';
  return job.tailMode === 'wrap' ? 'loop' : job.splitBySection ? 'sections' : 'note';
}

function describeJob(job: ExportJob): string {
  const wholeMix = job.files.find((file) => file.stemLabel === null && !file.section);
  const loudness = wholeMix?.levels?.loudness ?? job.master?.loudness ?? job.loudnessTarget;
  return [
    describeJobRange(job),
    loudness !== null && formatLoudness(loudness),
    job.state === 'done' ? formatByteCount(getJobByteCount(job)) : STATE_LABELS[job.state],
  ]
    .filter(Boolean)
    .join(' · ');
}

export function HistoryRow({ job, isRunning }: { job: ExportJob; isRunning: boolean }) {
  const { shareJob, deleteJobs } = useJobActions();
  const { isStarting, repeatExport } = useStartExport('push');
  const getProjectPath = useProjectPath();
  const title = appendVersion(`${getJobKind(job)} · ${job.format.toUpperCase()}`, job);
  const repeatLabel = job.state === 'done' ? 'Export again' : 'Retry';
  return (
    <>
      <ListRow
        icon={getJobIcon(job)}
        title={title}
        titleColor={job.state === 'failed' ? 'destructive' : undefined}
        subtitle={`${describeJob(job)}\n${formatTimestamp(job.createdAt)}`}
        hasChevron
        onPress={() => router.push(getProjectPath(`exports/${job.id}`))}
      />
      {!isRunning && (
        <View style={[layout.row, styles.actions]}>
          <Pill
            icon="retry"
            label={repeatLabel}
            aria-label={`${repeatLabel}: ${title}`}
            disabled={isStarting}
            onPress={() => repeatExport(job)}
            style={layout.shrink}
          />
          {job.state === 'done' && (
            <Pill icon="share" label="Share" isDebounced aria-label={`Share ${title}`} onPress={() => shareJob(job)} />
          )}
          <View style={layout.fill} />
          <IconButton
            icon="delete"
            label={`Delete ${title}`}
            variant="plain"
            color="secondaryText"
            onPress={() => deleteJobs([job])}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingLeft: 16, marginTop: -4, marginBottom: 4 } });
