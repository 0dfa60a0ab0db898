import { useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSamples } from '@/src/hooks/useApplication';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePadColors } from '@/src/hooks/usePadColors';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { MAX_VELOCITY } from '@/src/model/limits';
import { getFirstSample, getPadName, type Pad } from '@/src/model/pad';
import { clamp } from '@/src/utils/math';
import { createEmitter, type Emitter } from '@/src/utils/store';

import { PadCell } from './PadCell';
import { getPadRows, getTouchVelocity, GRID_SIZE, PAD_GAP } from './padLayout';
import { TouchSurface } from './TouchSurface';
import type { PadLightEvent } from './usePadLight';

type ReleaseTouch = (() => void) | void;

interface PadGridProps {
  pads: readonly Pad[];
  bankIndex: number;
  isPadSelected?(padIndex: number): boolean;
  /** Shows a plus sign on empty pads. */
  isAssignable?: boolean;
  /** Lights pads that are played by something other than a touch. */
  lights?: Emitter<PadLightEvent>;
  /** Runs on touch-down, before any render. `velocity` is 127 at the pad's top edge. May return the touch-up handler. */
  onPadDown(padIndex: number, velocity: number): ReleaseTouch;
  /** Runs when a held finger slides. It stays with the pad that it landed on, and `velocity` follows its height. */
  onPadMove?(padIndex: number, velocity: number): void;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** One bank of a kit as a multi-touch 4 × 4 grid. */
export function PadGrid({
  pads,
  bankIndex,
  isPadSelected,
  isAssignable = false,
  lights: externalLights,
  onPadDown,
  onPadMove,
  style,
}: PadGridProps) {
  const samples = useSamples();
  const padColors = usePadColors(pads);
  const { width, height, onLayout } = useLayoutSize();
  const [ownLights] = useState(createEmitter<PadLightEvent>);
  const lights = externalLights ?? ownLights;
  const rows = getPadRows(bankIndex);
  const padsByTouchId = useRef(new Map<number, { padIndex: number; row: number }>());
  const rowPitch = (height + PAD_GAP) / GRID_SIZE;
  const getVelocity = (y: number, row: number) => getTouchVelocity(y - row * rowPitch, rowPitch - PAD_GAP);

  function handleTouchDown(x: number, y: number, touchId: number) {
    const getCell = (position: number, size: number) =>
      clamp(Math.floor(((position + PAD_GAP / 2) * GRID_SIZE) / (size + PAD_GAP)), 0, GRID_SIZE - 1);
    const row = getCell(y, height);
    const padIndex = rows[row][getCell(x, width)];
    const releasePad = onPadDown(padIndex, getVelocity(y, row));
    padsByTouchId.current.set(touchId, { padIndex, row });
    lights.emit({ padIndex, state: 'on' });
    return () => {
      releasePad?.();
      lights.emit({ padIndex, state: 'off' });
    };
  }
  function handleTouchMove(_x: number, y: number, touchId: number) {
    const { padIndex, row } = padsByTouchId.current.get(touchId)!;
    onPadMove?.(padIndex, getVelocity(y, row));
  }
  const activatePad = useStableCallback((padIndex: number) => onPadDown(padIndex, MAX_VELOCITY)?.());

  return (
    <TouchSurface
      onFingerDown={handleTouchDown}
      onFingerMove={handleTouchMove}
      onLayout={onLayout}
      style={[styles.grid, style]}
    >
      {rows.map((padIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {padIndexes.map((padIndex, column) => (
            <PadCell
              key={column}
              padIndex={padIndex}
              name={pads[padIndex].layers.length > 0 ? getPadName(pads[padIndex], samples) : null}
              sample={getFirstSample(pads[padIndex], samples)}
              color={padColors[padIndex]}
              isMuted={pads[padIndex].muted}
              isSelected={isPadSelected?.(padIndex) ?? false}
              isAssignable={isAssignable}
              lights={lights}
              onActivate={activatePad}
            />
          ))}
        </View>
      ))}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({ grid: { gap: PAD_GAP }, row: { flex: 1, flexDirection: 'row', gap: PAD_GAP } });
