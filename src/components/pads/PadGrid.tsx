import { useState } from 'react';

import { usePadColors } from '@/src/hooks/usePadColors';
import { usePadSamples } from '@/src/hooks/usePadSamples';
import { getFirstSample, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import { createEmitter, type Emitter } from '@/src/utils/store';

import { PadCell } from './PadCell';
import { PadSurface, type PadTouchProps } from './PadSurface';
import type { PadLightEvent } from './usePadLight';

/** A lower pad has room for its number and its name only. */
const MIN_WAVEFORM_PAD_HEIGHT = 56;

interface PadGridProps extends PadTouchProps {
  pads: readonly Pad[];
  bankIndex: number;
  isPadSelected?(padIndex: number): boolean;
  /** Shows a plus sign on empty pads. */
  isAssignable?: boolean;
  /** Pads to mark as not loaded. */
  unloadedPads?: ReadonlySet<Pad>;
  /** Lights pads that are played by something other than a touch. */
  lights?: Emitter<PadLightEvent>;
}

/** One bank of a kit as a multi-touch 4 × 4 grid. */
export function PadGrid({
  pads,
  isPadSelected,
  isAssignable = false,
  unloadedPads,
  lights: externalLights,
  ...props
}: PadGridProps) {
  const samples = usePadSamples(pads);
  const padColors = usePadColors(pads);
  const [ownLights] = useState(createEmitter<PadLightEvent>);
  const lights = externalLights ?? ownLights;
  const getName = (padIndex: number) => (pads[padIndex].layers.length > 0 ? getPadName(pads[padIndex], samples) : null);
  const isUnloaded = (padIndex: number) => unloadedPads?.has(pads[padIndex]) ?? false;

  return (
    <PadSurface
      {...props}
      lights={lights}
      getLabel={(padIndex) =>
        `Pad ${getPadLabel(padIndex)}, ${getName(padIndex) ?? 'empty'}${pads[padIndex].muted ? ', muted' : ''}${isUnloaded(padIndex) ? ', not loaded' : ''}`
      }
      renderPad={(padIndex, padHeight) => (
        <PadCell
          padIndex={padIndex}
          name={getName(padIndex)}
          sample={getFirstSample(pads[padIndex], samples)}
          color={padColors[padIndex]}
          isMuted={pads[padIndex].muted}
          isUnloaded={isUnloaded(padIndex)}
          isSelected={isPadSelected?.(padIndex) ?? false}
          isAssignable={isAssignable}
          isShort={padHeight < MIN_WAVEFORM_PAD_HEIGHT}
          lights={lights}
        />
      )}
    />
  );
}
