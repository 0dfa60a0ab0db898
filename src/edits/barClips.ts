import type { BarRange, NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getNoteKey } from '@/src/sequencing/notes';
import { countBars, getBarTicks } from '@/src/sequencing/ticks';

import { getBarNotes } from './barNotes';
import { removeNotes, upsertNotes } from './noteEdits';
import { copyNote } from './notes';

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

/** Returns the notes of one bar of a clip that have no equally sounding note in `otherNotes`. */
export function subtractNotes(notes: readonly NoteEvent[], otherNotes: readonly NoteEvent[]): NoteEvent[] {
  const getSignature = (note: NoteEvent) =>
    `${note.tick} ${getNoteKey(note)} ${note.velocity} ${note.durationTicks} ${note.bypassSwing}`;
  const otherSignatures = new Set(otherNotes.map(getSignature));
  return notes.filter((note) => !otherSignatures.has(getSignature(note)));
}

export function clearTrackBars(song: Song, trackId: string, bars: BarRange): Song {
  return removeNotes(song, trackId, getBarNotes(song.project, getTrackNotes(song, trackId), bars));
}

/** Returns, for each bar of `target`, the clip notes that pasting `clip` there adds and removes. */
export function planBarPaste(song: Song, trackId: string, clip: BarClip, target: BarTarget) {
  const barTicks = getBarTicks(song.project.timeSignature);
  const { fromBar, anchorBar = fromBar } = target;
  return copyTrackBars(song, trackId, target).map((currentNotes, index) => {
    const clipIndex = (((fromBar + index - anchorBar) % clip.length) + clip.length) % clip.length;
    // The clip may have been copied in a longer time signature.
    const clipNotes = clip[clipIndex].filter(({ tick }) => tick < barTicks);
    return {
      lineTick: (fromBar + index - 1) * barTicks,
      addedNotes: subtractNotes(clipNotes, currentNotes),
      removedNotes: subtractNotes(currentNotes, clipNotes),
    };
  });
}

/** Replaces the notes of a track in each of `targets` with `clip`, repeated or cut to fill it. */
export function pasteTrackBars(song: Song, trackId: string, clip: BarClip, ...targets: BarTarget[]): Song {
  const changes = targets.flatMap((target) => planBarPaste(song, trackId, clip, target));
  const removedNotes = changes.flatMap((change) => change.removedNotes);
  const copies = changes.flatMap(({ addedNotes, lineTick }) =>
    addedNotes.map((note) => copyNote(note, trackId, lineTick)),
  );
  return upsertNotes(removeNotes(song, trackId, removedNotes), trackId, copies);
}
