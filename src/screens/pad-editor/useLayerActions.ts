import { router } from 'expo-router';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { pickSample } from '@/src/components/samples/pickSample';
import { replaceLayerSample, setLayers } from '@/src/edits/padEdits';
import { useApplication } from '@/src/hooks/useApplication';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { createSampleLayer, getPadLabel } from '@/src/model/pad';

import type { PadEditing } from './usePadEditing';

export function useLayerActions({ pad, selectLayer, commitChange }: PadEditing) {
  const { library } = useApplication();
  const getProjectPath = useProjectPath();
  // The picker can import a sample, which the samples of this render do not include.
  const getSamples = () => library.samples.getState().items;

  async function addLayer() {
    const sample = await pickSample(`Add a sound to ${getPadLabel(pad.index)}`);
    if (!sample) return;
    commitChange(setLayers(pad, [...pad.layers, createSampleLayer(sample.id)], getSamples()));
    selectLayer(pad.layers.length);
  }

  async function replaceSample(layerIndex: number) {
    const sample = await pickSample('Replace sample');
    if (!sample) return;
    // A pad's own name described its only sound.
    const name = pad.layers.length === 1 ? undefined : pad.name;
    commitChange({ ...replaceLayerSample(pad, layerIndex, sample.id, getSamples()), name });
  }

  function showLayerMenu(layerIndex: number) {
    const { sampleId } = pad.layers[layerIndex];
    const openSampleScreen = (route: string) => router.push(getProjectPath(`samples/${sampleId}/${route}`));
    const otherLayers = pad.layers.filter((_, index) => index !== layerIndex);
    return showActionMenu(`Layer ${layerIndex + 1}`, [
      { label: 'Replace sample', icon: 'reverse', onSelect: () => replaceSample(layerIndex) },
      { label: 'Edit sample', icon: 'waveform', onSelect: () => openSampleScreen(`edit?layer=${layerIndex}`) },
      { label: 'Slice sample', icon: 'cut', onSelect: () => openSampleScreen('slice') },
      {
        label: 'Remove layer',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => commitChange(setLayers(pad, otherLayers, getSamples())),
      },
    ]);
  }

  return { addLayer, showLayerMenu };
}
