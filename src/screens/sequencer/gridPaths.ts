import { MAX_VELOCITY } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';
import { listSteps } from '@/src/sequencing/gridSteps';
import { getBarTicks, getBeatTicks } from '@/src/sequencing/ticks';

import { VELOCITY_BAR_HEIGHT } from './gridActions';
import { VELOCITY_LANE_HEIGHT, type GridGeometry } from './gridGeometry';
import { isBlackKey } from './pianoKeys';

/** Below this step width, one cell stands for a group of steps. */
const MIN_CELL_WIDTH = 7;
const VELOCITY_BAR_WIDTH = 5;

const roundPoints = (value: number) => Math.round(value * 10) / 10;

function drawRoundedRect(x: number, y: number, width: number, height: number, maxRadius: number): string {
  const radius = roundPoints(Math.min(maxRadius, width / 2, height / 2));
  const [innerWidth, innerHeight] = [roundPoints(width - 2 * radius), roundPoints(height - 2 * radius)];
  return (
    `M${roundPoints(x + radius)} ${roundPoints(y)}h${innerWidth}q${radius} 0 ${radius} ${radius}v${innerHeight}` +
    `q0 ${radius} ${-radius} ${radius}h${-innerWidth}q${-radius} 0 ${-radius} ${-radius}v${-innerHeight}` +
    `q0 ${-radius} ${radius} ${-radius}z`
  );
}

function drawCell(geometry: GridGeometry, row: number, startTick: number, endTick: number): string {
  const { viewMode, stepTicks, tickWidth, rowHeight } = geometry;
  const stepWidth = stepTicks * tickWidth;
  const rowGap = viewMode === 'steps' ? 3 : 1.5;
  const columnGap = Math.min(rowGap, Math.max(1, stepWidth / 8));
  // A long note is cut just outside the view.
  const left = Math.max(-stepWidth - 8, geometry.getX(startTick)) + columnGap / 2;
  const right = Math.min(geometry.width + stepWidth + 8, geometry.getX(endTick)) - columnGap / 2;
  const radius = Math.min(viewMode === 'steps' ? 7 : 3, stepWidth / 4);
  return drawRoundedRect(
    left,
    geometry.getY(row + 1) + rowGap / 2,
    Math.max(1.5, right - left),
    rowHeight - rowGap,
    radius,
  );
}

/** Returns two paths of empty cells, which alternate by beat, or by bar when a beat has no room for several steps. */
export function drawCells(geometry: GridGeometry): [string, string] {
  const { project, stepTicks, tickWidth, visibleRange, visibleRows } = geometry;
  const beatTicks = getBeatTicks(project.timeSignature);
  const barTicks = getBarTicks(project.timeSignature);
  const cellTicks = [stepTicks, beatTicks].find((ticks) => ticks * tickWidth >= MIN_CELL_WIDTH) ?? barTicks;
  const groupTicks = beatTicks >= 2 * cellTicks ? beatTicks : barTicks;
  const paths: [string, string] = ['', ''];
  for (const { startTick, endTick } of listSteps(project, visibleRange, cellTicks)) {
    for (const row of visibleRows)
      paths[Math.floor(startTick / groupTicks) % 2] += drawCell(geometry, row, startTick, endTick);
  }
  return paths;
}

/** Returns bands over the piano roll's rows of black keys. */
export function drawBlackKeyRows({ rows, visibleRows, width, rowHeight, getY }: GridGeometry): string {
  return visibleRows
    .filter((row) => isBlackKey(rows[row].pitch ?? 0))
    .map((row) => drawRoundedRect(0, getY(row + 1), width, rowHeight, 0))
    .join('');
}

export function drawNote(geometry: GridGeometry, note: NoteEvent, selectedIds: ReadonlySet<string>): string {
  return drawCell(geometry, geometry.getRowIndex(note), note.tick, geometry.getDrawnEndTick(note, selectedIds));
}

export function drawResizeHandle(geometry: GridGeometry, note: NoteEvent, selectedIds: ReadonlySet<string>): string {
  const centerY = geometry.getY(geometry.getRowIndex(note) + 0.5);
  return drawRoundedRect(geometry.getX(geometry.getDrawnEndTick(note, selectedIds)) - 5, centerY - 7, 7, 14, 3.5);
}

/** Returns a dash in the cell of `note` whose height shows its pitch among the `pitchLimit` semitones each way. */
export function drawPitchMark(geometry: GridGeometry, note: NoteEvent, pitchLimit: number): string {
  const stepWidth = geometry.stepTicks * geometry.tickWidth;
  const y = geometry.getY(geometry.getRowIndex(note) + 0.5 + (0.33 * note.pitch) / pitchLimit);
  return drawRoundedRect(geometry.getX(note.tick) + stepWidth / 4, y - 1.25, stepWidth / 2, 2.5, 1.25);
}

/** Returns the velocity bar of each of `notes`, which are ordered by tick. Bars of one tick stand side by side. */
export function drawVelocityBars(geometry: GridGeometry, notes: readonly NoteEvent[]): string[] {
  const stepWidth = geometry.stepTicks * geometry.tickWidth;
  const bars: string[] = [];
  while (bars.length < notes.length) {
    const startIndex = bars.length;
    const { tick } = notes[startIndex];
    let barCount = 1;
    while (notes[startIndex + barCount]?.tick === tick) barCount++;
    const pitch = Math.min(VELOCITY_BAR_WIDTH + 1, stepWidth / barCount);
    for (let index = 0; index < barCount; index++) {
      const height = Math.max(3, (VELOCITY_BAR_HEIGHT * notes[startIndex + index].velocity) / MAX_VELOCITY);
      const x = geometry.getX(tick) + stepWidth / 2 + (index - barCount / 2) * pitch + 0.5;
      bars.push(drawRoundedRect(x, VELOCITY_LANE_HEIGHT - height, Math.max(1, pitch - 1), height, 2.5));
    }
  }
  return bars;
}
