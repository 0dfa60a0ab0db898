import { router } from 'expo-router';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { pickSample } from '@/src/components/samples/pickSample';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { getPadLabel } from '@/src/model/pad';

import { runPadChange, type PadEditing } from './usePadEditing';

export function useLayerActions({ kitId, pad, commands, changeView }: PadEditing) {
  const getProjectPath = useProjectPath();

  async function addLayer() {
    const sample = await pickSample(`Add a sound to ${getPadLabel(pad.index)}`);
    if (!sample) return;
    runPadChange(() => commands.addLayer(kitId, pad.index, sample));
    changeView({ layerIndex: pad.layers.length });
  }

  async function replaceSample(layerIndex: number) {
    const sample = await pickSample('Replace sample');
    if (sample) commands.replaceLayerSample(kitId, pad.index, layerIndex, sample.id);
  }

  function showLayerMenu(layerIndex: number) {
    const { sampleId } = pad.layers[layerIndex];
    const openSampleScreen = (route: string) => router.push(getProjectPath(`samples/${sampleId}/${route}`));
    return showActionMenu(`Layer ${layerIndex + 1}`, [
      { label: 'Replace sample', icon: 'reverse', onSelect: () => replaceSample(layerIndex) },
      { label: 'Edit sample', icon: 'waveform', onSelect: () => openSampleScreen(`edit?layer=${layerIndex}`) },
      { label: 'Slice sample', icon: 'cut', onSelect: () => openSampleScreen(`slice?pad=${pad.index}`) },
      {
        label: 'Remove layer',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => commands.removeLayer(kitId, pad.index, layerIndex),
      },
    ]);
  }

  return { addLayer, showLayerMenu };
}
