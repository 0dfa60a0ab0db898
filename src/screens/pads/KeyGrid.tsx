import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { PadSurface, type PadTouchProps } from '@/src/components/pads/PadSurface';
import { usePadLight, type PadLightEvent } from '@/src/components/pads/usePadLight';
import { formatPitch, SEMITONES_PER_OCTAVE } from '@/src/sequencing/keyLayout';
import { appendAlpha } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import type { Emitter } from '@/src/utils/store';
import { formatCount } from '@/src/utils/text';

interface KeyCellProps {
  keyIndex: number;
  /** Null for a key above the highest pitch. */
  pitch: number | null;
  color: string;
  lights: Emitter<PadLightEvent>;
}

const KeyCell = memo(function KeyCell({ keyIndex, pitch, color, lights }: KeyCellProps) {
  const litStyle = usePadLight(lights, keyIndex);
  if (pitch === null) return <View style={[styles.face, styles.unused, { borderColor: appendAlpha(color, 0.3) }]} />;

  const isRoot = pitch % SEMITONES_PER_OCTAVE === 0;
  const renderFace = (textColor: 'text' | 'onHighlight') => (
    <>
      <AppText variant="header" color={textColor}>
        {formatPitch(pitch)}
      </AppText>
      {isRoot && (
        <AppText variant="tool" color={textColor} style={styles.caption}>
          {pitch === 0 ? 'Original' : 'Octave'}
        </AppText>
      )}
    </>
  );
  const borderColor = appendAlpha(color, isRoot ? 0.7 : 0.4);
  return (
    <>
      <View style={[styles.face, { borderColor, backgroundColor: appendAlpha(color, isRoot ? 0.34 : 0.14) }]}>
        {renderFace('text')}
      </View>
      <Animated.View aria-hidden style={[styles.face, { borderColor: color, backgroundColor: color }, litStyle]}>
        {renderFace('onHighlight')}
      </Animated.View>
    </>
  );
});

function describeKey(pitch: number | null): string {
  if (pitch === null) return 'Key out of range';
  if (pitch === 0) return 'Key 0, original pitch';
  return `Key ${formatPitch(pitch)}, ${formatCount(Math.abs(pitch), 'semitone')} ${pitch > 0 ? 'up' : 'down'}`;
}

interface KeyGridProps extends PadTouchProps, Pick<KeyCellProps, 'color' | 'lights'> {
  pitches: readonly (number | null)[];
}

/** The 16 pads as the keys of one sound. Its handlers and lights take an index of `pitches` as their pad index. */
export function KeyGrid({ pitches, color, ...props }: KeyGridProps) {
  return (
    <PadSurface
      {...props}
      bankIndex={0}
      getLabel={(keyIndex) => describeKey(pitches[keyIndex])}
      renderPad={(keyIndex) => (
        <KeyCell keyIndex={keyIndex} pitch={pitches[keyIndex]} color={color} lights={props.lights} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  face: { ...layout.overlay, ...layout.center, borderRadius: CARD_RADIUS, borderWidth: 1 },
  unused: { borderStyle: 'dashed' },
  caption: { opacity: 0.75 },
});
