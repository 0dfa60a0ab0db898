import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dialogStack } from '@/src/components/dialogs/dialogStack';
import type { PadLightEvent } from '@/src/components/pads/usePadLight';
import type { HeldPad } from '@/src/editor/padPlayer';
import { useApplication } from '@/src/hooks/useApplication';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { MAX_VELOCITY, PADS_PER_BANK } from '@/src/model/limits';
import type { Emitter } from '@/src/utils/store';

/** Physical keys in pad order: the four rows at the left of the keyboard, from the bottom up. */
const PAD_KEY_CODES = [...'ZXCVASDFQWER']
  .map((letter) => `Key${letter}`)
  .concat([1, 2, 3, 4].map((digit) => `Digit${digit}`));

/** Plays the pads of `bankIndex` from a hardware keyboard while the screen has focus. */
export function usePadKeyboard(
  bankIndex: number,
  lights: Emitter<PadLightEvent>,
  playPad: (padIndex: number, velocity: number) => HeldPad | null,
): void {
  const { hardwareKeyboard } = useApplication().services;
  const pressKey = useStableCallback((code: string) => {
    const padIndex = bankIndex * PADS_PER_BANK + PAD_KEY_CODES.indexOf(code);
    const heldPad = playPad(padIndex, MAX_VELOCITY);
    lights.emit({ padIndex, state: 'on' });
    return () => {
      heldPad?.release();
      lights.emit({ padIndex, state: 'off' });
    };
  });

  useFocusEffect(
    useCallback(() => {
      const releasesByCode = new Map<string, () => void>();
      const removeListener = hardwareKeyboard?.addKeyListener((code, isDown) => {
        releasesByCode.get(code)?.();
        releasesByCode.delete(code);
        if (!isDown || dialogStack.getState().length > 0 || !PAD_KEY_CODES.includes(code)) return false;
        releasesByCode.set(code, pressKey(code));
        return true;
      });
      return () => {
        removeListener?.();
        releasesByCode.forEach((releaseKey) => releaseKey());
      };
    }, [hardwareKeyboard, pressKey]),
  );
}
