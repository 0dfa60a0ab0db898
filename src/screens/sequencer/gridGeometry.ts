import type { NoteEvent, Project } from '@/src/model/project';
import { getStepTicks } from '@/src/sequencing/gridSteps';
import { getSongTicks, isTriplet } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';

import type { GridPosition, GridState } from './gridState';

export const LABEL_WIDTH = 54;
export const RULER_HEIGHT = 24;
export const VELOCITY_LANE_HEIGHT = 44;
const MIN_STEP_WIDTH = 30;
const MIN_NOTE_WIDTH = 8;
const ROW_HEIGHTS = { steps: 38, roll: 24 };

/** Points from the top left corner of the cells. The labels have a negative `x` and the ruler a negative `y`. */
export interface Point {
  x: number;
  y: number;
}

export type GridGeometry = ReturnType<typeof createGridGeometry>;

export function countVisibleRows(height: number, viewMode: GridState['viewMode']): number {
  return Math.max(1, Math.round(height / ROW_HEIGHTS[viewMode]));
}

/** Maps between song positions and points for cells of `width` × `height`. `rowPads` has the pad index of each row. */
export function createGridGeometry(
  project: Project,
  state: GridState,
  rowPads: readonly number[],
  width: number,
  height: number,
) {
  const stepTicks = getStepTicks(project);
  const songTicks = getSongTicks(project);
  const groupStepCount = isTriplet(project.quantize) ? 6 : 8;
  const defaultStepCount = groupStepCount * Math.max(1, Math.floor(width / MIN_STEP_WIDTH / groupStepCount));
  const visibleTicks = Math.min(songTicks, Math.round((defaultStepCount * stepTicks) / state.zoom));
  const tickWidth = width / visibleTicks;
  const visibleRowCount = countVisibleRows(height, state.viewMode);
  const rowHeight = height / visibleRowCount;
  const clampScroll = ({ tick, row }: GridPosition) => ({
    scrollTick: clamp(tick, 0, songTicks - visibleTicks),
    scrollRow: clamp(row, 0, Math.max(0, rowPads.length - visibleRowCount)),
  });
  const { scrollTick, scrollRow } = clampScroll({ tick: state.scrollTick, row: state.scrollRow });
  return {
    project,
    width,
    height,
    rowPads,
    stepTicks,
    songTicks,
    tickWidth,
    rowHeight,
    visibleTicks,
    visibleRowCount,
    scrollTick,
    scrollRow,
    isRoll: state.viewMode === 'roll',
    visibleRange: { startTick: scrollTick, endTick: scrollTick + visibleTicks },
    visibleRows: rowPads.map((_, row) => row).slice(Math.floor(scrollRow), Math.ceil(scrollRow + visibleRowCount)),
    isTickVisible: (tick: number) => tick >= scrollTick && tick < scrollTick + visibleTicks,
    getX: (tick: number) => (tick - scrollTick) * tickWidth,
    /** Returns the bottom edge of `row`. */
    getY: (row: number) => height - (row - scrollRow) * rowHeight,
    /** Returns the position of the visible cell that is nearest to a point. */
    getPosition: ({ x, y }: Point): GridPosition => ({
      tick: scrollTick + clamp(x, 0, width - 0.5) / tickWidth,
      row: Math.min(rowPads.length - 0.01, scrollRow + (height - clamp(y, 0.5, height)) / rowHeight),
    }),
    clampScroll,
    /** Returns the scroll position after the content is dragged by an offset. */
    getDraggedScroll: ({ x, y }: Point) =>
      clampScroll({ tick: scrollTick - x / tickWidth, row: scrollRow + y / rowHeight }),
    /** Returns the tick at which the drawing of `note` ends. */
    getDrawnEndTick({ id, tick, durationTicks }: NoteEvent): number {
      if (state.viewMode === 'roll') return tick + Math.max(durationTicks, MIN_NOTE_WIDTH / tickWidth);
      return tick + Math.max(stepTicks, state.selectedIds.has(id) ? durationTicks : 0);
    },
  };
}
