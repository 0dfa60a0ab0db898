import { MAX_BAR_COUNT } from '@/src/model/limits';
import type { BarRange, NoteEvent, Section } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { countBars, getBarTicks, getTickRange } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { sortNearlyOrdered } from '@/src/utils/sorting';
import { isYieldDue, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { joinAutomation } from './automationEdits';
import { copyNote, shiftNote } from './notes';
import { updateProject } from './songEdits';

/** A run of bars of the song before the edit. It may be empty, with `toBar` one less than `fromBar`. */
export interface BarSegment extends BarRange {
  /** Makes the segment a copy with the notes of these tracks. Otherwise the bars move, with their sections. */
  copiedTrackIds?: readonly string[];
}

interface Placement extends BarSegment {
  deltaBars: number;
}

/** Moves each section with its first bar. It ends where its bars stop being consecutive. */
function moveSections(sections: readonly Section[], placements: readonly Placement[]): Section[] {
  const ranges: Placement[] = [];
  for (const placement of placements) {
    if (placement.copiedTrackIds || countBars(placement) === 0) continue;
    const range = ranges.at(-1);
    if (range?.deltaBars === placement.deltaBars && range.toBar + 1 === placement.fromBar)
      range.toBar = placement.toBar;
    else ranges.push({ ...placement });
  }
  return ranges.flatMap(({ fromBar, toBar, deltaBars }) =>
    sections
      .filter((section) => section.fromBar >= fromBar && section.fromBar <= Math.min(toBar, MAX_BAR_COUNT - deltaBars))
      .map((section) => ({
        ...section,
        fromBar: section.fromBar + deltaBars,
        toBar: Math.min(MAX_BAR_COUNT, Math.min(section.toBar, toBar) + deltaBars),
      })),
  );
}

/**
 * Rebuilds the timeline as `segments` in order. Bars that no segment moves are deleted with their notes, lanes and sections.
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
      for (const note of getBarNotes(song.project, getTrackNotes(song, id), placement)) {
        notes.push(copiedTrackIds ? copyNote(note, id, deltaTicks) : shiftNote(note, deltaTicks));
        if (isYieldDue()) await yieldIfDue(task.signal);
      }
    }
    // An early note may precede the last notes of the previous segment.
    sortNearlyOrdered(notes, (first, second) => first.tick - second.tick);
    task.onProgress?.((index + 1) / song.tracks.length);
  }

  const ranges = placements.map((placement) => getTickRange(placement, timeSignature));
  const tracks = song.tracks.map((track) => ({ ...track, automation: joinAutomation(track, ranges) }));
  const sections = moveSections(song.project.sections, placements);
  return updateProject({ ...song, tracks, notesByTrackId }, { lengthBars, sections });
}
