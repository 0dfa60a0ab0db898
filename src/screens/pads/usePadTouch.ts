import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { MAX_VELOCITY } from '@/src/model/limits';
import { updatePad } from '@/src/sequencing/songEdits';
import { patchState } from '@/src/utils/store';

import { usePadSources } from './usePadSources';

/** Returns the touch-down handler of the pad grid. */
export function usePadTouch(isMuteMode: boolean) {
  const { settings, playHaptic } = useApplication();
  const { song, selection, transport, triggerPad } = useEditor();
  const kit = useSelectedKit();
  const { showSourceMenu } = usePadSources();

  return (padIndex: number, velocity: number) => {
    const pad = kit.pads[padIndex];
    const isEmpty = pad.layers.length === 0;
    const releasePad = isMuteMode
      ? null
      : triggerPad(padIndex, settings.getState().isFullLevel ? MAX_VELOCITY : velocity);
    playHaptic('light');
    patchState(selection, { padIndex });
    if (isMuteMode && !isEmpty)
      song.applyEdit((current) => updatePad(current, kit.id, padIndex, { muted: !pad.muted }));
    return () => {
      releasePad?.();
      // A stray hit on an empty pad must not interrupt a performance.
      if (isEmpty && !isMuteMode && !transport.getState().isPlaying) void showSourceMenu(padIndex);
    };
  };
}
