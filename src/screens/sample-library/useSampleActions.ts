import { router } from 'expo-router';

import type { MenuItem } from '@/src/components/dialogs/ActionMenu';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { promptName } from '@/src/components/dialogs/prompts';
import { useAssignToPad } from '@/src/components/pads/useAssignToPad';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { assertSampleUnused } from '@/src/library/samples/manageSamples';
import type { Sample } from '@/src/model/sample';

/** Returns a function that lists what can be done with a sample. Each action shows its own errors. */
export function useSampleActions(): (sample: Sample) => MenuItem[] {
  const { library } = useApplication();
  const { song, history, autosave } = useEditor();
  const getProjectPath = useProjectPath();
  const assignToPad = useAssignToPad();

  async function renameSample(sample: Sample) {
    const name = await promptName('Rename sound', sample.name);
    if (name !== null) await library.samples.saveItem(sample.id, { ...sample, name });
  }

  async function deleteSample(sample: Sample) {
    await autosave.flushChanges();
    await assertSampleUnused(library, sample, song.getState(), history.listValues());
    const isConfirmed = await requestConfirmation({
      title: `Delete “${sample.name}”?`,
      message: 'No project or kit uses this sound. Deleting it can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await library.samples.deleteItem(sample.id);
  }

  return (sample) => [
    {
      label: 'Assign to pad',
      icon: 'pads',
      onSelect: () => runAction('Couldn’t assign this sound', () => assignToPad(sample)),
    },
    { label: 'Edit', icon: 'waveform', onSelect: () => router.push(getProjectPath(`samples/${sample.id}/edit`)) },
    { label: 'Slice', icon: 'cut', onSelect: () => router.push(getProjectPath(`samples/${sample.id}/slice`)) },
    {
      label: 'Rename',
      icon: 'edit',
      onSelect: () => runAction('Couldn’t rename this sound', () => renameSample(sample)),
    },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => runAction('Can’t delete this sound', () => deleteSample(sample)),
    },
  ];
}
