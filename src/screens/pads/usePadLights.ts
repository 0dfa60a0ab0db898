import { useEffect, useState } from 'react';

import type { PadLightEvent } from '@/src/components/pads/usePadLight';
import { useEditor } from '@/src/hooks/useEditor';
import { createEmitter, type Emitter } from '@/src/utils/store';

/** Returns an emitter of pad lights that already flashes the sequenced notes of kit `kitId`. */
export function usePadLights(kitId: string): Emitter<PadLightEvent> {
  const { transport } = useEditor();
  const [lights] = useState(createEmitter<PadLightEvent>);
  useEffect(
    () =>
      transport.voiceOnsets.addListener(({ track, pad }) => {
        if (track.kitId === kitId) lights.emit({ padIndex: pad.index, state: 'flash' });
      }),
    [transport, kitId, lights],
  );
  return lights;
}
