import type { Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { getSongSeconds } from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { joinBarSegments } from './barSegments';
import { updateProject } from './songEdits';

export const VERSE_COUNTS = [1, 2, 3, 4, 5];
const TARGET_SECONDS = 180;
const VERSE_BAR_COUNT = 16;
const SHORT_PART_BAR_COUNT = 8;

export interface ArrangementPart {
  name: string;
  /** A multiple of the loop's length. */
  barCount: number;
}

/** Lists an intro, `verseCount` pairs of verse and hook, and an outro, for a loop of the project's length. */
export function planArrangement({ lengthBars }: Project, verseCount: number): ArrangementPart[] {
  const createPart = (name: string, barCount: number) => ({
    name,
    barCount: Math.max(1, Math.round(barCount / lengthBars)) * lengthBars,
  });
  const pairs = Array.from({ length: verseCount }, (_, index) => {
    const suffix = index > 0 ? ` ${index + 1}` : '';
    return [createPart(`Verse${suffix}`, VERSE_BAR_COUNT), createPart(`Hook${suffix}`, SHORT_PART_BAR_COUNT)];
  });
  return [createPart('Intro', SHORT_PART_BAR_COUNT), ...pairs.flat(), createPart('Outro', SHORT_PART_BAR_COUNT)];
}

export function countArrangementBars(parts: readonly ArrangementPart[]): number {
  return sumBy(parts, (part) => part.barCount);
}

/** Returns the verse count whose arrangement is nearest to three minutes. */
export function suggestVerseCount(project: Project): number {
  const errors = VERSE_COUNTS.map((verseCount) => {
    const lengthBars = countArrangementBars(planArrangement(project, verseCount));
    return Math.abs(getSongSeconds({ ...project, lengthBars }) - TARGET_SECONDS);
  });
  return VERSE_COUNTS[errors.indexOf(Math.min(...errors))];
}

/** Lays `parts` end to end from bar 1. */
export function createSections(parts: readonly ArrangementPart[]): Project['sections'] {
  let lastBar = 0;
  return parts.map(({ name, barCount }) => ({
    id: createUuid(),
    name,
    fromBar: lastBar + 1,
    toBar: (lastBar += barCount),
  }));
}

/** Repeats the whole song to fill `parts`. Only `introTrackIds` play in the first and the last part. */
export async function arrangeLoop(
  song: Song,
  parts: readonly ArrangementPart[],
  introTrackIds: readonly string[],
  task: TaskOptions = {},
): Promise<Song> {
  const { lengthBars } = song.project;
  const allTrackIds = song.tracks.map(({ id }) => id);
  const segments = parts.flatMap(({ barCount }, index) => {
    const copiedTrackIds = index === 0 || index === parts.length - 1 ? introTrackIds : allTrackIds;
    return Array.from({ length: barCount / lengthBars }, () => ({ fromBar: 1, toBar: lengthBars, copiedTrackIds }));
  });
  return updateProject(await joinBarSegments(song, segments, task), { sections: createSections(parts) });
}
