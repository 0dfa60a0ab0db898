import { createStepNote, getStepNotes, isOnRow } from '@/src/edits/noteSteps';
import { MAX_VELOCITY } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';
import { getStep } from '@/src/sequencing/gridSteps';
import { clamp } from '@/src/utils/math';

import { VELOCITY_LANE_HEIGHT, type Point } from './gridGeometry';
import { getGridStore, getSelectedNotes, selectNotes, updateGrid } from './gridState';
import { auditionRow, findNotes, getRow, listCrossedSteps, type GridDrag, type GridView } from './gridTouches';
import { startSelectionDrag } from './selectionDrags';

/** The height of the bar of a note with full velocity. */
export const VELOCITY_BAR_HEIGHT = VELOCITY_LANE_HEIGHT - 6;

/** Scrolls along the axis of the first movement only, so that the rows stay in place during a sideways swipe. */
function startScrollDrag({ editor, geometry }: GridView, start: Point): GridDrag {
  let isHorizontal: boolean | undefined;
  return {
    scrolling: 'momentum',
    updateDrag(point) {
      const [x, y] = [point.x - start.x, point.y - start.y];
      isHorizontal ??= Math.abs(x) > Math.abs(y);
      updateGrid(editor, geometry.getDraggedScroll(isHorizontal ? { x, y: 0 } : { x: 0, y }));
    },
  };
}

function startPaintDrag({ editor, geometry }: GridView, start: Point): GridDrag {
  const row = getRow(geometry, geometry.getPosition(start));
  auditionRow(editor, row);
  return {
    updateDrag: (point) =>
      editor.commands.paintSteps(editor.getSelectedTrack().id, row, listCrossedSteps(geometry, start, point)),
  };
}

/** Erases `touchedNotes` and each note on their row whose drawing the finger crosses. */
function startEraseDrag(
  { editor, geometry, source, visibleNotes }: GridView,
  start: Point,
  touchedNotes: NoteEvent[],
): GridDrag {
  const origin = geometry.getPosition(start);
  const remainingNotes = new Set(visibleNotes.filter((note) => isOnRow(note, getRow(geometry, origin))));
  return {
    updateDrag(point) {
      const ticks = [origin.tick, geometry.getPosition(point).tick];
      const isCrossed = (note: NoteEvent) =>
        note.tick <= Math.max(...ticks) && geometry.getDrawnEndTick(note, source.selectedIds) > Math.min(...ticks);
      const notes = [...remainingNotes].filter((note) => touchedNotes.includes(note) || isCrossed(note));
      for (const note of notes) remainingNotes.delete(note);
      editor.commands.eraseNotes(editor.getSelectedTrack().id, notes);
    },
  };
}

/** Fills the steps that the finger crosses, or erases if it started on a note. It stays on its first row. */
function startStrokeDrag(view: GridView, start: Point): GridDrag {
  const touchedNotes = findNotes(view, start);
  return touchedNotes.length > 0 ? startEraseDrag(view, start, touchedNotes) : startPaintDrag(view, start);
}

/**
 * Sets the velocity of each step that the finger enters. With a selection it changes the selected notes, on any
 * row; otherwise, where several pads share a step, the selected pad's note takes priority.
 */
function startVelocityDrag({ editor }: GridView, start: Point): GridDrag {
  const selectedIds = new Set(getSelectedNotes(editor).map((note) => note.id));
  const { padIndex } = editor.selection.getState();
  let previousPoint = start;
  return {
    updateDrag(point, { geometry, source, visibleNotes }) {
      const level = (geometry.height + VELOCITY_LANE_HEIGHT - point.y) / VELOCITY_BAR_HEIGHT;
      const velocity = clamp(Math.round(level * MAX_VELOCITY), 1, MAX_VELOCITY);
      const notes = listCrossedSteps(geometry, previousPoint, point).flatMap((stepTick) => {
        const stepNotes = getStepNotes(geometry.project, selectedIds.size > 0 ? source.notes : visibleNotes, stepTick);
        if (selectedIds.size > 0) return stepNotes.filter((note) => selectedIds.has(note.id));
        const padNotes = stepNotes.filter((note) => note.padIndex === padIndex);
        return padNotes.length > 0 ? padNotes : stepNotes;
      });
      previousPoint = point;
      editor.commands.dragVelocity(editor.getSelectedTrack().id, notes, velocity);
      updateGrid(editor, { draggedVelocity: velocity });
    },
    finishDrag: () => updateGrid(editor, { draggedVelocity: null }),
  };
}

/** Returns the drag that begins at `start`. The labels and the ruler scroll with every tool. */
export function startGridDrag(view: GridView, start: Point): GridDrag {
  if (start.x < 0 || start.y < 0) return startScrollDrag(view, start);
  if (start.y > view.geometry.height) return startVelocityDrag(view, start);
  const { tool } = getGridStore(view.editor).getState();
  return { scroll: startScrollDrag, paint: startStrokeDrag, select: startSelectionDrag }[tool](view, start);
}

function toggleNote(view: GridView, point: Point): void {
  const { editor, geometry } = view;
  const { project } = geometry;
  const touchedNotes = findNotes(view, point);
  if (touchedNotes.length > 0) return editor.commands.deleteNotes(editor.getSelectedTrack().id, touchedNotes);
  const position = geometry.getPosition(point);
  const tick = project.quantize === 'off' ? Math.floor(position.tick) : getStep(project, position.tick).startTick;
  const note = createStepNote(project, editor.getSelectedTrack().id, getRow(geometry, position), tick);
  auditionRow(editor, note, note.velocity);
  editor.commands.addNote(note);
}

function toggleSelection(view: GridView, point: Point, stepTick: number): void {
  const { editor } = view;
  const touchedNotes = findNotes(view, point);
  if (touchedNotes.length === 0) {
    selectNotes(editor, []);
    return updateGrid(editor, { pasteTick: stepTick });
  }
  const selectedNotes = getSelectedNotes(editor);
  const otherNotes = selectedNotes.filter((note) => !touchedNotes.includes(note));
  selectNotes(editor, otherNotes.length < selectedNotes.length ? otherNotes : [...otherNotes, ...touchedNotes]);
}

export function handleGridTap(view: GridView, point: Point): void {
  const { editor, geometry } = view;
  const position = geometry.getPosition(point);
  const stepTick = getStep(geometry.project, position.tick).startTick;
  if (point.x < 0) {
    if (point.y >= 0 && point.y <= geometry.height) auditionRow(editor, getRow(geometry, position));
  } else if (point.y < 0) {
    const { startTick, endTick } = editor.transport.getLoopRange();
    if (stepTick < startTick || stepTick >= endTick) editor.transport.setLoopSection(null);
    editor.transport.seekToTick(stepTick);
    updateGrid(editor, { pasteTick: stepTick });
  } else if (point.y > geometry.height) {
    const drag = startVelocityDrag(view, point);
    drag.updateDrag(point, view);
    drag.finishDrag?.();
  } else if (getGridStore(editor).getState().tool === 'select') toggleSelection(view, point, stepTick);
  else toggleNote(view, point);
}
