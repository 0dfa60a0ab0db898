import { memo, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useEditor } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { getBarTicks, getBeatTicks, getGridCell } from '@/src/sequencing/ticks';
import { createStylesHook } from '@/src/theme/useColors';

import { LABEL_WIDTH, RULER_HEIGHT, type GridGeometry } from './gridGeometry';
import { getGridStore, updateGrid } from './gridState';

const HIDDEN_X = -1;

/** Moves by a shared value. While following, it turns the page when it leaves the view, which is the only render. */
export const Playhead = memo(function Playhead({ geometry }: { geometry: GridGeometry }) {
  const styles = useStyles();
  const editor = useEditor();
  const { transport } = editor;
  const gridStore = getGridStore(editor);
  const { isPlaying } = useStore(transport);
  const requestedTick = useStore(gridStore, (state) => state.requestedTick);
  const x = useSharedValue(HIDDEN_X);

  function drawPlayhead() {
    const tick = transport.getDisplayedTick();
    x.set(geometry.isTickVisible(tick) ? geometry.getX(tick) : HIDDEN_X);
  }

  const scrollToTick = useStableCallback((tick: number) => {
    if (geometry.isTickVisible(tick) || tick >= geometry.songTicks) return;
    const { timeSignature } = geometry.project;
    const pageTicks =
      [getBarTicks(timeSignature), getBeatTicks(timeSignature)].find((ticks) => ticks <= geometry.visibleTicks) ??
      geometry.stepTicks;
    updateGrid(editor, { scrollTick: getGridCell(tick, pageTicks, timeSignature).startTick });
  });

  useLayoutEffect(drawPlayhead);
  useAnimationFrames(isPlaying, () => {
    if (gridStore.getState().follow === 'on') scrollToTick(transport.getDisplayedTick());
    drawPlayhead();
  });
  useEffect(() => {
    if (requestedTick !== null) scrollToTick(requestedTick);
    updateGrid(editor, { requestedTick: null });
  }, [editor, requestedTick, scrollToTick]);

  const style = useAnimatedStyle(() => ({
    opacity: x.get() === HIDDEN_X ? 0 : 1,
    transform: [{ translateX: x.get() }],
  }));
  return (
    <Animated.View style={[styles.line, style]}>
      <View style={styles.head} />
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    left: LABEL_WIDTH - 1,
    top: RULER_HEIGHT - 2,
    bottom: 0,
    width: 2,
    backgroundColor: colors.accentFill,
  },
  head: {
    position: 'absolute',
    left: -3,
    top: -4,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.accentFill,
  },
}));
