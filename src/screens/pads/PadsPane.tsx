import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { BankSelector } from '@/src/components/pads/BankSelector';
import { PadGrid } from '@/src/components/pads/PadGrid';
import { Pill } from '@/src/components/Pill';
import { useSetting } from '@/src/components/useSetting';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { PADS_PER_BANK } from '@/src/model/limits';
import { getBankIndex } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';
import { patchState } from '@/src/utils/store';

import { SelectedPadCard } from './SelectedPadCard';
import { usePadKeyboard } from './usePadKeyboard';
import { usePadLights } from './usePadLights';
import { usePadTouch } from './usePadTouch';

/** The selected pad, the bank controls and the pad grid. It fills its parent. */
export function PadsPane() {
  const { selection } = useEditor();
  const kit = useSelectedKit();
  const selectedIndex = useSelectedPadIndex();
  const bankIndex = getBankIndex(selectedIndex);
  const [isFullLevel, setIsFullLevel] = useSetting('isFullLevel');
  const [isMuteMode, setIsMuteMode] = useState(false);
  const lights = usePadLights(kit.id);
  const { width, onLayout } = useLayoutSize();
  const handlePadDown = usePadTouch(isMuteMode);
  usePadKeyboard(bankIndex, lights);

  return (
    <View onLayout={onLayout} style={[layout.fill, layout.inset]}>
      <SelectedPadCard kit={kit} padIndex={selectedIndex} isMuteMode={isMuteMode} />
      <View style={[layout.row, styles.controls]}>
        <BankSelector
          value={bankIndex}
          onChange={(index) =>
            patchState(selection, { padIndex: index * PADS_PER_BANK + (selectedIndex % PADS_PER_BANK) })
          }
          style={styles.banks}
        />
        <Pill label="Mute" aria-label="Mute pads" isSelected={isMuteMode} onPress={() => setIsMuteMode(!isMuteMode)} />
        <Pill
          label="Full level"
          isSelected={isFullLevel}
          onPress={() => setIsFullLevel(!isFullLevel)}
          style={layout.shrink}
        />
      </View>
      <PadGrid
        isAssignable
        pads={kit.pads}
        bankIndex={bankIndex}
        lights={lights}
        isPadSelected={(index) => index === selectedIndex}
        onPadDown={handlePadDown}
        style={[styles.grid, { flexBasis: Math.max(0, width - 2 * SCREEN_INSET) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 5, marginVertical: 2 },
  banks: { flexGrow: 1, flexWrap: 'nowrap' },
  grid: { flexGrow: 1, flexShrink: 1, minHeight: 0 },
});
