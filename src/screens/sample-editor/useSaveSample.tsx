import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { useAssignToPad } from '@/src/components/pads/useAssignToPad';
import { useDiscardConfirmation } from '@/src/components/waveform-editor/useDiscardConfirmation';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import {
  createDraft,
  getDraftKey,
  getSelectedEdit,
  resolveDraft,
  saveSampleEdit,
  type SampleDraft,
} from '@/src/library/samples/sampleDraft';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { waitForMs } from '@/src/utils/tasks';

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
 * Saves `draft` of `audio` and offers what to do with it; leaving with an unsaved edit asks first. The route parameter
 * `layer` names the layer of the selected pad that `audio` was opened from, which assigning then replaces.
 */
export function useSaveSample(audio: SampleAudio, draft: SampleDraft, onDone: () => void) {
  const parent = audio.sample;
  const { samples } = useApplication().library;
  const { commands } = useEditor();
  const getProjectPath = useProjectPath();
  const assignToPad = useAssignToPad();
  const kit = useSelectedKit();
  const pad = kit.pads[useSelectedPadIndex()];
  const layerIndex = Number(useLocalSearchParams<{ layer?: string }>().layer);
  const isLayerSample = pad.layers[layerIndex]?.sampleId === parent.id;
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

  function assignToLayer(sample: Sample): void {
    commands.assignEditedSample(kit.id, pad.index, layerIndex, sample, getSelectedEdit(draft));
    onDone();
  }

  async function saveSample(): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    await runAction('Couldn’t save the sample', async () => {
      const sample = savedSample ?? (await writeSample());
      const nextStep = await requestNextStep(
        sample,
        isLayerSample ? `Assign to pad ${getPadLabel(pad.index)}` : 'Assign to pad',
      );
      if (nextStep === 'assign') await (isLayerSample ? assignToLayer : assignToPad)(sample);
      if (nextStep === 'slice')
        router.replace(getProjectPath(`samples/${sample.id}/slice${isLayerSample ? `?pad=${pad.index}` : ''}`));
      if (nextStep === 'done') onDone();
    });
    setIsSaving(false);
  }

  return { hasUnsavedEdits: !savedSample, saveSample };
}
