import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { MAX_VELOCITY } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';
import type { Emitter } from '@/src/utils/store';

import { getPadRows, getTouchVelocity, GRID_SIZE, PAD_GAP } from './padLayout';
import { TouchSurface } from './TouchSurface';
import type { PadLightEvent } from './usePadLight';

/** Long enough to hear a gated pad, and shorter than a long press. */
const ACTIVATION_HOLD_MS = 300;

export interface PadTouchProps {
  /** Runs on touch-down, before any render. `velocity` is 127 at the pad's top edge. May return the touch-up handler. */
  onPadDown(padIndex: number, velocity: number): (() => void) | void;
  /** Runs when a held finger slides. It stays with the pad that it landed on, and `velocity` follows its height. */
  onPadMove?(padIndex: number, velocity: number): void;
  /** A screen reader cannot hold a pad, so with this one activation holds it and the next releases it. */
  isLatching?: boolean;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

interface PadSurfaceProps extends PadTouchProps {
  bankIndex: number;
  lights: Emitter<PadLightEvent>;
  getLabel(padIndex: number): string;
  renderPad(padIndex: number, padHeight: number): ReactNode;
}

/** The geometry, touches and screen reader support of 4 × 4 pads. */
export function PadSurface({
  bankIndex,
  lights,
  getLabel,
  renderPad,
  onPadDown,
  onPadMove,
  isLatching = false,
  style,
}: PadSurfaceProps) {
  const { width, height, onLayout } = useLayoutSize();
  const rows = getPadRows(bankIndex);
  const padsByTouchId = useRef(new Map<number, { padIndex: number; row: number }>());
  const [activationReleases] = useState(() => new Map<number, () => void>());
  const rowPitch = (height + PAD_GAP) / GRID_SIZE;
  const getVelocity = (y: number, row: number) => getTouchVelocity(y - row * rowPitch, rowPitch - PAD_GAP);
  useEffect(
    () => () => activationReleases.forEach((release) => release()),
    [activationReleases, isLatching, bankIndex],
  );

  function pressPad(padIndex: number, velocity: number) {
    const releasePad = onPadDown(padIndex, velocity);
    lights.emit({ padIndex, state: 'on' });
    return () => {
      releasePad?.();
      lights.emit({ padIndex, state: 'off' });
    };
  }

  function handleTouchDown(x: number, y: number, touchId: number) {
    const getCell = (position: number, size: number) =>
      clamp(Math.floor(((position + PAD_GAP / 2) * GRID_SIZE) / (size + PAD_GAP)), 0, GRID_SIZE - 1);
    const row = getCell(y, height);
    const padIndex = rows[row][getCell(x, width)];
    padsByTouchId.current.set(touchId, { padIndex, row });
    return pressPad(padIndex, getVelocity(y, row));
  }

  function handleTouchMove(_x: number, y: number, touchId: number) {
    const { padIndex, row } = padsByTouchId.current.get(touchId)!;
    onPadMove?.(padIndex, getVelocity(y, row));
  }

  function activatePad(padIndex: number) {
    const releasePrevious = activationReleases.get(padIndex);
    releasePrevious?.();
    if (releasePrevious && isLatching) return;
    const releasePad = pressPad(padIndex, MAX_VELOCITY);
    const timer = isLatching ? undefined : setTimeout(endActivation, ACTIVATION_HOLD_MS);
    function endActivation() {
      clearTimeout(timer);
      activationReleases.delete(padIndex);
      releasePad();
    }
    activationReleases.set(padIndex, endActivation);
  }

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
            <View
              key={column}
              accessible
              role="button"
              aria-label={getLabel(padIndex)}
              accessibilityHint={isLatching ? 'Holds the pad until you activate it again' : undefined}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => activatePad(padIndex)}
              onAccessibilityTap={() => activatePad(padIndex)}
              style={layout.fill}
            >
              {renderPad(padIndex, rowPitch - PAD_GAP)}
            </View>
          ))}
        </View>
      ))}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({ grid: { gap: PAD_GAP }, row: { flex: 1, flexDirection: 'row', gap: PAD_GAP } });
