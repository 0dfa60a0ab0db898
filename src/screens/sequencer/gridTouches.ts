import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getStepNotes, isOnRow, type NoteRow } from '@/src/edits/noteSteps';
import { MAX_VELOCITY } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';
import { getStep, listSteps } from '@/src/sequencing/gridSteps';
import { patchState } from '@/src/utils/store';

import type { GridGeometry, Point } from './gridGeometry';
import type { GridPosition } from './gridState';
import type { NoteSource } from './visibleNotes';

const AUDITION_MS = 200;

/** What the note grid shows at the time of a touch event. */
export interface GridView {
  editor: ProjectEditor;
  geometry: GridGeometry;
  source: NoteSource;
  /** The notes on the visible rows that overlap the visible steps, ordered by tick. */
  visibleNotes: readonly NoteEvent[];
}

export interface GridDrag {
  /** `momentum` keeps scrolling after the release; `edge` scrolls while the finger is outside the cells. */
  scrolling?: 'momentum' | 'edge';
  updateDrag(point: Point, view: GridView): void;
  finishDrag?(): void;
}

export function getRow({ rows }: GridGeometry, { row }: GridPosition): NoteRow {
  return rows[Math.floor(row)];
}

/** Returns the notes at `point`: the topmost drawn there with any on its row and tick, or else those of the step. */
export function findNotes({ geometry, source, visibleNotes }: GridView, point: Point): NoteEvent[] {
  const position = geometry.getPosition(point);
  const rowNotes = visibleNotes.filter((note) => isOnRow(note, getRow(geometry, position)));
  const drawnNote = rowNotes.findLast(
    (note) => note.tick <= position.tick && position.tick < geometry.getDrawnEndTick(note, source.selectedIds),
  );
  if (drawnNote) return rowNotes.filter((note) => note.tick === drawnNote.tick);
  const { project } = geometry;
  return project.quantize === 'off' ? [] : getStepNotes(project, rowNotes, getStep(project, position.tick).startTick);
}

/** Returns the start of every step from one point to another, so that a fast drag skips none. */
export function listCrossedSteps(geometry: GridGeometry, ...points: [Point, Point]): number[] {
  const ticks = points.map((point) => geometry.getPosition(point).tick);
  const range = { startTick: Math.min(...ticks), endTick: getStep(geometry.project, Math.max(...ticks)).endTick };
  return listSteps(geometry.project, range).map((step) => step.startTick);
}

/** Selects the pad of a row or note and, unless the song is playing, sounds it briefly at that pitch. */
export function auditionRow(editor: ProjectEditor, { padIndex, pitch }: NoteRow, velocity = MAX_VELOCITY): void {
  patchState(editor.selection, { padIndex });
  if (!editor.transport.getState().isPlaying)
    setTimeout(editor.triggerPad(padIndex, velocity, pitch ?? 0), AUDITION_MS);
}
