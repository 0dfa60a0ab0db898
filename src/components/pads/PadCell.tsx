import { memo } from 'react';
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

interface PadCellProps {
  padIndex: number;
  /** Null for an empty pad. */
  name: string | null;
  sample: Sample | undefined;
  color: string;
  isMuted: boolean;
  /** Marks a pad whose audio is not loaded. */
  isUnloaded: boolean;
  isSelected: boolean;
  /** Shows a plus sign on an empty pad. */
  isAssignable: boolean;
  /** Leaves out the waveform. */
  isShort: boolean;
  lights: Emitter<PadLightEvent>;
}

export const PadCell = memo(function PadCell({
  padIndex,
  name,
  sample,
  color: padColor,
  isMuted,
  isUnloaded,
  isSelected,
  isAssignable,
  isShort,
  lights,
}: PadCellProps) {
  const colors = useColors();
  const peaks = useSampleOverview(sample);
  const litStyle = usePadLight(lights, padIndex);

  const label = getPadLabel(padIndex);
  const color = isUnloaded ? colors.inactiveWaveform : padColor;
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

  function renderFace(isLit: boolean) {
    const textColor = isLit ? 'onHighlight' : 'text';
    return (
      <>
        <View style={styles.topRow}>
          <AppText variant="tool" color={textColor} style={styles.label}>
            {label}
          </AppText>
          {isUnloaded ? (
            <Icon name="warning" size={13} color={isLit ? textColor : 'warning'} />
          ) : (
            isMuted && <Icon name="mute" size={13} color={textColor} />
          )}
        </View>
        {!isShort && <Waveform peaks={peaks} color={isLit ? colors.onHighlight : color} style={styles.waveform} />}
        <NameText name={name ?? ''} variant="tool" color={textColor} textStyle={styles.name} />
      </>
    );
  }

  return (
    <>
      <View style={[layout.overlay, styles.frame, frameStyle, isSelected && styles.selectedFrame]} />
      <View style={[layout.overlay, styles.face]}>
        {name !== null ? (
          renderFace(false)
        ) : (
          <AppText variant="tool" color="secondaryText">
            {label}
          </AppText>
        )}
        {name === null && isAssignable && (
          <View style={[layout.overlay, layout.center, isShort && styles.belowLabel]}>
            <Icon name="add" color="secondaryText" />
          </View>
        )}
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
        {name !== null && renderFace(true)}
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
