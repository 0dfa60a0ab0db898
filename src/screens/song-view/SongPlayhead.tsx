import { useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { createStylesHook } from '@/src/theme/useColors';

import { useSongLayout } from './songViewState';

/** A line across the cells, from `top` down. It moves by a shared value. */
export function SongPlayhead({ top }: { top: number }) {
  const { transport } = useEditor();
  const { axis, labelWidth } = useSongLayout();
  const { isPlaying } = useStore(transport);
  const x = useSharedValue<number | null>(null);

  function drawPlayhead() {
    const tick = transport.getDisplayedTick();
    x.set(tick >= axis.startTick && tick < axis.endTick ? Math.round(axis.getX(tick) * 2) / 2 : null);
  }

  useLayoutEffect(drawPlayhead);
  useAnimationFrames(isPlaying, drawPlayhead);
  const position = useAnimatedStyle(() => ({
    opacity: x.get() === null ? 0 : 1,
    transform: [{ translateX: x.get() ?? 0 }],
  }));
  return <Animated.View style={[useStyles().line, { top, left: labelWidth - 1 }, position]} />;
}

const useStyles = createStylesHook((colors) => ({
  line: { position: 'absolute', bottom: 2, width: 2, backgroundColor: colors.accent, pointerEvents: 'none' },
}));
