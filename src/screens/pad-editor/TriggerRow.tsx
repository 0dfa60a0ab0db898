import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { getTouchVelocity } from '@/src/components/pads/padLayout';
import { TouchSurface } from '@/src/components/pads/TouchSurface';
import { usePadLight } from '@/src/components/pads/usePadLight';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_VELOCITY, PAD_COUNT } from '@/src/model/limits';
import { getBankIndex, getPadLabel } from '@/src/model/pad';
import { appendAlpha } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { patchState } from '@/src/utils/store';

import { usePadKeyboard } from '../pads/usePadKeyboard';
import { usePadLights } from '../pads/usePadLights';
import type { PadEditing } from './usePadEditing';

/** A velocity-sensitive pad between the previous and next buttons. It can be held while another finger edits. */
export function TriggerRow({ pad, color, height }: Pick<PadEditing, 'pad' | 'color'> & { height: number }) {
  const { settings, playHaptic } = useApplication();
  const { engine, selection, triggerPad } = useEditor();
  const isLoading = useStore(engine.loading, (state) => state.isLoading);
  const padIndex = pad.index;
  const lights = usePadLights(useSelectedKit().id);
  const litStyle = usePadLight(lights, padIndex);
  usePadKeyboard(getBankIndex(padIndex), lights, (index, velocity) => {
    const release = triggerPad(index, velocity);
    patchState(selection, { padIndex: index });
    return { release };
  });

  function pressPad(y: number) {
    const releasePad = triggerPad(
      padIndex,
      settings.getState().isFullLevel ? MAX_VELOCITY : getTouchVelocity(y, height),
    );
    playHaptic('light');
    lights.emit({ padIndex, state: 'on' });
    return () => {
      releasePad();
      lights.emit({ padIndex, state: 'off' });
    };
  }

  const stepPad = (offset: number) => patchState(selection, { padIndex: (padIndex + offset + PAD_COUNT) % PAD_COUNT });
  const label = getPadLabel(padIndex);
  const text = pad.muted ? `${label} is muted` : `Play ${label}`;
  return (
    <View style={[layout.column, layout.row, styles.row]}>
      <IconButton icon="chevronLeft" label="Previous pad" onPress={() => stepPad(-1)} />
      <TouchSurface
        accessible
        role="button"
        aria-label={text}
        aria-busy={isLoading}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => pressPad(0)()}
        onFingerDown={(_, y) => pressPad(y)}
        style={[
          layout.fill,
          layout.center,
          styles.pad,
          { height, backgroundColor: appendAlpha(color, 0.2), borderColor: appendAlpha(color, 0.4) },
        ]}
      >
        <Animated.View style={[layout.overlay, { backgroundColor: appendAlpha(color, 0.45) }, litStyle]} />
        <AppText variant="header">{text}</AppText>
      </TouchSurface>
      <IconButton icon="chevronRight" label="Next pad" onPress={() => stepPad(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 8, paddingBottom: 8 },
  pad: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
});
