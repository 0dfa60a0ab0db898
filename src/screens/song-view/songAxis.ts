import { listRegions } from '@/src/edits/sectionEdits';
import type { BarRange, Project } from '@/src/model/project';
import { countBars, formatBars, getBarTicks, getBeatTicks, getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { clamp, roundToMultiple } from '@/src/utils/math';

/** A section, or a run of bars that stands in for one. */
interface SongPart extends BarRange {
  sectionId?: string | null;
  name: string;
  /** The heading of its column: the section's name, or the first bar's number. */
  heading: string;
}

export interface SongColumn extends SongPart, TickRange {
  x: number;
  width: number;
}

/** The horizontal axis that the cells and the lane share. It is linear within each column. */
export interface SongAxis extends TickRange {
  bars: BarRange;
  columns: SongColumn[];
  width: number;
  getX(tick: number): number;
  /** Returns the nearest column edge, or else the nearest line of the finest grid that a finger can hit. */
  getSnappedTick(x: number): number;
}

const MAX_BLOCK_COUNT = 8;
const MIN_COLUMN_WIDTH = 24;
const PREFERRED_COLUMN_WIDTH = 44;
const SNAP_DISTANCE = 6;
export const SIXTEENTH_TICKS = 240;

function createBarsPart({ fromBar, toBar }: BarRange): SongPart {
  return { fromBar, toBar, name: formatBars({ fromBar, toBar }), heading: String(fromBar) };
}

function splitBars({ fromBar, toBar }: BarRange, blockBars: number): SongPart[] {
  return Array.from({ length: Math.ceil(countBars({ fromBar, toBar }) / blockBars) }, (_, index) =>
    createBarsPart({
      fromBar: fromBar + index * blockBars,
      toBar: Math.min(toBar, fromBar + (index + 1) * blockBars - 1),
    }),
  );
}

/** Divides `bars` into their sections, and into blocks of bars where there is no section or only one. */
export function listParts(project: Project, bars: BarRange): SongPart[] {
  const regions = listRegions(project)
    .map((region) => ({
      ...region,
      fromBar: Math.max(region.fromBar, bars.fromBar),
      toBar: Math.min(region.toBar, bars.toBar),
    }))
    .filter((region) => countBars(region) > 0);
  const blockBars = 2 ** Math.max(0, Math.ceil(Math.log2(countBars(bars) / MAX_BLOCK_COUNT)));
  return regions.flatMap((region) =>
    region.sectionId === null || regions.length === 1
      ? splitBars(region, blockBars)
      : { ...region, heading: region.name },
  );
}

/** Joins runs of `parts` if `width` is too small for one column each. */
function groupParts(parts: SongPart[], width: number): SongPart[] {
  if (parts.length <= width / MIN_COLUMN_WIDTH) return parts;
  const runLength = Math.ceil(parts.length / Math.max(2, Math.floor(width / PREFERRED_COLUMN_WIDTH)));
  return Array.from({ length: Math.ceil(parts.length / runLength) }, (_, index) => {
    const [first, ...others] = parts.slice(index * runLength, (index + 1) * runLength);
    const last = others.at(-1);
    if (!last) return first;
    return {
      ...createBarsPart({ fromBar: first.fromBar, toBar: last.toBar }),
      heading: `${first.heading}…`,
    };
  });
}

/** Returns widths in proportion to the parts' lengths, as far as each keeps a width that a finger can hit. */
function getWidths(parts: readonly SongPart[], width: number): number[] {
  const minWidth = Math.min(PREFERRED_COLUMN_WIDTH, width / parts.length);
  const barCounts = parts.map(countBars);
  let freeWidth = width;
  let freeBars = countBars({ fromBar: parts[0].fromBar, toBar: parts[parts.length - 1].toBar });
  for (const barCount of [...barCounts].sort((first, second) => first - second).slice(0, -1)) {
    if ((barCount * freeWidth) / freeBars >= minWidth) break;
    freeWidth -= minWidth;
    freeBars -= barCount;
  }
  return barCounts.map((barCount) => Math.max(minWidth, (barCount * freeWidth) / freeBars));
}

/**
 * Returns the bars that zooming into the column at `columnIndex` shows. A section that is narrower than a touch target
 * keeps as many neighbors as fit at that size; any other column opens alone.
 */
export function getZoomRange({ columns, width }: SongAxis, columnIndex: number): BarRange {
  const fittingCount = Math.max(1, Math.floor(width / PREFERRED_COLUMN_WIDTH));
  const columnCount = columns[columnIndex].sectionId && columns.length > fittingCount ? fittingCount : 1;
  const firstIndex = clamp(columnIndex - Math.floor(columnCount / 2), 0, columns.length - columnCount);
  return { fromBar: columns[firstIndex].fromBar, toBar: columns[firstIndex + columnCount - 1].toBar };
}

export function createSongAxis(project: Project, bars: BarRange, width: number): SongAxis {
  const { timeSignature } = project;
  const parts = groupParts(listParts(project, bars), width);
  let nextX = 0;
  const columns = getWidths(parts, width).map((columnWidth, index) => {
    const column = { ...parts[index], ...getTickRange(parts[index], timeSignature), x: nextX, width: columnWidth };
    nextX += columnWidth;
    return column;
  });
  const getTickWidth = (column: SongColumn) => column.width / (column.endTick - column.startTick);

  return {
    ...getTickRange(bars, timeSignature),
    bars,
    columns,
    width,
    getX(tick) {
      const column = columns.findLast(({ startTick }) => startTick <= tick) ?? columns[0];
      return column.x + (tick - column.startTick) * getTickWidth(column);
    },
    getSnappedTick(x) {
      const column = columns.findLast((candidate) => candidate.x <= x) ?? columns[0];
      if (x - column.x < SNAP_DISTANCE) return column.startTick;
      if (column.x + column.width - x < SNAP_DISTANCE) return column.endTick;
      const stepTicks =
        [SIXTEENTH_TICKS, getBeatTicks(timeSignature)].find((ticks) => ticks * getTickWidth(column) >= SNAP_DISTANCE) ??
        getBarTicks(timeSignature);
      const tick = column.startTick + roundToMultiple((x - column.x) / getTickWidth(column), stepTicks);
      return clamp(tick, column.startTick, column.endTick);
    },
  };
}
