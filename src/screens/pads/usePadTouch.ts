import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { MAX_VELOCITY } from '@/src/model/limits';
import { isGated } from '@/src/model/pad';
import { patchState } from '@/src/utils/store';

import { usePadSources } from './usePadSources';

const LONG_PRESS_DELAY_MS = 600;

/** Returns the touch-down handler of the pad grid. */
export function usePadTouch(isMuteMode: boolean) {
  const { settings, playHaptic } = useApplication();
  const { commands, selection, transport, triggerPad } = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();
  const { showSourceMenu } = usePadSources();
  const touches = useRef<{ heldCount: number; longPressTimer?: ReturnType<typeof setTimeout> }>({ heldCount: 0 });
  const cancelLongPress = useCallback(() => clearTimeout(touches.current.longPressTimer), []);
  useFocusEffect(useCallback(() => cancelLongPress, [cancelLongPress]));

  return (padIndex: number, velocity: number) => {
    const pad = kit.pads[padIndex];
    const isEmpty = pad.layers.length === 0;
    const releasePad = isMuteMode
      ? null
      : triggerPad(padIndex, settings.getState().isFullLevel ? MAX_VELOCITY : velocity);
    playHaptic('light');
    patchState(selection, { padIndex });
    if (isMuteMode && !isEmpty) commands.setPadMuted(kit.id, padIndex, !pad.muted);

    let hasOpenedEditor = false;
    function handleLongPress() {
      if (transport.getState().recordMode !== 'off') return;
      hasOpenedEditor = true;
      playHaptic('medium');
      router.navigate(getProjectPath('pad'));
    }
    cancelLongPress();
    touches.current.heldCount++;
    // Holding a gated pad, or several pads, is playing.
    if (touches.current.heldCount === 1 && !isMuteMode && (isEmpty || !isGated(pad)))
      touches.current.longPressTimer = setTimeout(handleLongPress, LONG_PRESS_DELAY_MS);

    return () => {
      touches.current.heldCount--;
      cancelLongPress();
      releasePad?.();
      // A stray hit on an empty pad must not interrupt a performance.
      if (isEmpty && !isMuteMode && !hasOpenedEditor && !transport.getState().isPlaying) void showSourceMenu(padIndex);
    };
  };
}
