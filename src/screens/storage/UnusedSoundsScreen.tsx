import { useCallback } from 'react';

import { Button } from '@/src/components/Button';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { deleteUnusedSamples, listUnusedSamples, type UnusedSample } from '@/src/library/storage/freeStorage';
import { isRecording } from '@/src/library/storage/measureStorage';
import { getUserMessage } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/text';

import { UnusedSoundList } from './UnusedSoundList';

function describeDeletion(samples: readonly UnusedSample[]): string {
  const recordingCount = samples.filter(isRecording).length;
  const warning = `This includes ${formatCount(recordingCount, 'recording or bounce', 'recordings or bounces')} that may exist nowhere else. `;
  return `${recordingCount > 0 ? warning : ''}Your projects and kits don’t change. This can’t be undone.`;
}

export function UnusedSoundsScreen() {
  const { library } = useApplication();
  const {
    value: samples,
    error,
    isPending,
    reloadValue,
  } = useAsyncValue(useCallback(() => listUnusedSamples(library), [library]));

  async function confirmDeletion(checkedSamples: UnusedSample[]) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCount(checkedSamples.length, 'sound')}?`,
      message: describeDeletion(checkedSamples),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const ids = checkedSamples.map((sample) => sample.id);
    const count = await runTask('Deleting sounds', (task) => deleteUnusedSamples(library, ids, task)).finally(
      reloadValue,
    );
    showToast(`Deleted ${formatCount(count, 'sound')}`);
  }

  function renderContent() {
    if (!samples && isPending) return <LoadingState label="Looking for unused sounds" />;
    if (!samples) {
      return (
        <EmptyState icon="warning" title="Can’t tell which sounds are unused" message={getUserMessage(error)}>
          <Button label="Try again" onPress={reloadValue} />
        </EmptyState>
      );
    }
    if (samples.length === 0) {
      return (
        <EmptyState
          icon="checkCircle"
          title="No unused sounds"
          message="A sound appears here once no project or kit needs it and Undo can’t bring it back."
        />
      );
    }
    return (
      <UnusedSoundList
        samples={samples}
        onDelete={(checkedSamples) => runAction('Couldn’t delete the sounds', () => confirmDeletion(checkedSamples))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Unused sounds" subtitle="In no project or kit" onBack={() => navigateBack('/storage')} />
      {renderContent()}
    </Screen>
  );
}
