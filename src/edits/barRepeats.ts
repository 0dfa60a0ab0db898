import type { BarRange, Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { countBars } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { copyTrackBars, planBarPaste, subtractNotes, type BarTarget } from './barClips';
import { listRegions, type Region } from './sectionEdits';

const PATTERN_BAR_COUNTS = [1, 2, 3, 4, 6, 8];
/** A pattern is searched this far on both sides of a bar. */
const SEARCH_BAR_COUNT = 16;

/** A region through which bars of a track can be repeated, and what that would change. */
export interface RepeatTarget extends Region, BarTarget {
  isSilent: boolean;
  addedCount: number;
  removedCount: number;
  changedBarCount: number;
}

/** `bar` must be in the song. */
function findRegion(project: Project, bar: number): Region {
  return listRegions(project).find(({ toBar }) => toBar >= bar)!;
}

/** Lists every region. `bars` stay where they are in their own, and get the same offset from the start of the others. */
export async function listRepeatTargets(
  song: Song,
  trackId: string,
  bars: BarRange,
  signal?: AbortSignal,
): Promise<RepeatTarget[]> {
  const { project } = song;
  const clip = copyTrackBars(song, trackId, bars);
  const offsetBars = bars.fromBar - findRegion(project, bars.fromBar).fromBar;
  const targets = listRegions(project).map((region) => {
    const overlapsSource = region.fromBar <= bars.toBar && bars.fromBar <= region.toBar;
    const anchorBar = overlapsSource ? bars.fromBar : region.fromBar + offsetBars;
    return { ...region, anchorBar, isSilent: true, addedCount: 0, removedCount: 0, changedBarCount: 0 };
  });
  for (const target of targets) {
    for (const { isSilent, addedNotes, removedNotes } of planBarPaste(song, trackId, clip, target)) {
      target.isSilent &&= isSilent;
      target.addedCount += addedNotes.length;
      target.removedCount += removedNotes.length;
      if (addedNotes.length + removedNotes.length > 0) target.changedBarCount++;
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return targets;
}

/**
 * Returns the bars around `bar` that a track repeats through its region: the shortest pattern whose repeats differ the
 * least. `bar` itself is not compared, because it holds the edit that is to be copied.
 */
export function findPatternBars(song: Song, trackId: string, bar: number): BarRange {
  const region = findRegion(song.project, bar);
  const firstBar = Math.max(region.fromBar, bar - SEARCH_BAR_COUNT);
  const clip = copyTrackBars(song, trackId, {
    fromBar: firstBar,
    toBar: Math.min(region.toBar, bar + SEARCH_BAR_COUNT),
  });
  const editedIndex = bar - firstBar;

  function countDifferences(barCount: number): number {
    const indexes = [...clip.keys()]
      .slice(barCount)
      .filter((index) => index !== editedIndex && index - barCount !== editedIndex);
    if (indexes.length === 0 && barCount < countBars(region)) return Infinity;
    return sumBy(indexes, (index) => {
      const [notes, earlierNotes] = [clip[index], clip[index - barCount]];
      return subtractNotes(notes, earlierNotes).length + subtractNotes(earlierNotes, notes).length;
    });
  }

  const barCounts = PATTERN_BAR_COUNTS.filter((barCount) => countBars(region) % barCount === 0);
  const differenceCounts = barCounts.map(countDifferences);
  const barCount = barCounts[differenceCounts.indexOf(Math.min(...differenceCounts))];
  const fromBar = bar - ((bar - region.fromBar) % barCount);
  return { fromBar, toBar: fromBar + barCount - 1 };
}
