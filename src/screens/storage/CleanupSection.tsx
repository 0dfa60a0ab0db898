import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { clearCaches, deleteExports } from '@/src/library/storage/freeStorage';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { describeSamples } from './describeSamples';
import type { StorageReport } from './useStorageReport';

function describeUnusedSamples(samples: StorageReport['unusedSamples']): string {
  if (!samples) return 'Can’t be checked now';
  return samples.length > 0 ? describeSamples(samples) : 'None';
}

/** One confirmed action each for caches, past exports and unused sounds. */
export function CleanupSection({ report, onChange }: { report: StorageReport; onChange(): void }) {
  const { library, exportRunner } = useApplication();
  const { byteCounts, cacheFiles, pastExportIds, unusedSamples } = report;
  const exportCount = formatCount(pastExportIds.length, 'export');

  async function confirmCacheClearing() {
    const isConfirmed = await requestConfirmation({
      title: `Clear ${formatByteCount(byteCounts.caches)} of caches?`,
      message: 'Your music doesn’t change. A project may take a moment longer the next time you open or export it.',
      confirmLabel: 'Clear',
    });
    if (!isConfirmed) return;
    const byteCount = await runTask('Clearing caches', (task) => clearCaches(library, cacheFiles, task)).finally(
      onChange,
    );
    showToast(`Freed ${formatByteCount(byteCount)}`);
  }

  async function confirmExportDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${exportCount}?`,
      message:
        'The past exports of every project are deleted. Your projects stay, and so do the files that you saved or shared.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask('Deleting exports', (task) => deleteExports(exportRunner, pastExportIds, task)).finally(onChange);
    showToast(`Deleted ${exportCount}`);
  }

  return (
    <ListSection
      title="Free up space"
      footer="Caches are converted and tempo-fitted copies of your sounds, which Chopwax makes again when it needs them. Unused sounds are in no project or kit."
    >
      <ListRow
        icon="layers"
        title="Caches"
        subtitle={cacheFiles.length > 0 ? formatByteCount(byteCounts.caches) : 'None'}
      >
        <Pill
          label="Clear"
          aria-label="Clear caches"
          isDebounced
          disabled={cacheFiles.length === 0}
          onPress={() => runAction('Couldn’t clear the caches', confirmCacheClearing)}
          style={styles.action}
        />
      </ListRow>
      <ListRow
        icon="history"
        title="Past exports"
        subtitle={pastExportIds.length > 0 ? `${exportCount} · ${formatByteCount(byteCounts.exports)}` : 'None'}
      >
        <Pill
          label="Delete"
          aria-label="Delete past exports"
          isDebounced
          disabled={pastExportIds.length === 0}
          onPress={() => runAction('Couldn’t delete the exports', confirmExportDeletion)}
          style={styles.action}
        />
      </ListRow>
      <ListRow icon="waveform" title="Unused sounds" subtitle={describeUnusedSamples(unusedSamples)}>
        <Pill
          label="Review"
          aria-label="Review unused sounds"
          disabled={unusedSamples?.length === 0}
          onPress={() => router.navigate('/storage/unused')}
          style={styles.action}
        />
      </ListRow>
    </ListSection>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 72 } });
