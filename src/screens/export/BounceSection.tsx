import { router } from 'expo-router';

import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { pickPad } from '@/src/components/pads/pickPad';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { bounceToSample } from '@/src/library/samples/bounceToSample';
import { getPadLabel } from '@/src/model/pad';

import type { ExportSetup } from './useExportSetup';

export function BounceSection({ setup: { song, options } }: { setup: ExportSetup }) {
  const { library } = useApplication();
  const editor = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();

  async function bounceToPad() {
    const padIndex = await pickPad({ title: 'Bounce to pad', kit });
    if (padIndex === null) return;
    const sample = await runTask('Bouncing', (task) =>
      bounceToSample(library, editor.layerRenderer, song, options, task),
    );
    editor.commands.assignSample(kit.id, padIndex, sample);
    router.replace(getProjectPath('pads'));
    showToast(`Bounced to pad ${getPadLabel(padIndex)}`);
  }

  return (
    <ListSection>
      <ListRow
        icon="pads"
        title="Bounce to pad"
        subtitle="Turn these bars into a new sample"
        hasChevron
        onPress={() => runAction('Couldn’t bounce', bounceToPad)}
      />
    </ListSection>
  );
}
