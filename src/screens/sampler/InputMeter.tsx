import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { useStore } from '@/src/hooks/useStore';
import type { InputMonitor } from '@/src/recording/inputMonitor';
import { MIN_INPUT_DECIBELS, type SamplerSession } from '@/src/recording/samplerSession';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { clamp, convertGainToDecibels } from '@/src/utils/math';

const SCALE_LABELS = ['−60', '−48', '−36', '−24', '−12', '0'];
/** Each zone's width in decibels. */
const ZONES = [
  ['green', 48],
  ['yellow', 9],
  ['red', 3],
] as const;
const RISE_MS = 20;
const FALL_MS = 250;

const getMeterPercent = (decibels: number) => 100 * clamp(1 - decibels / MIN_INPUT_DECIBELS, 0, 1);

function MeterBar({ monitor, channelIndex }: { monitor: InputMonitor; channelIndex: number }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = useSharedValue(0);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${percent.get()}%` }] }));
  useEffect(
    () =>
      monitor.subscribe(() => {
        const nextPercent = getMeterPercent(convertGainToDecibels(monitor.getState().channelPeaks[channelIndex] ?? 0));
        percent.set(
          withTiming(nextPercent, { duration: nextPercent > percent.get() ? RISE_MS : FALL_MS, easing: Easing.linear }),
        );
      }),
    [monitor, channelIndex, percent],
  );
  return (
    <View style={styles.bar}>
      {ZONES.map(([hue, flex]) => (
        <View key={hue} style={{ flex, backgroundColor: colors.audio[hue] }} />
      ))}
      <Animated.View style={[styles.cover, coverStyle]} />
    </View>
  );
}

/** A peak meter per channel, with the threshold's position and a clip light that stays on until it is tapped. */
export function InputMeter({ session: { monitor, options } }: { session: SamplerSession }) {
  const styles = useStyles();
  const { channelCount, thresholdDecibels } = useStore(options);
  const hasClipped = useStore(monitor, (state) => state.hasClipped);
  return (
    <View style={[layout.row, layout.inset]}>
      <View accessible role="img" aria-label="Input level meter" style={styles.meter}>
        <View style={styles.bars}>
          {Array.from({ length: channelCount }, (_, index) => (
            <MeterBar key={index} monitor={monitor} channelIndex={index} />
          ))}
          {thresholdDecibels > MIN_INPUT_DECIBELS && (
            <View style={[styles.threshold, { left: `${getMeterPercent(thresholdDecibels)}%` }]} />
          )}
        </View>
        <View style={styles.scale}>
          {SCALE_LABELS.map((label, index) => (
            <AppText
              key={label}
              variant="tool"
              color="secondaryText"
              style={index === 0 ? layout.fill : index === SCALE_LABELS.length - 1 ? styles.lastLabel : styles.label}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <Touchable
        aria-label={hasClipped ? 'Clip light on. Reset' : 'Clip light off'}
        onPress={monitor.resetClip}
        style={styles.clipTarget}
      >
        <View style={[styles.clipLight, hasClipped && styles.activeClipLight]}>
          <AppText variant="tool" color={hasClipped ? 'onHighlight' : 'secondaryText'} style={styles.clipText}>
            CLIP
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { flex: 1, gap: 5, paddingTop: 19, paddingBottom: 2 },
  bars: { height: 14, gap: 2 },
  bar: { flex: 1, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.controlFill },
  threshold: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  scale: { flexDirection: 'row' },
  label: { flex: 2, textAlign: 'center' },
  lastLabel: { flex: 1, textAlign: 'right' },
  clipTarget: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  clipLight: {
    height: 22,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.controlFill,
  },
  activeClipLight: { backgroundColor: colors.record },
  clipText: { fontWeight: '700' },
}));
