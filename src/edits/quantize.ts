import type { NoteEvent, Project } from '@/src/model/project';
import { getNearestGridTick, getSongTicks } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';

function getGridOffset({ quantize, timeSignature }: Project, tick: number): number {
  return getNearestGridTick(tick, quantize, timeSignature) - tick;
}

/**
 * Moves notes toward the nearest grid line by `strength`, from 0 to 1, and returns those that changed. `origTick` is
 * kept. A note that reaches the end of the song wraps to its start.
 */
export function quantizeNotes(project: Project, notes: readonly NoteEvent[], strength: number): NoteEvent[] {
  const songTicks = getSongTicks(project);
  return notes.flatMap((note) => {
    const offsetTicks = getGridOffset(project, note.tick);
    const tick = strength === 1 ? Math.round(note.tick + offsetTicks) : note.tick + strength * offsetTicks;
    return strength * offsetTicks === 0 ? [] : { ...note, tick: tick === songTicks && offsetTicks > 0 ? 0 : tick };
  });
}

/** Restores `origTick` and returns the notes that changed. */
export function unquantizeNotes(notes: readonly NoteEvent[]): NoteEvent[] {
  return notes.filter((note) => note.tick !== note.origTick).map((note) => ({ ...note, tick: note.origTick }));
}

/** Returns the mean distance of `notes` from the grid, in ticks. */
export function getMeanGridDistance(project: Project, notes: readonly NoteEvent[]): number {
  return sumBy(notes, (note) => Math.abs(getGridOffset(project, note.tick))) / Math.max(1, notes.length);
}
