import type { BarRange, NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { countBars, getBarTicks } from '@/src/sequencing/ticks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { mergeNotes, removeNotes } from './noteEdits';
import { copyNote, setTrackNotes } from './notes';

/** Absorbs the rounding of a fractional tick that is offset by whole bars. */
const TICK_TOLERANCE = 1e-6;

/** The notes of consecutive bars of one track: one list per bar, with ticks counted from that bar's line. */
export type BarClip = readonly (readonly NoteEvent[])[];

export interface BarTarget extends BarRange {
  /** A bar on which the clip starts. It repeats from there in both directions. Defaults to `fromBar`. */
  anchorBar?: number;
}

const listBars = (bars: BarRange) => Array.from({ length: countBars(bars) }, (_, index) => bars.fromBar + index);

export function copyTrackBars(song: Song, trackId: string, bars: BarRange): BarClip {
  const { project } = song;
  return listBars(bars).map((bar) => {
    const lineTick = (bar - 1) * getBarTicks(project.timeSignature);
    return getBarNotes(project, getTrackNotes(song, trackId), { fromBar: bar, toBar: bar }).map((note) => ({
      ...note,
      tick: note.tick - lineTick,
      origTick: note.origTick - lineTick,
    }));
  });
}

const hasSameSound = (first: NoteEvent, second: NoteEvent) =>
  first.padIndex === second.padIndex &&
  first.pitch === second.pitch &&
  first.velocity === second.velocity &&
  first.durationTicks === second.durationTicks &&
  first.bypassSwing === second.bypassSwing;

/** Returns those of `notes` that have no equal note `deltaTicks` later in `otherNotes`. Both are ordered by tick. */
export function subtractNotes(
  notes: readonly NoteEvent[],
  otherNotes: readonly NoteEvent[],
  deltaTicks = 0,
): NoteEvent[] {
  let startIndex = 0;
  return notes.filter((note) => {
    const tick = note.tick + deltaTicks;
    while (startIndex < otherNotes.length && otherNotes[startIndex].tick < tick - TICK_TOLERANCE) startIndex++;
    for (
      let index = startIndex;
      index < otherNotes.length && otherNotes[index].tick <= tick + TICK_TOLERANCE;
      index++
    ) {
      if (hasSameSound(note, otherNotes[index])) return false;
    }
    return true;
  });
}

export function clearTrackBars(song: Song, trackId: string, bars: BarRange): Song {
  return removeNotes(song, trackId, getBarNotes(song.project, getTrackNotes(song, trackId), bars));
}

/** Yields, for each bar of `target`, the notes of `clip` that a paste adds and the notes of the track that it removes. */
export function* planBarPaste(song: Song, trackId: string, clip: BarClip, target: BarTarget) {
  const barTicks = getBarTicks(song.project.timeSignature);
  const { fromBar, anchorBar = fromBar } = target;
  // The clip may have been copied in a longer time signature.
  const clipBars = clip.map((notes) => notes.filter(({ tick }) => tick < barTicks));
  for (const bar of listBars(target)) {
    const lineTick = (bar - 1) * barTicks;
    const clipNotes = clipBars.at((bar - anchorBar) % clip.length)!;
    const trackNotes = getBarNotes(song.project, getTrackNotes(song, trackId), { fromBar: bar, toBar: bar });
    yield {
      lineTick,
      isSilent: trackNotes.length === 0,
      addedNotes: subtractNotes(clipNotes, trackNotes, lineTick),
      removedNotes: subtractNotes(trackNotes, clipNotes, -lineTick),
    };
  }
}

/** Replaces the notes of a track in each of `targets` with `clip`, repeated or cut to fill it. */
export async function pasteTrackBars(
  song: Song,
  trackId: string,
  clip: BarClip,
  ...targets: BarTarget[]
): Promise<Song> {
  const removedIds = new Set<string>();
  const copies: NoteEvent[] = [];
  for (const target of targets) {
    for (const { addedNotes, removedNotes, lineTick } of planBarPaste(song, trackId, clip, target)) {
      for (const { id } of removedNotes) removedIds.add(id);
      for (const note of addedNotes) {
        const copy = copyNote(note, trackId, lineTick);
        // Copies arrive almost in order, and a sort could not yield.
        copies.splice(copies.findLastIndex(({ tick }) => tick <= copy.tick) + 1, 0, copy);
      }
      if (isYieldDue()) await yieldIfDue();
    }
  }
  if (removedIds.size + copies.length === 0) return song;
  const keptNotes = getTrackNotes(song, trackId).filter(({ id }) => !removedIds.has(id));
  await yieldIfDue();
  return setTrackNotes(song, trackId, mergeNotes(keptNotes, copies));
}
