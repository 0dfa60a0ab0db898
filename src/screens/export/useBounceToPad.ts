import { router } from 'expo-router';

import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { pickPad } from '@/src/components/pads/pickPad';
import { showToast } from '@/src/components/Toast';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { TaskOptions } from '@/src/utils/tasks';

/** Returns the function that asks for a pad, assigns it the result of `createSample` and shows the pads. */
export function useBounceToPad() {
  const editor = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();

  return (createSample: (task: TaskOptions) => Promise<Sample>) =>
    runAction('Couldn’t bounce', async () => {
      const padIndex = await pickPad({ title: 'Bounce to pad', kit });
      if (padIndex === null) return;
      editor.commands.assignSample(kit.id, padIndex, await runTask('Bouncing', createSample));
      router.dismissTo(getProjectPath('pads'));
      showToast(`Bounced to pad ${getPadLabel(padIndex)}`);
    });
}
