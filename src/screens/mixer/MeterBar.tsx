import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getScalePosition, type ValueScale } from '@/src/components/valueScale';
import { createStylesHook } from '@/src/theme/useColors';

import { useMeterFeed, type PeakReader } from './meterFeed';

/** As a part of the bar's length. */
const FALL_PER_FRAME = 0.05;

interface MeterBarProps {
  /** Must keep its identity between renders. */
  readPeak: PeakReader;
  scale: ValueScale;
  /** The colors of the bar at its full length. */
  children: ReactNode;
}

/** A peak meter that fills its parent. It moves by a shared value and never renders for a new level. */
export function MeterBar({ readPeak, scale, children }: MeterBarProps) {
  const styles = useStyles();
  const feed = useMeterFeed();
  const percent = useSharedValue(0);
  useEffect(() => {
    let position = 0;
    return feed.addListener((frame) => {
      const nextPosition = Math.max(getScalePosition(scale, readPeak(frame)), position - FALL_PER_FRAME);
      if (Math.round(nextPosition * 100) !== Math.round(position * 100)) percent.set(Math.round(nextPosition * 100));
      position = nextPosition;
    });
  }, [feed, readPeak, scale, percent]);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${percent.get()}%` }] }));
  return (
    <View style={styles.bar}>
      {children}
      <Animated.View style={[styles.cover, coverStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flex: 1, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.sliderTrack },
}));
