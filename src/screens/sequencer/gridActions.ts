import { createStepNote, getStepNotes } from '@/src/edits/noteEdits';
import { MAX_VELOCITY } from '@/src/model/limits';
import { getStep } from '@/src/sequencing/gridSteps';
import { clamp } from '@/src/utils/math';

import { VELOCITY_LANE_HEIGHT, type Point } from './gridGeometry';
import { getGridStore, getSelectedNotes, NO_SELECTION, selectNotes, updateGrid } from './gridState';
import { auditionPad, findNotes, getPadIndex, listCrossedSteps, type GridDrag, type GridView } from './gridTouches';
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

/** Fills the steps that the finger crosses, or empties them if it started on a note. It stays on its first row. */
function startPaintDrag(view: GridView, start: Point): GridDrag {
  const { editor, geometry } = view;
  const padIndex = getPadIndex(geometry, geometry.getPosition(start));
  const isOn = findNotes(view, start).length === 0;
  if (isOn) auditionPad(editor, padIndex);
  return {
    updateDrag: (point) =>
      editor.commands.paintSteps(
        editor.getSelectedTrack().id,
        padIndex,
        listCrossedSteps(geometry, start, point),
        isOn,
      ),
  };
}

/**
 * Sets the velocity of each step that the finger enters. With a selection it changes only selected notes; otherwise,
 * where several pads share a step, the selected pad's note takes priority.
 */
function startVelocityDrag({ editor }: GridView, start: Point): GridDrag {
  const selectedIds = new Set(getSelectedNotes(editor).map((note) => note.id));
  const { padIndex } = editor.selection.getState();
  let previousPoint = start;
  return {
    updateDrag(point, { geometry, visibleNotes }) {
      const level = (geometry.height + VELOCITY_LANE_HEIGHT - point.y) / VELOCITY_BAR_HEIGHT;
      const velocity = clamp(Math.round(level * MAX_VELOCITY), 1, MAX_VELOCITY);
      const notes = listCrossedSteps(geometry, previousPoint, point).flatMap((stepTick) => {
        const stepNotes = getStepNotes(geometry.project, visibleNotes, stepTick);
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
  return { scroll: startScrollDrag, paint: startPaintDrag, select: startSelectionDrag }[tool](view, start);
}

function toggleNote(view: GridView, point: Point): void {
  const { editor, geometry } = view;
  const { project } = geometry;
  const touchedNotes = findNotes(view, point);
  if (touchedNotes.length > 0) return editor.commands.deleteNotes(editor.getSelectedTrack().id, touchedNotes);
  const position = geometry.getPosition(point);
  const tick = project.quantize === 'off' ? Math.floor(position.tick) : getStep(project, position.tick).startTick;
  const note = createStepNote(project, editor.getSelectedTrack().id, getPadIndex(geometry, position), tick);
  auditionPad(editor, note.padIndex, note.velocity);
  editor.commands.addNote(note);
}

function toggleSelection(view: GridView, point: Point, stepTick: number): void {
  const { editor } = view;
  const touchedNotes = findNotes(view, point);
  if (touchedNotes.length === 0) return updateGrid(editor, { selectedIds: NO_SELECTION, pasteTick: stepTick });
  const selectedNotes = getSelectedNotes(editor);
  const otherNotes = selectedNotes.filter((note) => !touchedNotes.includes(note));
  selectNotes(editor, otherNotes.length < selectedNotes.length ? otherNotes : [...otherNotes, ...touchedNotes]);
}

export function handleGridTap(view: GridView, point: Point): void {
  const { editor, geometry } = view;
  const position = geometry.getPosition(point);
  const stepTick = getStep(geometry.project, position.tick).startTick;
  if (point.x < 0) {
    if (point.y >= 0 && point.y <= geometry.height) auditionPad(editor, getPadIndex(geometry, position));
  } else if (point.y < 0) {
    const { startTick, endTick } = editor.transport.getLoopRange();
    if (stepTick < startTick || stepTick >= endTick) editor.transport.setLoopSection(null);
    editor.transport.seekToTick(stepTick);
  } else if (point.y > geometry.height) {
    const drag = startVelocityDrag(view, point);
    drag.updateDrag(point, view);
    drag.finishDrag?.();
  } else if (getGridStore(editor).getState().tool === 'select') toggleSelection(view, point, stepTick);
  else toggleNote(view, point);
}
