import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NARROW_WIDTH, SCREEN_INSET } from '@/constants/dimensions';
import { PadGrid } from '@/src/components/pads/PadGrid';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePadColors } from '@/src/hooks/usePadColors';
import { useStore } from '@/src/hooks/useStore';
import { getBankIndex } from '@/src/model/pad';
import { listKeyPitches } from '@/src/sequencing/keyLayout';
import { layout } from '@/src/theme/layout';

import { useUnloadedPads } from '../project/useUnloadedPads';
import { KeyGrid } from './KeyGrid';
import { PlayControls } from './PlayControls';
import { SelectedPadCard } from './SelectedPadCard';
import { usePadKeyboard } from './usePadKeyboard';
import { usePadLights } from './usePadLights';
import { usePadTouch } from './usePadTouch';

/** The selected pad, the play controls and the pads or keys. It fills its parent. */
export function PadsPane() {
  const { isKeys, keyLayout, padAction } = useStore(useEditor().padPlayer.modes);
  const kit = useSelectedKit();
  const { unloadedPads } = useUnloadedPads();
  const selectedIndex = useSelectedPadIndex();
  const bankIndex = getBankIndex(selectedIndex);
  const color = usePadColors(kit.pads)[selectedIndex];
  const keyPitches = useMemo(() => (isKeys ? listKeyPitches(keyLayout) : null), [isKeys, keyLayout]);
  const lights = usePadLights(kit.id, keyPitches);
  const { width, onLayout } = useLayoutSize();
  const isNarrow = width > 0 && width < NARROW_WIDTH;
  const isFocused = useIsFocused();
  const { playPad, ...touchHandlers } = usePadTouch(keyPitches);
  usePadKeyboard(isKeys ? 0 : bankIndex, lights, playPad);

  const gridProps = {
    ...touchHandlers,
    lights,
    isLatching: isFocused && (padAction === 'repeat' || padAction === 'erase'),
    style: [styles.grid, { flexBasis: Math.max(0, width - 2 * SCREEN_INSET) }],
  };
  return (
    <View onLayout={onLayout} style={[layout.fill, layout.inset]}>
      <SelectedPadCard pad={kit.pads[selectedIndex]} color={color} hasFullLevel={isNarrow} />
      <PlayControls kit={kit} bankIndex={bankIndex} hasFullLevel={!isNarrow} />
      {keyPitches ? (
        <KeyGrid {...gridProps} pitches={keyPitches} color={color} />
      ) : (
        <PadGrid
          {...gridProps}
          isAssignable
          pads={kit.pads}
          unloadedPads={unloadedPads}
          bankIndex={bankIndex}
          isPadSelected={(index) => index === selectedIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 1, flexShrink: 1, minHeight: 0 } });
