import { PADS_PER_BANK } from '@/src/model/limits';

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
