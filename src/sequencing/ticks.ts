import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { BarRange, QuantizeGrid, TimeSignature } from '@/src/model/project';

/** `endTick` is exclusive. */
export interface TickRange {
  startTick: number;
  endTick: number;
}

const TICKS_PER_WHOLE_NOTE = TICKS_PER_QUARTER * 4;

export function getBeatTicks(timeSignature: TimeSignature): number {
  return TICKS_PER_WHOLE_NOTE / timeSignature.den;
}

export function getBarTicks(timeSignature: TimeSignature): number {
  return timeSignature.num * getBeatTicks(timeSignature);
}

export function getTickRange({ fromBar, toBar }: BarRange, timeSignature: TimeSignature): TickRange {
  const barTicks = getBarTicks(timeSignature);
  return { startTick: (fromBar - 1) * barTicks, endTick: toBar * barTicks };
}

export function isTriplet(noteValue: string): boolean {
  return noteValue.endsWith('T');
}

/** Returns the length of a note value such as `1/16`, `1/8T` or `2/1`. */
export function getNoteValueTicks(noteValue: `${number}/${number}${'' | 'T'}`): number {
  const [numerator, denominator] = noteValue.split('/').map((part) => parseInt(part, 10));
  const ticks = (TICKS_PER_WHOLE_NOTE * numerator) / denominator;
  return isTriplet(noteValue) ? (ticks * 2) / 3 : ticks;
}

/** Returns the grid line nearest to `tick`. The grid restarts at each bar line. */
export function getNearestGridTick(tick: number, grid: QuantizeGrid, timeSignature: TimeSignature): number {
  if (grid === 'off') return tick;
  const stepTicks = getNoteValueTicks(grid);
  const barTicks = getBarTicks(timeSignature);
  const barStartTick = Math.floor(tick / barTicks) * barTicks;
  const previousTick = barStartTick + Math.floor((tick - barStartTick) / stepTicks) * stepTicks;
  const nextTick = Math.min(previousTick + stepTicks, barStartTick + barTicks);
  return tick - previousTick < nextTick - tick ? previousTick : nextTick;
}

/** Formats `tick` as `bar.beat`, both counted from 1. */
export function formatPosition(tick: number, timeSignature: TimeSignature): string {
  const beatIndex = Math.floor(tick / getBeatTicks(timeSignature));
  return `${Math.floor(beatIndex / timeSignature.num) + 1}.${(beatIndex % timeSignature.num) + 1}`;
}
