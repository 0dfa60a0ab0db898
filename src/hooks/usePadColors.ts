import { useMemo } from 'react';

import type { Pad } from '@/src/model/pad';
import { getPadHues } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

import { usePadSamples } from './usePadSamples';

/** Returns the color of each of the 64 `pads` of a kit. An empty or muted pad is gray. */
export function usePadColors(pads: readonly Pad[]): string[] {
  const colors = useColors();
  const samples = usePadSamples(pads);
  return useMemo(
    () =>
      getPadHues(pads, samples).map((hue, index) =>
        hue && !pads[index].muted ? colors.audio[hue] : colors.inactiveWaveform,
      ),
    [pads, samples, colors],
  );
}
