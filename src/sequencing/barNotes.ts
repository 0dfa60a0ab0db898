import type { BarRange, NoteEvent, Project } from '@/src/model/project';

import { getNoteKey, getNotesInRange } from './notes';
import { getBarTicks, getNoteValueTicks, getSongTicks, getTickRange, type TickRange } from './ticks';

/* A note that was played just before a bar line is that bar's downbeat, so bar edits and loops treat it as part of that bar. */

const EARLY_LIMIT_TICKS = getNoteValueTicks('1/32');
const FINEST_TRIPLET_TICKS = getNoteValueTicks('1/32T');

/** Returns the notes less than `EARLY_LIMIT_TICKS` before `lineTick` that are not a step of a roll. */
function getEarlyNotes(notes: readonly NoteEvent[], lineTick: number): NoteEvent[] {
  const startTick = lineTick - EARLY_LIMIT_TICKS;
  return getNotesInRange(notes, { startTick, endTick: lineTick }).filter(
    ({ tick, bypassSwing }) => tick > startTick && !(bypassSwing && tick === lineTick - FINEST_TRIPLET_TICKS),
  );
}

/** Returns the first note in `range`, or early for it, that has the pad and pitch of `note`. */
function findFirstOfKey(notes: readonly NoteEvent[], range: TickRange, note: NoteEvent): NoteEvent {
  const candidates = [...getEarlyNotes(notes, range.startTick), ...getNotesInRange(notes, range)];
  return candidates.find((candidate) => getNoteKey(candidate) === getNoteKey(note)) ?? note;
}

/** In a song of one part, which is recorded as a loop, returns the early notes at its end that are its missing downbeat. */
function getWrappedNotes(project: Project, notes: readonly NoteEvent[]): NoteEvent[] {
  const { sections, lengthBars } = project;
  if (sections.some(({ fromBar, toBar }) => toBar < lengthBars || (fromBar > 1 && fromBar <= lengthBars))) return [];
  const range = { startTick: 0, endTick: getSongTicks(project) };
  return getEarlyNotes(notes, range.endTick).filter(
    (note) => findFirstOfKey(notes, range, note).tick >= EARLY_LIMIT_TICKS,
  );
}

/**
 * Returns the notes at the end of `bar` that belong to the bar that plays next. A section that was recorded as a loop
 * keeps its own downbeat: an early note of a sound that plays in the section, but not at its start.
 */
function getLeadInNotes(project: Project, notes: readonly NoteEvent[], bar: number): NoteEvent[] {
  const { sections, lengthBars, timeSignature } = project;
  if (bar === lengthBars) return getWrappedNotes(project, notes);
  const section = sections.find(({ toBar }) => toBar === bar);
  const range = getTickRange(section ?? { fromBar: bar, toBar: bar }, timeSignature);
  return getEarlyNotes(notes, range.endTick).filter((note) => {
    const firstNote = section ? findFirstOfKey(notes, range, note) : note;
    return firstNote === note || firstNote.tick < range.startTick + EARLY_LIMIT_TICKS;
  });
}

/** Returns the notes that belong to `bars`, ordered by tick. A note that is early for bar 1 gets a negative tick. */
export function getBarNotes(project: Project, notes: readonly NoteEvent[], bars: BarRange): NoteEvent[] {
  const { fromBar, toBar } = bars;
  if (toBar < fromBar) return [];
  const startingNotes = getNotesInRange(notes, getTickRange(bars, project.timeSignature));
  if (fromBar > project.lengthBars) return startingNotes;
  const songTicks = getSongTicks(project);
  const leadInNotes =
    fromBar > 1
      ? getLeadInNotes(project, notes, fromBar - 1)
      : getWrappedNotes(project, notes).map((note) => ({
          ...note,
          tick: note.tick - songTicks,
          origTick: note.origTick - songTicks,
        }));
  const nextBarNotes = getLeadInNotes(project, notes, toBar);
  return leadInNotes.concat(
    nextBarNotes.length > 0 ? startingNotes.filter((note) => !nextBarNotes.includes(note)) : startingNotes,
  );
}

/** The ticks that one pass plays. A pass from tick 0 has no earlier notes, whether or not it repeats. */
export interface LoopPass extends TickRange {
  /** The tick at which playback starts, if it does so in this pass. */
  entryTick?: number;
}

export const ENDLESS_PASS: LoopPass = { startTick: 0, endTick: Infinity };

export interface PassNote extends NoteEvent {
  /** Set for a downbeat of the next pass, which is held across the loop end. */
  isWrapped?: boolean;
}

/** Returns the early downbeats of the bar that starts at `tick`, if one does. */
function getEarlyDownbeats(project: Project, notes: readonly NoteEvent[], tick: number): NoteEvent[] {
  const previousBar = tick / getBarTicks(project.timeSignature);
  return previousBar > 0 && Number.isInteger(previousBar) ? getLeadInNotes(project, notes, previousBar) : [];
}

/** Returns the notes in `range`, with the early downbeats of `loop` at its end, where they replace those of the next bar. */
function getLoopNotes(project: Project, notes: readonly NoteEvent[], range: TickRange, loop: TickRange): PassNote[] {
  const rangeNotes = getNotesInRange(notes, range);
  const reachesEnd = range.endTick > loop.endTick - EARLY_LIMIT_TICKS;
  const downbeats = reachesEnd ? getEarlyDownbeats(project, notes, loop.startTick) : [];
  if (downbeats.length === 0) return rangeNotes;
  const loopTicks = loop.endTick - loop.startTick;
  const wrappedNotes = downbeats.map((note) => ({
    ...note,
    tick: note.tick + loopTicks,
    origTick: note.origTick + loopTicks,
    isWrapped: true,
  }));
  const wrappedKeys = downbeats.map(getNoteKey);
  const replacedNotes = getEarlyNotes(notes, loop.endTick).filter((note) => wrappedKeys.includes(getNoteKey(note)));
  return rangeNotes
    .filter((note) => !replacedNotes.includes(note))
    .concat(getNotesInRange(wrappedNotes, range))
    .sort((first, second) => first.tick - second.tick);
}

/**
 * Returns the notes that `pass` plays in `range`, ordered by the tick at which it plays them. Playback that starts on a
 * bar line plays that bar's early downbeats on the line.
 */
export function getPassNotes(
  project: Project,
  notes: readonly NoteEvent[],
  range: TickRange,
  pass: LoopPass,
): PassNote[] {
  const { entryTick } = pass;
  const loopNotes = getLoopNotes(project, notes, range, pass);
  if (entryTick !== range.startTick) return loopNotes;
  return [...getEarlyDownbeats(project, notes, entryTick).map((note) => ({ ...note, tick: entryTick })), ...loopNotes];
}
