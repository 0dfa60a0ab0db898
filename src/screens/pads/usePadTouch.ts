import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { HeldPad } from '@/src/editor/padPlayer';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { MAX_VELOCITY } from '@/src/model/limits';
import { isGated } from '@/src/model/pad';
import { patchState } from '@/src/utils/store';

import { usePadSources } from './usePadSources';

const LONG_PRESS_DELAY_MS = 600;

/** Returns the touch handlers of the pad grid, and `playPad` for the keyboard. With `keyPitches`, they take key indexes. */
export function usePadTouch(keyPitches: readonly (number | null)[] | null) {
  const { settings, playHaptic } = useApplication();
  const { commands, selection, transport, padPlayer } = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();
  const { showSourceMenu } = usePadSources();
  const touches = useRef(new Set<{ index: number; heldPad: HeldPad | null }>());
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelLongPress = useCallback(() => clearTimeout(longPressTimer.current), []);
  useFocusEffect(useCallback(() => cancelLongPress, [cancelLongPress]));
  const applyFullLevel = (velocity: number) => (settings.getState().isFullLevel ? MAX_VELOCITY : velocity);

  function playPad(index: number, velocity: number): HeldPad | null {
    const padIndex = keyPitches ? selection.getState().padIndex : index;
    const pitch = keyPitches ? keyPitches[index] : 0;
    const heldPad = pitch === null ? null : padPlayer.pressPad({ padIndex, pitch, velocity });
    patchState(selection, { padIndex });
    return heldPad;
  }

  function togglePadMute(padIndex: number): void {
    const { layers, muted } = kit.pads[padIndex];
    playHaptic('light');
    patchState(selection, { padIndex });
    if (layers.length > 0) commands.setPadMuted(kit.id, padIndex, !muted);
  }

  function onPadDown(index: number, velocity: number) {
    if (padPlayer.modes.getState().padAction === 'mute') return togglePadMute(index);
    const touch = { index, heldPad: playPad(index, applyFullLevel(velocity)) };
    playHaptic('light');
    touches.current.add(touch);
    const pad = keyPitches ? null : kit.pads[index];
    const isEmpty = pad?.layers.length === 0;

    let hasOpenedEditor = false;
    function handleLongPress() {
      if (transport.getState().recordMode !== 'off' || padPlayer.modes.getState().padAction !== 'play') return;
      hasOpenedEditor = true;
      playHaptic('medium');
      transport.extendLookahead();
      router.navigate(getProjectPath('pad'));
    }
    cancelLongPress();
    // Holding a key, a gated pad, or several pads, is playing.
    if (touches.current.size === 1 && pad && (isEmpty || !isGated(pad)))
      longPressTimer.current = setTimeout(handleLongPress, LONG_PRESS_DELAY_MS);

    return () => {
      touches.current.delete(touch);
      cancelLongPress();
      touch.heldPad?.release();
      // A stray hit on an empty pad must not interrupt a performance.
      if (isEmpty && !hasOpenedEditor && !transport.getState().isPlaying) void showSourceMenu(index);
    };
  }

  function onPadMove(index: number, velocity: number): void {
    for (const touch of touches.current) {
      if (touch.index === index) touch.heldPad?.setVelocity?.(applyFullLevel(velocity));
    }
  }

  return { playPad, onPadDown, onPadMove };
}
