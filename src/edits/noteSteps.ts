import type { NoteEvent, Project } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getStep, getStepTicks } from '@/src/sequencing/gridSteps';
import { getNotesInRange } from '@/src/sequencing/notes';
import { shouldBypassSwing } from '@/src/sequencing/swing';

import { upsertNotes } from './noteEdits';
import { createNote } from './notes';

const ENTERED_VELOCITY = 100;

/** A row of the note grid: one pitch of a pad or, with a null `pitch`, all of them. */
export interface NoteRow {
  padIndex: number;
  pitch: number | null;
}

export function isOnRow(note: NoteEvent, { padIndex, pitch }: NoteRow): boolean {
  return note.padIndex === padIndex && (pitch === null || note.pitch === pitch);
}

/** Returns the notes that are nearer to the grid line at `stepTick` than to its neighbors. */
export function getStepNotes(project: Project, notes: readonly NoteEvent[], stepTick: number): NoteEvent[] {
  const startTick = (getStep(project, stepTick - 1).startTick + stepTick) / 2;
  return getNotesInRange(notes, { startTick, endTick: (stepTick + getStep(project, stepTick).endTick) / 2 });
}

/** Creates a note of one step, as entered by hand. */
export function createStepNote(
  project: Project,
  trackId: string,
  { padIndex, pitch }: NoteRow,
  tick: number,
): NoteEvent {
  const bypassSwing = shouldBypassSwing(project.quantize, project.swingGrid, 'note');
  const timing = { tick, durationTicks: getStepTicks(project), bypassSwing };
  return createNote({ trackId, padIndex, pitch: pitch ?? 0, velocity: ENTERED_VELOCITY, ...timing });
}

/**
 * Fills the empty steps of `row` that start at `stepTicks`. If the stroke bypasses swing, so do the notes that were
 * already on its steps, which keeps a roll even.
 */
export function paintSteps(song: Song, trackId: string, row: NoteRow, stepTicks: readonly number[]): Song {
  const { project } = song;
  const bypassSwing = shouldBypassSwing(project.quantize, project.swingGrid, 'roll');
  const changedNotes = stepTicks.flatMap((tick) => {
    const notes = getStepNotes(project, getTrackNotes(song, trackId), tick).filter((note) => isOnRow(note, row));
    if (notes.length === 0) return createStepNote(project, trackId, row, tick);
    return notes.filter((note) => bypassSwing && !note.bypassSwing && note.tick === tick);
  });
  return upsertNotes(
    song,
    trackId,
    changedNotes.map((note) => ({ ...note, bypassSwing })),
  );
}
