import { router } from 'expo-router';
import { useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { useAssignToPad } from '@/src/components/pads/useAssignToPad';
import { useDiscardConfirmation } from '@/src/components/waveform-editor/useDiscardConfirmation';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import {
  createDraft,
  getDraftKey,
  getSelectedEdit,
  resolveDraft,
  saveSampleEdit,
} from '@/src/library/samples/sampleDraft';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { waitForMs } from '@/src/utils/tasks';

import type { DraftEditing } from './useSampleDraft';
import { useSourceLayer } from './useSourceLayer';

function requestNextStep(sample: Sample, assignLabel: string) {
  return presentDialog<'assign' | 'slice' | 'done'>((close) => (
    <Dialog
      title="Sample saved"
      message={`“${sample.name}” is in your library.`}
      buttons={[
        { label: 'Done', variant: 'secondary', onPress: () => close('done') },
        { label: 'Slice', icon: 'cut', variant: 'secondary', onPress: () => close('slice') },
        { label: assignLabel, icon: 'pads', onPress: () => close('assign') },
      ]}
    />
  ));
}

/**
 * Saves `draft` of `audio` and offers what to do with it; leaving with an unsaved edit asks first. Assigning
 * replaces the layer that `audio` was opened from, if any.
 */
export function useSaveSample({ audio, draft, chosenBpm }: DraftEditing, onDone: () => void) {
  const parent = audio.sample;
  const { samples } = useApplication().library;
  const { commands } = useEditor();
  const getProjectPath = useProjectPath();
  const assignToPad = useAssignToPad();
  const sourceLayer = useSourceLayer(parent.id);
  const [samplesByDraftKey, setSamplesByDraftKey] = useState({ [getDraftKey(createDraft(parent.frames))]: parent });
  const savedSample: Sample | undefined = samplesByDraftKey[getDraftKey(draft)];
  const [isSaving, setIsSaving] = useState(false);

  useDiscardConfirmation({
    hasUnsavedEdits: !savedSample,
    isSaving,
    title: 'Discard your edits?',
    message: `“${parent.name}” stays in your library as it was.`,
  });

  async function writeSample(): Promise<Sample> {
    const sample = await runTask('Saving sample', async (task) =>
      saveSampleEdit(samples, parent.id, await resolveDraft(audio, draft), task),
    );
    setSamplesByDraftKey({ ...samplesByDraftKey, [getDraftKey(draft)]: sample });
    // The new sample renders every screen that lists samples, which must not share a JS task with the next dialog.
    await waitForMs(0);
    return sample;
  }

  async function assignSample(sample: Sample): Promise<void> {
    if (!sourceLayer) {
      await assignToPad(sample);
      return;
    }
    const { kitId, pad, layerIndex } = sourceLayer;
    commands.assignEditedSample(kitId, pad.index, layerIndex, sample, getSelectedEdit(draft), chosenBpm);
    onDone();
  }

  function openSlicer(sample: Sample): void {
    const query = sourceLayer ? `?pad=${sourceLayer.pad.index}&bpm=${chosenBpm ?? ''}` : '';
    router.replace(getProjectPath(`samples/${sample.id}/slice${query}`));
  }

  async function saveSample(): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    await runAction('Couldn’t save the sample', async () => {
      const sample = savedSample ?? (await writeSample());
      const nextStep = await requestNextStep(
        sample,
        sourceLayer ? `Assign to pad ${getPadLabel(sourceLayer.pad.index)}` : 'Assign to pad',
      );
      if (nextStep === 'assign') await assignSample(sample);
      if (nextStep === 'slice') openSlicer(sample);
      if (nextStep === 'done') onDone();
    });
    setIsSaving(false);
  }

  return { hasUnsavedEdits: !savedSample, saveSample };
}
