import type { Project, QuantizeGrid, StraightGrid } from '@/src/model/project';

import { getBarTicks, getNoteValueTicks, isTriplet } from './ticks';

export interface SwingMapping {
  /** Maps a stored tick to the tick at which it plays. */
  applySwing(tick: number): number;
  /** The inverse of `applySwing`. */
  removeSwing(tick: number): number;
}

/**
 * Swing moves the midpoint of each pair of grid steps and stretches time linearly on both sides of it.
 * Pairs restart at each bar line; a pair that the bar line cuts keeps its end on that line.
 */
export function createSwingMapping(project: Pick<Project, 'swing' | 'swingGrid' | 'timeSignature'>): SwingMapping {
  const barTicks = getBarTicks(project.timeSignature);
  const stepTicks = getNoteValueTicks(project.swingGrid);
  const swungStepTicks = (stepTicks * project.swing) / 50;

  function moveMidpoint(tick: number, sourceMidpoint: number, targetMidpoint: number): number {
    if (sourceMidpoint === targetMidpoint || tick < 0) return tick;
    const barOffset = tick % barTicks;
    const pairOffset = barOffset % (2 * stepTicks);
    const pairTicks = Math.min(2 * stepTicks, barTicks - (barOffset - pairOffset));
    if (pairTicks <= swungStepTicks) return tick;
    const mappedOffset =
      pairOffset <= sourceMidpoint
        ? (pairOffset * targetMidpoint) / sourceMidpoint
        : pairTicks - ((pairTicks - pairOffset) * (pairTicks - targetMidpoint)) / (pairTicks - sourceMidpoint);
    return tick - pairOffset + mappedOffset;
  }

  return {
    applySwing: (tick) => moveMidpoint(tick, stepTicks, swungStepTicks),
    removeSwing: (tick) => moveMidpoint(tick, swungStepTicks, stepTicks),
  };
}

/** Tests whether notes that are placed on `grid` bypass swing: triplets do, and so does a roll finer than `swingGrid`. */
export function shouldBypassSwing(grid: QuantizeGrid, swingGrid: StraightGrid, entry: 'note' | 'roll'): boolean {
  if (grid === 'off') return false;
  return isTriplet(grid) || (entry === 'roll' && getNoteValueTicks(grid) < getNoteValueTicks(swingGrid));
}
