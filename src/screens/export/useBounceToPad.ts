import { router } from 'expo-router';

import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { pickPad } from '@/src/components/pads/pickPad';
import { showToast } from '@/src/components/Toast';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { Bounce } from '@/src/library/samples/bounceToSample';
import { getPadLabel } from '@/src/model/pad';
import type { TaskOptions } from '@/src/utils/tasks';
import { formatGain } from '@/src/utils/text';

/** Returns the function that asks for a pad, assigns it the result of `createBounce` and shows the pads. */
export function useBounceToPad() {
  const editor = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();

  return (createBounce: (task: TaskOptions) => Promise<Bounce>) =>
    runAction('Couldn’t bounce', async () => {
      const padIndex = await pickPad({ title: 'Bounce to pad', kit });
      if (padIndex === null) return;
      const { sample, appliedGain } = await runTask('Bouncing', createBounce);
      editor.commands.assignSample(kit.id, padIndex, sample);
      router.dismissTo(getProjectPath('pads'));
      const levelChange = appliedGain < 1 ? ` at ${formatGain(appliedGain)}, so it doesn’t clip` : '';
      showToast(`Bounced to pad ${getPadLabel(padIndex)}${levelChange}`);
    });
}
