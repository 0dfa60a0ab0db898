import type { NoteRow } from '@/src/edits/noteSteps';
import type { NoteEvent, Project } from '@/src/model/project';
import { getStepTicks } from '@/src/sequencing/gridSteps';
import { getBarTicks, getSongTicks, isTriplet } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';

import type { GridPosition, GridState } from './gridState';

export const LABEL_WIDTH = 54;
export const RULER_HEIGHT = 24;
export const VELOCITY_LANE_HEIGHT = 44;
const MIN_STEP_WIDTH = 30;
const MIN_NOTE_WIDTH = 8;
const ROW_HEIGHTS = { steps: 38, pads: 24, roll: 24 };

/** Points from the top left corner of the cells. The labels have a negative `x` and the ruler a negative `y`. */
export interface Point {
  x: number;
  y: number;
}

export type GridScroll = Pick<GridState, 'scrollTick' | 'scrollRow'>;
export type GridScale = ReturnType<typeof createGridScale>;
export type GridGeometry = ReturnType<typeof createGridGeometry>;

interface GridLayout extends Pick<GridState, 'viewMode' | 'zoom' | 'fitsBar'> {
  project: Project;
  /** From the bottom up. */
  rows: readonly NoteRow[];
  /** The size of the cells in view. */
  width: number;
  height: number;
}

export function countVisibleRows(height: number, viewMode: GridState['viewMode']): number {
  return Math.max(1, Math.round(height / ROW_HEIGHTS[viewMode]));
}

/** Returns the sizes of the grid, none of which depends on the scroll position. */
export function createGridScale({ project, rows, width, height, viewMode, zoom, fitsBar }: GridLayout) {
  const stepTicks = getStepTicks(project);
  const songTicks = getSongTicks(project);
  const groupStepCount = isTriplet(project.quantize) ? 6 : 8;
  const defaultTicks = stepTicks * groupStepCount * Math.max(1, Math.floor(width / MIN_STEP_WIDTH / groupStepCount));
  const visibleTicks = fitsBar
    ? getBarTicks(project.timeSignature)
    : Math.min(songTicks, Math.round(defaultTicks / zoom));
  const tickWidth = width / visibleTicks;
  const visibleRowCount = countVisibleRows(height, viewMode);
  const getRowKey = ({ padIndex, pitch }: NoteRow) => (viewMode === 'roll' ? pitch : padIndex);
  const rowIndexes = new Map(rows.map((row, index) => [getRowKey(row), index]));
  return {
    project,
    rows,
    width,
    height,
    viewMode,
    zoom: defaultTicks / visibleTicks,
    stepTicks,
    /** A swipe comes to rest on a multiple of this. */
    snapTicks: fitsBar ? visibleTicks : stepTicks,
    songTicks,
    tickWidth,
    rowHeight: height / visibleRowCount,
    visibleTicks,
    visibleRowCount,
    getRowIndex: (note: NoteRow) => rowIndexes.get(getRowKey(note)) ?? -1,
    clampScroll: ({ tick, row }: GridPosition): GridScroll => ({
      scrollTick: clamp(tick, 0, songTicks - visibleTicks),
      scrollRow: clamp(row, 0, Math.max(0, rows.length - visibleRowCount)),
    }),
    /** Returns the tick at which the drawing of a note ends. */
    getDrawnEndTick({ id, tick, durationTicks }: NoteEvent, selectedIds: ReadonlySet<string>): number {
      if (viewMode !== 'steps') return tick + Math.max(durationTicks, MIN_NOTE_WIDTH / tickWidth);
      return tick + Math.max(stepTicks, selectedIds.has(id) ? durationTicks : 0);
    },
  };
}

/** Maps between song positions and points for the view, or for a tile of its size, at a scroll position. */
export function createGridGeometry(scale: GridScale, { scrollTick, scrollRow }: GridScroll) {
  const { rows, width, height, tickWidth, rowHeight, visibleTicks, visibleRowCount } = scale;
  return {
    ...scale,
    scale,
    scrollTick,
    scrollRow,
    visibleRange: { startTick: scrollTick, endTick: scrollTick + visibleTicks },
    visibleRows: rows.map((_, row) => row).slice(Math.floor(scrollRow), Math.ceil(scrollRow + visibleRowCount)),
    isTickVisible: (tick: number) => tick >= scrollTick && tick < scrollTick + visibleTicks,
    getX: (tick: number) => (tick - scrollTick) * tickWidth,
    /** Returns the bottom edge of `row`. */
    getY: (row: number) => height - (row - scrollRow) * rowHeight,
    /** Returns the position of the visible cell that is nearest to a point. */
    getPosition: ({ x, y }: Point): GridPosition => ({
      tick: scrollTick + clamp(x, 0, width - 0.5) / tickWidth,
      row: Math.min(rows.length - 0.01, scrollRow + (height - clamp(y, 0.5, height)) / rowHeight),
    }),
    /** Returns the scroll position after the content is dragged by an offset. */
    getDraggedScroll: ({ x, y }: Point) =>
      scale.clampScroll({ tick: scrollTick - x / tickWidth, row: scrollRow + y / rowHeight }),
  };
}
