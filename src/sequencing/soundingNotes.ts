import type { NoteEvent, Track } from '@/src/model/project';
import { getKit, getTrackNotes, type Song } from '@/src/model/song';

import { ENDLESS_PASS, getPassNotes, type PassNote } from './barNotes';
import type { TickRange } from './ticks';

/** Groups the notes that share their tick with another note by tick, pad and pitch. `notes` is ordered by tick. */
function groupCoincidentNotes(notes: readonly NoteEvent[]): Iterable<NoteEvent[]> {
  const groups = new Map<string, NoteEvent[]>();
  notes.forEach((note, index) => {
    if (notes[index - 1]?.tick !== note.tick && notes[index + 1]?.tick !== note.tick) return;
    const key = `${note.tick}:${note.padIndex}:${note.pitch}`;
    const group = groups.get(key) ?? [];
    group.push(note);
    groups.set(key, group);
  });
  return groups.values();
}

/** Keeps only the loudest of the notes that quantizing put on one tick, pad and pitch. `notes` is ordered by tick. */
export function mergeStackedNotes(notes: NoteEvent[]): NoteEvent[] {
  if (notes.every((note) => note.tick === note.origTick)) return notes;
  const duplicates = new Set<NoteEvent>();
  for (const group of groupCoincidentNotes(notes)) {
    if (group.every((note) => note.tick === note.origTick)) continue;
    group.sort((first, second) => second.velocity - first.velocity || second.durationTicks - first.durationTicks);
    for (const note of group.slice(1)) duplicates.add(note);
  }
  return notes.filter((note) => !duplicates.has(note));
}

/** Returns the notes of `track` that `pass` starts in `range` and that sound, ordered by tick. A muted pad has none. */
export function listSoundingNotes(song: Song, track: Track, range: TickRange, pass = ENDLESS_PASS): PassNote[] {
  const { pads } = getKit(song, track.kitId);
  return mergeStackedNotes(
    getPassNotes(song.project, getTrackNotes(song, track.id), range, pass).filter((note) => !pads[note.padIndex].muted),
  );
}
