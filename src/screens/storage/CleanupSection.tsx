import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import type { IconName } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { clearCaches, deleteExports } from '@/src/library/storage/freeStorage';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { describeSamples } from './describeSamples';
import type { StorageReport } from './useStorageReport';

interface CleanupRowProps {
  icon: IconName;
  title: string;
  /** Null if there is nothing to free. */
  amount: string | null;
  actionLabel: string;
  onPress(): unknown;
}

function CleanupRow({ icon, title, amount, actionLabel, onPress }: CleanupRowProps) {
  return (
    <ListRow icon={icon} title={title} subtitle={amount ?? 'None'}>
      <Pill
        label={actionLabel}
        aria-label={`${actionLabel} ${title.toLowerCase()}`}
        isDebounced
        disabled={amount === null}
        onPress={onPress}
        style={styles.action}
      />
    </ListRow>
  );
}

function describeUnusedSamples(samples: StorageReport['unusedSamples']): string | null {
  if (!samples) return 'Can’t be checked now';
  return samples.length > 0 ? describeSamples(samples) : null;
}

/** One confirmed action each for caches, past exports and unused sounds. */
export function CleanupSection({ report, onChange }: { report: StorageReport; onChange(): void }) {
  const { library, exportRunner } = useApplication();
  const { byteCounts, cacheFiles, pastExportIds, unusedSamples } = report;
  const exportCountText = formatCount(pastExportIds.length, 'export');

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
      title: `Delete ${exportCountText}?`,
      message:
        'The past exports of every project are deleted. Your projects stay, and so do the files that you saved or shared.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask('Deleting exports', (task) => deleteExports(exportRunner, pastExportIds, task)).finally(onChange);
    showToast(`Deleted ${exportCountText}`);
  }

  return (
    <ListSection
      title="Free up space"
      footer="Caches are converted and tempo-fitted copies of your sounds, which Chopwax makes again when it needs them. Unused sounds are in no project or kit."
    >
      <CleanupRow
        icon="layers"
        title="Caches"
        amount={cacheFiles.length > 0 ? formatByteCount(byteCounts.caches) : null}
        actionLabel="Clear"
        onPress={() => runAction('Couldn’t clear the caches', confirmCacheClearing)}
      />
      <CleanupRow
        icon="history"
        title="Past exports"
        amount={pastExportIds.length > 0 ? `${exportCountText} · ${formatByteCount(byteCounts.exports)}` : null}
        actionLabel="Delete"
        onPress={() => runAction('Couldn’t delete the exports', confirmExportDeletion)}
      />
      <CleanupRow
        icon="waveform"
        title="Unused sounds"
        amount={describeUnusedSamples(unusedSamples)}
        actionLabel="Review"
        onPress={() => router.navigate('/storage/unused')}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 72 } });
