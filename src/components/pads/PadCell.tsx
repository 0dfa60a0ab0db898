import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CARD_RADIUS } from '@/constants/dimensions';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { getPadLabel } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { appendAlpha } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import type { Emitter } from '@/src/utils/store';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NameText } from '../NameText';
import { Waveform } from '../Waveform';
import { usePadLight, type PadLightEvent } from './usePadLight';

interface PadAppearance {
  padIndex: number;
  /** Null for an empty pad. */
  name: string | null;
  color: string;
  isMuted: boolean;
  /** Marks a pad whose audio is not loaded. */
  isUnloaded: boolean;
  /** Shows a plus sign on an empty pad. */
  isAssignable: boolean;
  /** Leaves out the waveform. */
  isShort: boolean;
}

interface PadCellProps extends PadAppearance {
  sample: Sample | undefined;
  isSelected: boolean;
  lights: Emitter<PadLightEvent>;
}

interface PadFaceProps {
  appearance: PadAppearance & { peaks: number[] };
  isLit?: boolean;
}

const PadFace = memo(function PadFace({ appearance, isLit }: PadFaceProps) {
  const colors = useColors();
  const { padIndex, name, peaks, color, isMuted, isUnloaded, isAssignable, isShort } = appearance;
  const textColor = isLit ? 'onHighlight' : 'text';
  if (name === null) {
    return (
      <>
        <AppText variant="tool" color="secondaryText">
          {getPadLabel(padIndex)}
        </AppText>
        {isAssignable && (
          <View style={[layout.overlay, layout.center, isShort && styles.belowLabel]}>
            <Icon name="add" color="secondaryText" />
          </View>
        )}
      </>
    );
  }
  return (
    <>
      <View style={styles.topRow}>
        <AppText variant="tool" color={textColor} style={styles.label}>
          {getPadLabel(padIndex)}
        </AppText>
        {isUnloaded ? (
          <Icon name="warning" size={13} color={isLit ? textColor : 'warning'} />
        ) : (
          isMuted && <Icon name="mute" size={13} color={textColor} />
        )}
      </View>
      {!isShort && <Waveform peaks={peaks} color={isLit ? colors.onHighlight : color} style={styles.waveform} />}
      <NameText name={name} variant="tool" color={textColor} textStyle={styles.name} />
    </>
  );
});

export const PadCell = memo(function PadCell({ isSelected, lights, ...props }: PadCellProps) {
  const colors = useColors();
  const { padIndex, name, sample, isMuted, isUnloaded, isAssignable, isShort } = props;
  const color = isUnloaded ? colors.inactiveWaveform : props.color;
  const peaks = useSampleOverview(sample);
  const litStyle = usePadLight(lights, padIndex);
  // A new bank or kit changes 32 faces. Deferred, they render in short tasks that do not delay the next hit.
  const appearance = useDeferredValue(
    useMemo(
      () => ({ padIndex, name, peaks, color, isMuted, isUnloaded, isAssignable, isShort }),
      [padIndex, name, peaks, color, isMuted, isUnloaded, isAssignable, isShort],
    ),
  );
  const hasLitFace = useDeferredValue(true, false) && appearance.name !== null;
  const frameStyle =
    name === null
      ? {
          borderColor: isSelected ? colors.accent : colors.separator,
          borderStyle: isSelected ? ('solid' as const) : ('dashed' as const),
        }
      : {
          borderColor: isSelected ? color : appendAlpha(color, 0.4),
          backgroundColor: appendAlpha(color, isSelected ? 0.3 : 0.16),
        };

  return (
    <>
      <View style={[layout.overlay, styles.frame, frameStyle, isSelected && styles.selectedFrame]} />
      <View style={[layout.overlay, styles.face]}>
        <PadFace appearance={appearance} />
      </View>
      <Animated.View
        aria-hidden
        style={[
          layout.overlay,
          styles.face,
          { backgroundColor: color, boxShadow: `0 0 14px ${appendAlpha(color, 0.55)}` },
          litStyle,
        ]}
      >
        {hasLitFace && <PadFace isLit appearance={appearance} />}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: CARD_RADIUS, borderWidth: 1 },
  selectedFrame: { borderWidth: 2 },
  face: { borderRadius: CARD_RADIUS, paddingHorizontal: 7, paddingVertical: 6, justifyContent: 'space-between' },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  belowLabel: { paddingTop: 14 },
  label: { opacity: 0.75 },
  waveform: { flex: 1, maxHeight: '42%', marginVertical: 2 },
  name: { fontWeight: '600' },
});
