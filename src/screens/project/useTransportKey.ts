import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dialogStack } from '@/src/components/dialogs/dialogStack';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';

/** Starts and stops playback with the space bar of a hardware keyboard while the screen has focus. */
export function useTransportKey(): void {
  const { hardwareKeyboard } = useApplication().services;
  const { togglePlayback } = useEditor();
  useFocusEffect(
    useCallback(
      () =>
        hardwareKeyboard?.addKeyListener((code, isDown) => {
          if (code !== 'Space' || !isDown || dialogStack.getState().length > 0) return false;
          togglePlayback();
          return true;
        }),
      [hardwareKeyboard, togglePlayback],
    ),
  );
}
