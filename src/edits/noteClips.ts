import type { BarRange, NoteEvent, Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { getStep, getStepTicks } from '@/src/sequencing/gridSteps';
import { getBarNumber, getBarTicks, getBeatTicks, getTickRange, type TickRange } from '@/src/sequencing/ticks';

import { extendSongToTick, overwriteNotes } from './noteEdits';
import { copyNote } from './notes';

/** Copied notes, ordered by tick, with the steps or whole bars that they were copied from. */
export interface NoteClip extends TickRange {
  notes: readonly NoteEvent[];
  isWholeBars: boolean;
}

/** Creates the clip of `notes`, which must not be empty. `bars` applies as long as all of `notes` are in them. */
export function createNoteClip(project: Project, notes: readonly NoteEvent[], bars: BarRange | null = null): NoteClip {
  const barNotes = bars ? getBarNotes(project, notes, bars) : [];
  if (bars && barNotes.length === notes.length) {
    return { ...getTickRange(bars, project.timeSignature), notes: barNotes, isWholeBars: true };
  }
  const getNearestStep = ({ tick }: NoteEvent) => getStep(project, tick + getStepTicks(project) / 2);
  const { startTick } = getNearestStep(notes[0]);
  return { startTick, endTick: getNearestStep(notes[notes.length - 1]).endTick, notes, isWholeBars: false };
}

/** Returns the bars of the song that `clip` was copied from. */
export function getClipBars({ timeSignature, lengthBars }: Project, { startTick, endTick }: NoteClip): BarRange {
  const getBar = (tick: number) => Math.min(lengthBars, getBarNumber(tick, timeSignature));
  return { fromBar: getBar(startTick), toBar: getBar(endTick - 1) };
}

function spansBars({ timeSignature }: Project, { startTick, endTick }: NoteClip): boolean {
  return endTick - startTick > getBarTicks(timeSignature) / 2;
}

/**
 * Copies `clip` to a track from `stepTick`, and lengthens the song to hold the copies. Whole bars keep their position
 * in the bar, and so does a clip of more than half a bar that is pasted on a bar line.
 */
export function pasteNotes(song: Song, trackId: string, clip: NoteClip, stepTick: number) {
  const barTicks = getBarTicks(song.project.timeSignature);
  const keepsBarPosition = clip.isWholeBars || (stepTick % barTicks === 0 && spansBars(song.project, clip));
  const getAlignedTick = (tick: number) => (keepsBarPosition ? tick - (tick % barTicks) : tick);
  const deltaTicks = getAlignedTick(stepTick) - getAlignedTick(clip.startTick);
  const copies = clip.notes.map((note) => copyNote(note, trackId, deltaTicks));
  return { song: extendSongToTick(overwriteNotes(song, trackId, copies), copies[copies.length - 1].tick), copies };
}

/** Returns where a repeat of `clip` starts: whole beats later, or whole bars if it spans more than half a bar. */
export function getRepeatTick(project: Project, clip: NoteClip): number {
  const unitTicks = (spansBars(project, clip) ? getBarTicks : getBeatTicks)(project.timeSignature);
  return clip.startTick + Math.ceil((clip.endTick - clip.startTick) / unitTicks) * unitTicks;
}
