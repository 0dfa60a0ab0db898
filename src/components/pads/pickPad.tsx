import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMissingPads } from '@/src/edits/chopLayout';
import { useSamples } from '@/src/hooks/useApplication';
import type { Kit } from '@/src/model/kit';
import { getBankIndex, getPadLabel, getPadName } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';

import { Dialog } from '../dialogs/Dialog';
import { presentDialog } from '../dialogs/dialogStack';
import { BankSelector } from './BankSelector';
import { PadGrid } from './PadGrid';

interface PadPickerOptions {
  title: string;
  kit: Kit;
  /** Defaults to the first empty pad. */
  initialPadIndex?: number;
  /** Picks the first of this many consecutive pads, and leaves any warning about overwriting to the caller. */
  sliceCount?: number;
}

function PadPickerDialog({
  title,
  kit,
  initialPadIndex,
  sliceCount,
  close,
}: PadPickerOptions & { close(padIndex: number | null): void }) {
  const samples = useSamples();
  const [padIndex, setPadIndex] = useState(
    initialPadIndex ?? kit.pads.find((pad) => pad.layers.length === 0)?.index ?? 0,
  );
  const [bankIndex, setBankIndex] = useState(getBankIndex(padIndex));
  const pad = kit.pads[padIndex];
  const label = getPadLabel(padIndex);
  const isOccupied = pad.layers.length > 0;
  const padStatus = isOccupied ? `${label} has “${getPadName(pad, samples)}” on it.` : `${label} is empty.`;
  const lastIndex = padIndex + (sliceCount ?? 1) - 1;
  const fitsKit = lastIndex < kit.pads.length;
  const rangeStatus = fitsKit
    ? `Fills ${label} to ${getPadLabel(lastIndex)}.`
    : describeMissingPads(padIndex, sliceCount ?? 1);
  return (
    <Dialog
      title={title}
      message={lastIndex > padIndex ? rangeStatus : padStatus}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        {
          label: `${isOccupied && !sliceCount ? 'Replace' : 'Use'} ${label}`,
          disabled: !fitsKit,
          onPress: () => close(padIndex),
        },
      ]}
    >
      <View style={layout.inset}>
        <BankSelector kit={kit} value={bankIndex} onChange={setBankIndex} />
        <PadGrid
          pads={kit.pads}
          bankIndex={bankIndex}
          isPadSelected={(index) => index >= padIndex && index <= lastIndex}
          onPadDown={(index) => setPadIndex(index)}
          style={styles.grid}
        />
      </View>
    </Dialog>
  );
}

/** Resolves with the index of the chosen pad, or with null if the user cancels. */
export function pickPad(options: PadPickerOptions): Promise<number | null> {
  return presentDialog<number>((close) => <PadPickerDialog {...options} close={close} />);
}

const styles = StyleSheet.create({ grid: { height: 280, marginTop: 4 } });
