import type { BarRange, Project } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { sumBy } from '@/src/utils/math';

import { copyTrackBars, planBarPaste, subtractNotes, type BarTarget } from './barClips';
import { getBarNotes } from './barNotes';
import { listRegions, type Region } from './sectionEdits';

const PATTERN_BAR_COUNTS = [1, 2, 3, 4, 6, 8];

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
export function listRepeatTargets(song: Song, trackId: string, bars: BarRange): RepeatTarget[] {
  const { project } = song;
  const clip = copyTrackBars(song, trackId, bars);
  const offsetBars = bars.fromBar - findRegion(project, bars.fromBar).fromBar;
  return listRegions(project).map((region) => {
    const overlapsSource = region.fromBar <= bars.toBar && bars.fromBar <= region.toBar;
    const target = { ...region, anchorBar: overlapsSource ? bars.fromBar : region.fromBar + offsetBars };
    const changes = planBarPaste(song, trackId, clip, target);
    return {
      ...target,
      isSilent: getBarNotes(project, getTrackNotes(song, trackId), region).length === 0,
      addedCount: sumBy(changes, ({ addedNotes }) => addedNotes.length),
      removedCount: sumBy(changes, ({ removedNotes }) => removedNotes.length),
      changedBarCount: changes.filter(({ addedNotes, removedNotes }) => addedNotes.length + removedNotes.length > 0)
        .length,
    };
  });
}

/**
 * Returns the bars around `bar` that a track repeats through its region: the shortest pattern whose repeats differ the
 * least. `bar` itself is not compared, because it holds the edit that is to be copied.
 */
export function findPatternBars(song: Song, trackId: string, bar: number): BarRange {
  const region = findRegion(song.project, bar);
  const clip = copyTrackBars(song, trackId, region);
  const editedIndex = bar - region.fromBar;
  const countDifferences = (barCount: number) =>
    sumBy([...clip.keys()].slice(barCount), (index) => {
      if (index === editedIndex || index - barCount === editedIndex) return 0;
      const [notes, earlierNotes] = [clip[index], clip[index - barCount]];
      return subtractNotes(notes, earlierNotes).length + subtractNotes(earlierNotes, notes).length;
    });
  const barCounts = PATTERN_BAR_COUNTS.filter((barCount) => clip.length % barCount === 0);
  const differenceCounts = barCounts.map(countDifferences);
  const barCount = barCounts[differenceCounts.indexOf(Math.min(...differenceCounts))];
  const fromBar = bar - (editedIndex % barCount);
  return { fromBar, toBar: fromBar + barCount - 1 };
}
