import { MAX_VELOCITY, PADS_PER_BANK } from '@/src/model/limits';
import { clamp } from '@/src/utils/math';

export const GRID_SIZE = 4;
export const PAD_GAP = 8;

/** Returns the pad indexes of a bank as displayed: rows from top to bottom, with pad 01 at the bottom left. */
export function getPadRows(bankIndex: number): number[][] {
  return Array.from({ length: GRID_SIZE }, (_, row) =>
    Array.from(
      { length: GRID_SIZE },
      (__, column) => bankIndex * PADS_PER_BANK + (GRID_SIZE - 1 - row) * GRID_SIZE + column,
    ),
  );
}

/** Returns 127 for a touch at the top edge of a pad, where `y` is 0, down to 1 at its bottom edge. */
export function getTouchVelocity(y: number, padHeight: number): number {
  return Math.round(MAX_VELOCITY - clamp(y / padHeight, 0, 1) * (MAX_VELOCITY - 1));
}
