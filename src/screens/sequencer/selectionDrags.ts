import { getMoveDelta, moveNote, resizeNotes } from '@/src/edits/noteEdits';
import { isOnRow } from '@/src/edits/noteSteps';
import type { NoteEvent } from '@/src/model/project';
import { findFirstNoteIndex, getNoteKey } from '@/src/sequencing/notes';
import { clamp } from '@/src/utils/math';

import type { Point } from './gridGeometry';
import { getGridNotes, getSelectedNotes, selectNotes, updateGrid, type GridPosition } from './gridState';
import { auditionRow, findNotes, getRow, type GridDrag, type GridView } from './gridTouches';

/** The touch area of a resize handle, from the end of its note. */
const HANDLE_INNER_WIDTH = 8;
const HANDLE_OUTER_WIDTH = 24;

const hasSameShape = (first: NoteEvent, second: NoteEvent) =>
  first.tick === second.tick &&
  getNoteKey(first) === getNoteKey(second) &&
  first.durationTicks === second.durationTicks;

/** Replaces `notes` with the result of `transformNotes` as the finger moves. Covered notes are removed only on release. */
function startTransformDrag(
  { editor }: GridView,
  notes: NoteEvent[],
  transformNotes: (position: GridPosition) => NoteEvent[],
): GridDrag {
  let currentNotes = notes;
  return {
    scrolling: 'edge',
    updateDrag(point, { geometry }) {
      const nextNotes = transformNotes(geometry.getPosition(point));
      if (nextNotes.every((note, index) => hasSameShape(note, currentNotes[index]))) return;
      currentNotes = nextNotes;
      editor.commands.dragNotes(editor.getSelectedTrack().id, nextNotes);
    },
    finishDrag() {
      if (currentNotes !== notes) editor.commands.dropNotes(editor.getSelectedTrack().id, notes, currentNotes);
    },
  };
}

function startMoveDrag(view: GridView, origin: GridPosition, notes: NoteEvent[]): GridDrag {
  const { project, rows, getRowIndex } = view.geometry;
  const distinctRows = [...new Set(notes.map(getRowIndex))];
  let previousDeltaRows = 0;
  return startTransformDrag(view, notes, ({ tick, row }) => {
    const deltaTicks = getMoveDelta(project, notes, tick - origin.tick);
    const deltaRows = clamp(
      Math.floor(row) - Math.floor(origin.row),
      -Math.min(...distinctRows),
      rows.length - 1 - Math.max(...distinctRows),
    );
    if (deltaRows !== previousDeltaRows)
      auditionRow(view.editor, rows[Math.floor(origin.row) + deltaRows], notes[0].velocity);
    previousDeltaRows = deltaRows;
    return notes.map((note) => {
      const { padIndex, pitch } = rows[getRowIndex(note) + deltaRows];
      return { ...moveNote(project, note, deltaTicks), padIndex, pitch: pitch ?? note.pitch };
    });
  });
}

function startBoxDrag({ editor, source }: GridView, origin: GridPosition): GridDrag {
  return {
    scrolling: 'edge',
    updateDrag(point, { geometry }) {
      const position = geometry.getPosition(point);
      const [firstRow, lastRow] = [Math.floor(Math.min(origin.row, position.row)), Math.max(origin.row, position.row)];
      const startTick = Math.min(origin.tick, position.tick);
      const notes = getGridNotes(editor);
      const candidates = notes.slice(0, findFirstNoteIndex(notes, Math.max(origin.tick, position.tick)));
      selectNotes(
        editor,
        candidates.filter((note) => {
          const row = geometry.getRowIndex(note);
          return row >= firstRow && row <= lastRow && geometry.getDrawnEndTick(note, source.selectedIds) > startTick;
        }),
      );
      updateGrid(editor, { selectionBox: [origin, position] });
    },
    finishDrag: () => updateGrid(editor, { selectionBox: null }),
  };
}

/** Resizes from the handle of a selected note, moves from a note, and draws a selection box from anywhere else. */
export function startSelectionDrag(view: GridView, start: Point): GridDrag {
  const { editor, geometry, source } = view;
  const origin = geometry.getPosition(start);
  const selectedNotes = getSelectedNotes(editor);
  const touchedNotes = findNotes(view, start);
  const isOnSelectedNote = selectedNotes.includes(touchedNotes[0]);
  const resizedNote = (isOnSelectedNote ? touchedNotes : selectedNotes).find((note) => {
    const endX = geometry.getX(geometry.getDrawnEndTick(note, source.selectedIds));
    const innerWidth = Math.min(HANDLE_INNER_WIDTH, (endX - geometry.getX(note.tick)) / 4);
    const outerWidth = touchedNotes.length > 0 ? HANDLE_INNER_WIDTH : HANDLE_OUTER_WIDTH;
    return isOnRow(note, getRow(geometry, origin)) && start.x >= endX - innerWidth && start.x <= endX + outerWidth;
  });
  if (resizedNote) {
    const dragOffsetTicks = geometry.getDrawnEndTick(resizedNote, source.selectedIds) - origin.tick;
    return startTransformDrag(view, selectedNotes, ({ tick }) =>
      resizeNotes(geometry.project, selectedNotes, resizedNote, tick + dragOffsetTicks),
    );
  }
  if (touchedNotes.length === 0) return startBoxDrag(view, origin);
  if (!isOnSelectedNote) selectNotes(editor, touchedNotes);
  return startMoveDrag(view, origin, isOnSelectedNote ? selectedNotes : touchedNotes);
}
