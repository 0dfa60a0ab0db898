import type { StyleProp, ViewStyle } from 'react-native';

import { useSamples } from '@/src/hooks/useApplication';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { getPadChop } from '@/src/model/chops';
import type { Pad } from '@/src/model/pad';

import { showActionMenu } from '../dialogs/ActionMenu';
import { Pill } from '../Pill';
import { formatBpm } from './formatTempo';

interface TempoFitOfferProps {
  pad: Pad;
  /** Leaves the tempo out of the label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Offers to fit a pad of the selected kit whose sample states another tempo than the project's, and otherwise renders
 * nothing. The Slicer has already made that offer for a chop.
 */
export function TempoFitOffer({ pad, isCompact, style }: TempoFitOfferProps) {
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
  const label = `Fit ${projectBpmText}`;
  return <Pill label={isCompact ? 'Fit' : label} aria-label={label} onPress={showFitMenu} style={style} />;
}
