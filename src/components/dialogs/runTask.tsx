import { View } from 'react-native';

import { useStore } from '@/src/hooks/useStore';
import { useWakeLock } from '@/src/hooks/useWakeLock';
import { layout } from '@/src/theme/layout';
import { createStore, type ReadableStore } from '@/src/utils/store';
import type { TaskOptions } from '@/src/utils/tasks';
import { formatPercent } from '@/src/utils/text';

import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';
import { presentDialog, runningTaskCount } from './dialogStack';

const DIALOG_DELAY_MS = 300;

function TaskDialog({
  title,
  progress,
  onCancel,
}: {
  title: string;
  progress: ReadableStore<number>;
  onCancel(): void;
}) {
  const fraction = useStore(progress, (value) => Math.floor(value * 100) / 100);
  useWakeLock(true);
  return (
    <Dialog
      title={title}
      message={formatPercent(fraction)}
      buttons={[{ label: 'Cancel', variant: 'secondary', onPress: onCancel }]}
    >
      <View style={layout.inset}>
        <ProgressBar label={title} fraction={fraction} />
      </View>
    </Dialog>
  );
}

/**
 * Runs `operation`, showing its progress and a Cancel button if it takes longer than 0.3 s. It rejects as the operation
 * does, so call it inside `runAction` or a menu item.
 */
export async function runTask<Result>(
  title: string,
  operation: (task: TaskOptions) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const progress = createStore(0);
  const result = operation({ signal: abortController.signal, onProgress: progress.setState });
  let closeDialog = (_result: null) => {};
  const timer = setTimeout(() => {
    void presentDialog((close) => {
      closeDialog = close;
      return <TaskDialog title={title} progress={progress} onCancel={() => abortController.abort()} />;
    }, 'none');
  }, DIALOG_DELAY_MS);
  runningTaskCount.setState(runningTaskCount.getState() + 1);
  try {
    return await result;
  } finally {
    runningTaskCount.setState(runningTaskCount.getState() - 1);
    clearTimeout(timer);
    closeDialog(null);
  }
}
