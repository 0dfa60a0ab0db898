import { MAX_BAR_COUNT } from '@/src/model/limits';
import type { BarRange, NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import { countBars, getBarTicks, getTickRange } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { isYieldDue, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { copyNote, shiftNote } from './notes';
import { updateProject } from './songEdits';

/** A run of bars of the song before the edit. It may be empty, with `toBar` one less than `fromBar`. */
export interface BarSegment extends BarRange {
  /** Makes the segment a copy with the notes of these tracks. Otherwise the bars move, with their sections. */
  copiedTrackIds?: readonly string[];
}

/**
 * Rebuilds the timeline as `segments` in order. Bars that no segment moves are deleted with their notes and sections.
 * Whatever lies past the end of the song stays past the end.
 */
export async function joinBarSegments(song: Song, segments: readonly BarSegment[], task: TaskOptions): Promise<Song> {
  const { timeSignature } = song.project;
  const lengthBars = sumBy(segments, countBars);
  if (lengthBars < 1) throw new UserError('empty-song', 'A song needs at least one bar.');
  if (lengthBars > MAX_BAR_COUNT) {
    throw new UserError('bar-limit', `That would make ${lengthBars} bars. A song holds up to ${MAX_BAR_COUNT}.`);
  }
  const remainder: BarSegment = { fromBar: song.project.lengthBars + 1, toBar: Infinity };
  let nextBar = 1;
  const placements = [...segments, remainder].map((segment) => {
    const deltaBars = nextBar - segment.fromBar;
    nextBar += countBars(segment);
    return { ...segment, deltaBars };
  });

  const notesByTrackId: Record<string, NoteEvent[]> = {};
  for (const [index, { id }] of song.tracks.entries()) {
    const notes: NoteEvent[] = (notesByTrackId[id] = []);
    for (const placement of placements) {
      const { copiedTrackIds, deltaBars } = placement;
      if (copiedTrackIds?.includes(id) === false) continue;
      const deltaTicks = deltaBars * getBarTicks(timeSignature);
      for (const note of getNotesInRange(getTrackNotes(song, id), getTickRange(placement, timeSignature))) {
        notes.push(copiedTrackIds ? copyNote(note, id, deltaTicks) : shiftNote(note, deltaTicks));
        if (isYieldDue()) await yieldIfDue(task.signal);
      }
    }
    task.onProgress?.((index + 1) / song.tracks.length);
  }

  const sections = placements.flatMap(({ fromBar, toBar, deltaBars, copiedTrackIds }) =>
    song.project.sections
      .filter((section) => !copiedTrackIds && section.fromBar >= fromBar && section.fromBar <= toBar)
      .filter((section) => section.fromBar + deltaBars <= MAX_BAR_COUNT)
      .map((section) => ({
        ...section,
        fromBar: section.fromBar + deltaBars,
        toBar: Math.min(MAX_BAR_COUNT, Math.min(section.toBar, toBar) + deltaBars),
      })),
  );
  return updateProject({ ...song, notesByTrackId }, { lengthBars, sections });
}
