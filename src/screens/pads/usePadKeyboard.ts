import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dialogStack } from '@/src/components/dialogs/dialogStack';
import type { PadLightEvent } from '@/src/components/pads/usePadLight';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { MAX_VELOCITY, PADS_PER_BANK } from '@/src/model/limits';
import { patchState, type Emitter } from '@/src/utils/store';

/** Physical keys in pad order: the four rows at the left of the keyboard, from the bottom up. */
const PAD_KEY_CODES = [...'ZXCVASDFQWER']
  .map((letter) => `Key${letter}`)
  .concat([1, 2, 3, 4].map((digit) => `Digit${digit}`));

/** Plays the pads of `bankIndex` from a hardware keyboard while the screen has focus. */
export function usePadKeyboard(bankIndex: number, lights: Emitter<PadLightEvent>): void {
  const { hardwareKeyboard } = useApplication().services;
  const editor = useEditor();

  useFocusEffect(
    useCallback(() => {
      const releasesByCode = new Map<string, () => void>();

      function pressPad(padIndex: number) {
        const releasePad = editor.triggerPad(padIndex, MAX_VELOCITY);
        lights.emit({ padIndex, state: 'on' });
        patchState(editor.selection, { padIndex });
        return () => {
          releasePad();
          lights.emit({ padIndex, state: 'off' });
        };
      }

      const removeListener = hardwareKeyboard?.addKeyListener((code, isDown) => {
        releasesByCode.get(code)?.();
        releasesByCode.delete(code);
        if (!isDown || dialogStack.getState().length > 0 || !PAD_KEY_CODES.includes(code)) return false;
        releasesByCode.set(code, pressPad(bankIndex * PADS_PER_BANK + PAD_KEY_CODES.indexOf(code)));
        return true;
      });
      return () => {
        removeListener?.();
        releasesByCode.forEach((releaseKey) => releaseKey());
      };
    }, [hardwareKeyboard, editor, bankIndex, lights]),
  );
}
