import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/dimensions';
import type { Emitter } from '@/src/utils/store';

const FLASH_HOLD_MS = 70;

export interface PadLightEvent {
  padIndex: number;
  state: 'on' | 'off' | 'flash';
}

/** Returns the animated opacity of the lit face of pad `padIndex`. */
export function usePadLight(lights: Emitter<PadLightEvent>, padIndex: number) {
  const brightness = useSharedValue(0);
  useEffect(() => {
    brightness.set(0);
    return lights.addListener((event) => {
      if (event.padIndex !== padIndex) return;
      if (event.state !== 'off') brightness.set(1);
      if (event.state !== 'on')
        brightness.set(
          withDelay(event.state === 'flash' ? FLASH_HOLD_MS : 0, withTiming(0, { duration: FADE_DURATION_MS })),
        );
    });
  }, [lights, padIndex, brightness]);
  return useAnimatedStyle(() => ({ opacity: brightness.get() }));
}
