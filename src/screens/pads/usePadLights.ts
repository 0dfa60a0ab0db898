import { useEffect, useState } from 'react';

import type { PadLightEvent } from '@/src/components/pads/usePadLight';
import { useEditor } from '@/src/hooks/useEditor';
import { createEmitter, type Emitter } from '@/src/utils/store';

/**
 * Returns an emitter of pad lights that already flashes the sequenced notes of kit `kitId`. With `keyPitches`, it
 * flashes the keys of the selected pad's notes instead.
 */
export function usePadLights(
  kitId: string,
  keyPitches: readonly (number | null)[] | null = null,
): Emitter<PadLightEvent> {
  const { transport, selection } = useEditor();
  const [lights] = useState(createEmitter<PadLightEvent>);
  useEffect(
    () =>
      transport.voiceOnsets.addListener(({ track, pad, pitch }) => {
        if (track.kitId !== kitId || (keyPitches && pad.index !== selection.getState().padIndex)) return;
        lights.emit({ padIndex: keyPitches?.indexOf(pitch) ?? pad.index, state: 'flash' });
      }),
    [transport, selection, kitId, keyPitches, lights],
  );
  return lights;
}
