import * as z from 'zod';

import { getTrackNotes, type Song } from '@/src/model/song';
import { sumBy } from '@/src/utils/math';

import { findFirstNoteIndex } from './notes';
import { getTickRange, type TickRange } from './ticks';

const COLUMN_COUNT = 64;
const EXCERPT_BAR_COUNT = 4;

/** One lane per track with notes. `cells` has one digit per column: its note count, scaled so that the largest is 9. */
export const patternOverviewSchema = z.array(z.object({ name: z.string(), number: z.int(), cells: z.string() }));

export type PatternOverview = z.infer<typeof patternOverviewSchema>;

/** Summarizes the first `maxLaneCount` tracks that have notes in `range`. The cost is logarithmic in the note count. */
export function createPatternOverview(
  song: Song,
  { startTick, endTick }: TickRange,
  maxLaneCount = 5,
): PatternOverview {
  const columnTicks = (endTick - startTick) / COLUMN_COUNT;
  const lanes: PatternOverview = [];
  for (const { id, name, number } of song.tracks) {
    const notes = getTrackNotes(song, id);
    const getColumnIndex = (column: number) => findFirstNoteIndex(notes, startTick + column * columnTicks);
    if (getColumnIndex(0) === getColumnIndex(COLUMN_COUNT)) continue;
    const counts = Array.from(
      { length: COLUMN_COUNT },
      (_, column) => getColumnIndex(column + 1) - getColumnIndex(column),
    );
    const maxCount = Math.max(...counts);
    const cells = counts.map((count) => Math.ceil((9 * count) / maxCount));
    if (lanes.push({ name, number, cells: cells.join('') }) === maxLaneCount) break;
  }
  return lanes;
}

/** Returns the aligned run of four bars that has the most notes: the excerpt that best represents the song. */
export function findDensestRange(song: Song): TickRange {
  const { lengthBars, timeSignature } = song.project;
  const getRange = (fromBar: number) =>
    getTickRange({ fromBar, toBar: Math.min(lengthBars, fromBar + EXCERPT_BAR_COUNT - 1) }, timeSignature);
  const countNotes = ({ startTick, endTick }: TickRange) =>
    sumBy(
      song.tracks,
      ({ id }) =>
        findFirstNoteIndex(getTrackNotes(song, id), endTick) - findFirstNoteIndex(getTrackNotes(song, id), startTick),
    );
  // A long song is sampled at 16 positions, which bounds the cost of every save.
  const strideBars = EXCERPT_BAR_COUNT * Math.ceil(lengthBars / EXCERPT_BAR_COUNT / 16);
  const ranges = Array.from({ length: Math.ceil(lengthBars / strideBars) }, (_, index) =>
    getRange(1 + index * strideBars),
  );
  const noteCounts = ranges.map(countNotes);
  return ranges[noteCounts.indexOf(Math.max(...noteCounts))];
}
