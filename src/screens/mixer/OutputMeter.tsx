import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Surface } from '@/src/components/Surface';
import { Touchable } from '@/src/components/Touchable';
import { getScalePosition, type ValueScale } from '@/src/components/valueScale';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { convertDecibelsToGain } from '@/src/utils/math';
import { createStore } from '@/src/utils/store';
import { formatGain } from '@/src/utils/text';

import { MeterBar } from './MeterBar';
import { useMeterFeed, type PeakReader } from './meterFeed';

const SCALE: ValueScale = { min: 0, max: convertDecibelsToGain(3), scale: 'cubic' };
const [WARNING_POSITION, FULL_SCALE_POSITION] = [0.5, 1].map((peak) => getScalePosition(SCALE, peak));
const ZONES = [
  ['green', WARNING_POSITION],
  ['yellow', FULL_SCALE_POSITION - WARNING_POSITION],
  ['red', 1 - FULL_SCALE_POSITION],
] as const;
const CHANNEL_READERS = [0, 1].map(
  (index): PeakReader =>
    (frame) =>
      frame.outputPeaks[index],
);

function HeldPeak({ peakText }: { peakText: string }) {
  const isOver = peakText.startsWith('+');
  return (
    <View style={styles.peak}>
      <AppText
        variant={isOver ? 'captionStrong' : 'caption'}
        color={isOver ? 'destructive' : 'secondaryText'}
        style={styles.peakText}
      >
        {peakText}
      </AppText>
      {isOver && (
        <AppText variant="tool" color="destructive">
          over
        </AppText>
      )}
    </View>
  );
}

/** Both channels of the mix, with the highest peak since playback started or the meter was tapped. */
export function OutputMeter({ hasLabel }: { hasLabel: boolean }) {
  const colors = useColors();
  const feed = useMeterFeed();
  const isPlaying = useStore(useEditor().transport, (state) => state.isPlaying);
  const [heldPeak] = useState(() => createStore(0));
  const peakText = useStore(heldPeak, formatGain);
  useEffect(
    () => feed.addListener(({ outputPeaks }) => heldPeak.setState(Math.max(heldPeak.getState(), ...outputPeaks))),
    [feed, heldPeak],
  );
  useEffect(() => {
    if (isPlaying) heldPeak.setState(0);
  }, [isPlaying, heldPeak]);

  return (
    <Touchable aria-label={`Output peak ${peakText}. Reset`} onPress={() => heldPeak.setState(0)} style={layout.fill}>
      <Surface style={[layout.row, styles.card]}>
        {hasLabel && <AppText variant="captionStrong">Output</AppText>}
        <View style={styles.bars}>
          {CHANNEL_READERS.map((readPeak, index) => (
            <MeterBar key={index} readPeak={readPeak} scale={SCALE}>
              {ZONES.map(([hue, flex]) => (
                <View key={hue} style={{ flex, backgroundColor: colors.audio[hue] }} />
              ))}
            </MeterBar>
          ))}
        </View>
        <HeldPeak peakText={peakText} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { height: TOUCH_TARGET, paddingHorizontal: 12 },
  bars: { flex: 1, height: 16, gap: 2 },
  peak: { minWidth: 66, alignItems: 'flex-end' },
  peakText: { fontVariant: ['tabular-nums'] },
});
