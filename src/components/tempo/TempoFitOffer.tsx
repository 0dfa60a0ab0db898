import type { StyleProp, ViewStyle } from 'react-native';

import { useSamples } from '@/src/hooks/useApplication';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { getPadChop } from '@/src/model/chops';
import type { Pad } from '@/src/model/pad';

import { showActionMenu } from '../dialogs/ActionMenu';
import { Pill } from '../Pill';
import { formatBpm } from './formatTempo';

/**
 * Offers to fit a pad of the selected kit whose sample states another tempo than the project's, and otherwise renders
 * nothing. The Slicer has already made that offer for a chop.
 */
export function TempoFitOffer({ pad, style }: { pad: Pad; style?: StyleProp<ViewStyle> }) {
  const { commands, getSelectedTrack } = useEditor();
  const projectBpmText = formatBpm(useProject().bpm);
  const isChop = getPadChop(pad, useSamples()) !== undefined;
  const { sourceBpm } = pad;
  if (!sourceBpm || pad.tempoMode !== 'off' || isChop || formatBpm(sourceBpm) === projectBpmText) return null;

  const fitPad = (tempoMode: Pad['tempoMode']) =>
    commands.setTempoFit({ kitId: getSelectedTrack().kitId, padIndexes: [pad.index] }, { sourceBpm, tempoMode });
  const showFitMenu = () =>
    showActionMenu(`From ${formatBpm(sourceBpm)} to ${projectBpmText}`, [
      { label: 'Repitch', icon: 'note', onSelect: () => fitPad('repitch') },
      { label: 'Keep pitch', icon: 'reverse', onSelect: () => fitPad('stretch') },
    ]);
  return <Pill icon="metronome" label={`Fit ${projectBpmText}`} onPress={showFitMenu} style={style} />;
}
