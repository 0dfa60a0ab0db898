import { useCallback, useRef } from 'react';

import { createKitAudition, type KitAudition } from '@/src/editor/kitAudition';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useEditor } from '@/src/hooks/useEditor';
import { MAX_VELOCITY } from '@/src/model/limits';
import { getBankIndex, type Pad } from '@/src/model/pad';

/** Keeps the sounds of one bank of `pads` loaded and playable. */
export function useKitAudition(pads: readonly Pad[], bankIndex: number) {
  const { settings, playHaptic } = useApplication();
  const editor = useEditor();
  const auditionRef = useRef<KitAudition>(null);
  const openAudition = useCallback(
    (signal: AbortSignal) => {
      const audition = createKitAudition(
        editor,
        pads.filter((pad) => getBankIndex(pad.index) === bankIndex),
      );
      auditionRef.current = audition;
      signal.addEventListener('abort', audition.close);
      return audition.loadSounds();
    },
    [editor, pads, bankIndex],
  );
  const { isPending, error, reloadValue } = useAsyncValue(openAudition);

  function triggerPad(padIndex: number, velocity: number) {
    const releasePad = auditionRef.current?.triggerPad(
      padIndex,
      settings.getState().isFullLevel ? MAX_VELOCITY : velocity,
    );
    playHaptic('light');
    return releasePad;
  }

  return { triggerPad, isLoading: isPending, error, reloadSounds: reloadValue };
}
