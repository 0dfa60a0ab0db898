import { assertWithinBudget, AUDIO_BUDGET_BYTES } from '@/src/audio/memoryBudget';
import { nameTracksBySound } from '@/src/edits/trackEdits';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { sumBy } from '@/src/utils/math';

import { createEditHistory, type EditHistory } from './editHistory';

/** Heap sizes on a 64-bit JavaScript engine. */
const NOTE_BYTES = 112;
const LANE_POINT_BYTES = 72;
const REFERENCE_BYTES = 8;

/** Walks both lists in tick order, so a note that only changed its order on one tick counts as replaced. */
function estimateNoteBytes(previous: readonly NoteEvent[], next: readonly NoteEvent[]): number {
  if (previous === next) return 0;
  let sharedCount = 0;
  for (let index = 0, nextIndex = 0; index < previous.length && nextIndex < next.length;) {
    if (previous[index] === next[nextIndex]) {
      sharedCount++;
      index++;
      nextIndex++;
    } else if (previous[index].tick <= next[nextIndex].tick) index++;
    else nextIndex++;
  }
  return previous.length * REFERENCE_BYTES + (previous.length - sharedCount) * NOTE_BYTES;
}

function estimateLaneBytes(previous: Song, next: Song): number {
  if (previous.tracks === next.tracks) return 0;
  const listLanes = ({ tracks }: Song) => tracks.flatMap(({ automation }) => Object.values(automation));
  const nextLanes = new Set(listLanes(next));
  return sumBy(listLanes(previous), (lane) => (lane && !nextLanes.has(lane) ? lane.length * LANE_POINT_BYTES : 0));
}

/** Creates the undo history of an open song. Every edit passes through it, so it holds the rules that all edits share. */
export function createSongHistory(
  song: Song,
  { samples }: Pick<Library, 'samples'>,
  audioBudgetBytes = AUDIO_BUDGET_BYTES,
): EditHistory<Song> {
  return createEditHistory(song, {
    finalizeEdit(previous, next) {
      const { items } = samples.getState();
      assertWithinBudget(next, previous, items, audioBudgetBytes);
      return nameTracksBySound(previous, next, items);
    },
    estimateStepBytes: (previous, next) =>
      estimateLaneBytes(previous, next) +
      sumBy(previous.tracks, ({ id }) => estimateNoteBytes(getTrackNotes(previous, id), getTrackNotes(next, id))),
  });
}
