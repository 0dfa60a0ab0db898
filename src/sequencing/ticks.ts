import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { BarRange, Project, QuantizeGrid, TimeSignature } from '@/src/model/project';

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

/** Returns the bar, counted from 1, that contains `tick`. */
export function getBarNumber(tick: number, timeSignature: TimeSignature): number {
  return Math.floor(tick / getBarTicks(timeSignature)) + 1;
}

export function countBars({ fromBar, toBar }: BarRange): number {
  return toBar - fromBar + 1;
}

export function getSongTicks({ lengthBars, timeSignature }: Project): number {
  return lengthBars * getBarTicks(timeSignature);
}

export function getSongSeconds(project: Project): number {
  return (getSongTicks(project) * 60) / TICKS_PER_QUARTER / project.bpm;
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

/** Returns the cell that contains `tick` in a grid of `stepTicks`. The grid restarts at each bar line. */
export function getGridCell(tick: number, stepTicks: number, timeSignature: TimeSignature): TickRange {
  const barTicks = getBarTicks(timeSignature);
  const barStartTick = Math.floor(tick / barTicks) * barTicks;
  const startTick = barStartTick + Math.floor((tick - barStartTick) / stepTicks) * stepTicks;
  return { startTick, endTick: Math.min(startTick + stepTicks, barStartTick + barTicks) };
}

/** Returns the grid line nearest to `tick`. */
export function getNearestGridTick(tick: number, grid: QuantizeGrid, timeSignature: TimeSignature): number {
  if (grid === 'off') return tick;
  const { startTick, endTick } = getGridCell(tick, getNoteValueTicks(grid), timeSignature);
  return tick - startTick < endTick - tick ? startTick : endTick;
}

/** Formats `Bar 5` or `Bars 5–8`. */
export function formatBars({ fromBar, toBar }: BarRange): string {
  return fromBar === toBar ? `Bar ${fromBar}` : `Bars ${fromBar}–${toBar}`;
}

/** Formats `tick` as `bar.beat`, both counted from 1. */
export function formatPosition(tick: number, timeSignature: TimeSignature): string {
  const beatIndex = Math.floor(tick / getBeatTicks(timeSignature));
  return `${Math.floor(beatIndex / timeSignature.num) + 1}.${(beatIndex % timeSignature.num) + 1}`;
}
