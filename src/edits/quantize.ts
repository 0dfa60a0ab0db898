import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { NoteEvent, Project } from '@/src/model/project';
import { createSwingMapping, shouldBypassSwing } from '@/src/sequencing/swing';
import { getBarNumber, getBarTicks, getNearestGridTick, getSongTicks } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';

/** Half a step of the coarsest grid. */
const MAX_QUANTIZE_TICKS = TICKS_PER_QUARTER / 2;

/**
 * Returns `notes` in the time of the project's grid, which is unswung for triplets and for the notes of a roll on its
 * own grid. Each note still sounds at the same moment, also when it is unquantized.
 */
function convertToGridTime(project: Project, notes: readonly NoteEvent[]): readonly NoteEvent[] {
  const { quantize, swingGrid } = project;
  if (quantize === 'off') return notes;
  const { applySwing, removeSwing } = createSwingMapping(project);
  const startsBypassing = shouldBypassSwing(quantize, swingGrid, 'note');
  const keepsBypassing = shouldBypassSwing(quantize, swingGrid, 'roll');
  return notes.map((note) => {
    const bypassSwing = note.bypassSwing ? keepsBypassing : startsBypassing;
    if (bypassSwing === note.bypassSwing) return note;
    const convertTick = bypassSwing ? applySwing : removeSwing;
    return { ...note, bypassSwing, tick: convertTick(note.tick), origTick: convertTick(note.origTick) };
  });
}

function getGridOffset({ quantize, timeSignature }: Project, tick: number): number {
  return getNearestGridTick(tick, quantize, timeSignature) - tick;
}

/**
 * Moves notes toward the nearest grid line by `strength`, from 0 to 1, and returns those that changed. `origTick` is
 * kept. A note that reaches the end of the song wraps to its start.
 */
export function quantizeNotes(project: Project, notes: readonly NoteEvent[], strength: number): NoteEvent[] {
  if (strength === 0) return [];
  const songTicks = getSongTicks(project);
  return convertToGridTime(project, notes)
    .map((note) => {
      const offsetTicks = getGridOffset(project, note.tick);
      const tick = strength === 1 ? Math.round(note.tick + offsetTicks) : note.tick + strength * offsetTicks;
      return offsetTicks === 0 ? note : { ...note, tick: tick === songTicks && offsetTicks > 0 ? 0 : tick };
    })
    .filter((note, index) => note !== notes[index]);
}

/**
 * Returns the tick of `note` as played. A note that wrapped from the end of a loop to its start has an `origTick` whole
 * bars away, and only the remainder is its played timing. It wraps back only from the start of the song to its end.
 */
function getUnquantizedTick({ timeSignature, lengthBars }: Project, { tick, origTick }: NoteEvent): number {
  if (origTick - tick <= MAX_QUANTIZE_TICKS) return origTick;
  const barTicks = getBarTicks(timeSignature);
  const playedTick = origTick - Math.round((origTick - tick) / barTicks) * barTicks;
  if (playedTick >= 0) return playedTick;
  return getBarNumber(origTick, timeSignature) === lengthBars ? origTick : 0;
}

/** Restores the played timing and returns the notes that changed. */
export function unquantizeNotes(project: Project, notes: readonly NoteEvent[]): NoteEvent[] {
  return notes.flatMap((note) => {
    const tick = getUnquantizedTick(project, note);
    return tick === note.tick ? [] : { ...note, tick, origTick: tick };
  });
}

/** Returns the mean distance of `notes` from the grid, in ticks. */
export function getMeanGridDistance(project: Project, notes: readonly NoteEvent[]): number {
  const getDistance = (note: NoteEvent) => Math.abs(getGridOffset(project, note.tick));
  return sumBy(convertToGridTime(project, notes), getDistance) / Math.max(1, notes.length);
}
