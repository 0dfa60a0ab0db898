import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { PILL_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { Waveform } from '@/src/components/Waveform';
import { measureBars } from '@/src/components/waveform-editor/waveformData';
import type { FrameRange, SampleEdit } from '@/src/dsp/sampleEdit';
import { useGrowingCount } from '@/src/hooks/useGrowingCount';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { PAD_COUNT } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';
import { createStylesHook, useColors } from '@/src/theme/useColors';

const THUMBNAIL_BAR_COUNT = 32;

interface SharedProps {
  audio: SampleAudio;
  edit: SampleEdit;
  startPadIndex: number;
  /** Must have a stable identity. */
  onPlay(startFrame: number): void;
}

const SliceTile = memo(function SliceTile({
  audio,
  edit,
  startPadIndex,
  onPlay,
  index,
  start,
  end,
  isSelected,
}: SharedProps & FrameRange & { index: number; isSelected: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  const peaks = useMemo(() => {
    // The last bucket of peaks also holds the attack of the next slice.
    const range = { start, end: Math.max(start + 1, end - audio.pyramid.bucketFrames) };
    return measureBars(audio, edit, range, THUMBNAIL_BAR_COUNT);
  }, [audio, edit, start, end]);
  const hasPad = startPadIndex + index < PAD_COUNT;
  const target = hasPad ? getPadLabel(startPadIndex + index) : 'no pad';
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Slice ${index + 1}, ${target}`}
        onPress={() => onPlay(start)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <AppText
          variant="tool"
          color={isSelected ? 'onAccent' : hasPad ? 'text' : 'warning'}
          isCentered
          numberOfLines={1}
        >
          {index + 1} → {target}
        </AppText>
        <Waveform peaks={peaks} color={isSelected ? colors.onAccent : colors.audio.cyan} style={styles.waveform} />
      </Touchable>
    </View>
  );
});

export function SliceGrid({
  slices,
  selectedIndex,
  ...props
}: SharedProps & { slices: readonly FrameRange[]; selectedIndex: number }) {
  const styles = useStyles();
  // Up to 64 thumbnails change at once, which must not delay a marker or a slider under the finger.
  const shownSlices = useDeferredValue(slices);
  const tileCount = useGrowingCount(shownSlices.length);
  return (
    <View style={styles.grid}>
      {shownSlices.slice(0, tileCount).map((slice, index) => (
        <SliceTile key={index} {...props} {...slice} index={index} isSelected={index === selectedIndex} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4, marginTop: 2 },
  cell: { width: '25%', padding: 4 },
  tile: { padding: 7, gap: 3, borderRadius: PILL_RADIUS, backgroundColor: colors.card },
  selectedTile: { backgroundColor: colors.accentFill },
  waveform: { height: 22 },
}));
