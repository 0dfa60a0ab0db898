import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { BankSelector } from '@/src/components/pads/BankSelector';
import { DensePillRow, Pill } from '@/src/components/Pill';
import { useEditor } from '@/src/hooks/useEditor';
import type { Kit } from '@/src/model/kit';
import { BANK_LABELS, PADS_PER_BANK } from '@/src/model/limits';
import { clampKeyLayout, type KeyLayout, type Scale } from '@/src/sequencing/keyLayout';
import { patchState } from '@/src/utils/store';

import { FullLevelPill, PadActionPill, usePadModes } from './modePills';

const SCALES: { scale: Scale; name: string; shortName?: string }[] = [
  { scale: 'chromatic', name: 'Chromatic', shortName: 'Chrom.' },
  { scale: 'major', name: 'Major' },
  { scale: 'minor', name: 'Minor' },
  { scale: 'minorPentatonic', name: 'Minor pentatonic', shortName: 'Penta' },
];

function KeyControls() {
  const [{ keyLayout }, changeModes] = usePadModes();
  const { name, shortName = name } = SCALES.find(({ scale }) => scale === keyLayout.scale)!;
  const changeLayout = (changes: Partial<KeyLayout>) =>
    changeModes({ keyLayout: clampKeyLayout({ ...keyLayout, ...changes }) });
  const getOctaveProps = (octave: number) => ({
    disabled: clampKeyLayout({ ...keyLayout, octave }).octave !== octave,
    onPress: () => changeLayout({ octave }),
    style: styles.octave,
  });
  const showScaleMenu = () =>
    showActionMenu(
      'Scale',
      SCALES.map(({ scale, name: label }) => ({
        label,
        isChecked: scale === keyLayout.scale,
        onSelect: () => changeLayout({ scale }),
      })),
    );
  return (
    <View style={styles.keyControls}>
      <Pill isDense icon="remove" aria-label="Octave down" {...getOctaveProps(keyLayout.octave - 1)} />
      <Pill isDense hasMenu label={shortName} aria-label={`Scale: ${name}`} onPress={showScaleMenu} />
      <Pill isDense icon="add" aria-label="Octave up" {...getOctaveProps(keyLayout.octave + 1)} />
    </View>
  );
}

interface PlayControlsProps {
  kit: Kit;
  bankIndex: number;
  hasFullLevel: boolean;
}

/** The row above the pads: the banks, or in Keys the scale and octave, then the ways to play. */
export const PlayControls = memo(function PlayControls({ kit, bankIndex, hasFullLevel }: PlayControlsProps) {
  const { selection } = useEditor();
  const [{ isKeys }] = usePadModes();
  const selectBank = (index: number) =>
    patchState(selection, { padIndex: index * PADS_PER_BANK + (selection.getState().padIndex % PADS_PER_BANK) });
  return (
    <DensePillRow style={styles.controls}>
      <View style={styles.range}>
        {isKeys ? <KeyControls /> : <BankSelector isDense kit={kit} value={bankIndex} onChange={selectBank} />}
      </View>
      <PadActionPill action="repeat" label="Repeat" />
      <PadActionPill action="erase" label="Erase" tone="record" />
      {hasFullLevel && <FullLevelPill />}
    </DensePillRow>
  );
});

const styles = StyleSheet.create({
  controls: { marginVertical: 2 },
  // The same width with banks and with keys, so that the pills after it stay in place.
  range: { flexBasis: BANK_LABELS.length * TOUCH_TARGET, flexGrow: 1 },
  keyControls: { flexDirection: 'row' },
  octave: { flexGrow: 0 },
});
