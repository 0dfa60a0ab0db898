import { getRangeLength } from '@/src/dsp/sampleEdit';
import { getSliceRanges } from '@/src/dsp/slices';
import { MAX_BAR_COUNT, MAX_VELOCITY, TICKS_PER_QUARTER } from '@/src/model/limits';
import { createName } from '@/src/model/names';
import type { NoteEvent, Project, Track } from '@/src/model/project';
import { getKit, getTrackNotes, type Song } from '@/src/model/song';
import { getBarTicks, getSongTicks, type TickRange } from '@/src/sequencing/ticks';

import { getCommonSettings, getInheritedSettings, type ChopPlan } from './chopLayout';
import { createNote, setTrackNotes } from './notes';
import { addTrack, updateProject, updateTrack } from './songEdits';

/** A loop may exceed a bar line by this many bars and still repeat there. */
const OVERHANG_BARS = 0.05;
const TOLERANCE_TICKS = 1;
const ROUNDING_FRAMES = 0.501;

/** Fitted chops keep their beats. Others keep their distance in seconds, at the speed that their tune gives. */
function getTicksPerFrame({ project }: Song, plan: ChopPlan): number {
  const { source, sourceBpm, tempoMode, earlierChops } = plan;
  const { tune = 0 } = { ...(earlierChops && getCommonSettings(earlierChops)), ...getInheritedSettings(plan) };
  const bpm = tempoMode !== 'off' && sourceBpm ? sourceBpm : project.bpm / 2 ** (tune / 12);
  return (bpm * TICKS_PER_QUARTER) / (60 * source.sampleRate);
}

/** Returns the number of bars after which a loop of `loopTicks` repeats. */
function countLoopBars({ timeSignature }: Project, loopTicks: number): number {
  return Math.max(1, Math.ceil(loopTicks / getBarTicks(timeSignature) - OVERHANG_BARS));
}

/** Returns the notes of one repetition, with ticks counted from its start. The song's swing does not move them. */
function listChopNotes(slicing: Pick<ChopPlan, 'source' | 'cuts' | 'startPadIndex'>, ticksPerFrame: number) {
  return getSliceRanges(slicing.cuts, slicing.source.frames).map((range, index) => {
    const exactTick = range.start * ticksPerFrame;
    // A cut is rounded to a frame, which must not leave its note just before a grid line.
    const isWholeTick = Math.abs(exactTick - Math.round(exactTick)) < ROUNDING_FRAMES * ticksPerFrame;
    return {
      tick: isWholeTick ? Math.round(exactTick) : exactTick,
      padIndex: slicing.startPadIndex + index,
      durationTicks: Math.max(1, Math.round(getRangeLength(range) * ticksPerFrame)),
      velocity: MAX_VELOCITY,
      pitch: 0,
      bypassSwing: true,
    };
  });
}

type ChopNote = ReturnType<typeof listChopNotes>[number];

function matchesChopNote(note: NoteEvent | undefined, chopNote: ChopNote, startTick: number): boolean {
  return (
    note?.padIndex === chopNote.padIndex &&
    note.velocity === chopNote.velocity &&
    note.pitch === chopNote.pitch &&
    note.bypassSwing === chopNote.bypassSwing &&
    Math.abs(note.tick - startTick - chopNote.tick) <= TOLERANCE_TICKS &&
    Math.abs(note.durationTicks - chopNote.durationTicks) <= TOLERANCE_TICKS
  );
}

/**
 * Splits `notes` into repetitions of `chopNotes`, or returns undefined if they are anything else. Only the next
 * repetition or the end of the song may cut one short.
 */
function findRepetitions(
  notes: readonly NoteEvent[],
  chopNotes: readonly ChopNote[],
  periodTicks: number,
  songTicks: number,
): TickRange[] | undefined {
  const lastEndTick = notes[notes.length - 1].tick < songTicks ? songTicks : Infinity;
  const repetitions: TickRange[] = [];
  for (let noteIndex = 0; noteIndex < notes.length;) {
    const startTick = notes[noteIndex].tick;
    const missingIndex = chopNotes.findIndex(
      (chopNote, index) => !matchesChopNote(notes[noteIndex + index], chopNote, startTick),
    );
    if (missingIndex === 0) return undefined;
    noteIndex += missingIndex < 0 ? chopNotes.length : missingIndex;
    const endTick = Math.min(startTick + periodTicks, notes.at(noteIndex)?.tick ?? lastEndTick);
    if (missingIndex > 0 && startTick + chopNotes[missingIndex].tick < endTick - TOLERANCE_TICKS) return undefined;
    repetitions.push({ startTick, endTick });
  }
  return repetitions;
}

/** Returns the track that plays the earlier chops as `writeChopPattern` wrote them, if no note of it was edited since. */
function findWrittenPattern(song: Song, { kitId, source, earlierChops }: ChopPlan) {
  if (!earlierChops?.cuts) return undefined;
  const { project } = song;
  const { cuts, startPadIndex } = earlierChops;
  for (const track of song.tracks.filter((candidate) => candidate.kitId === kitId)) {
    const notes = getTrackNotes(song, track.id);
    const lastCutIndex = cuts.findLastIndex((_, index) => notes.at(index + 1)?.padIndex === startPadIndex + index + 1);
    if (lastCutIndex < 0) continue;
    const ticksPerFrame = (notes[lastCutIndex + 1].tick - notes[0].tick) / cuts[lastCutIndex];
    const periodTicks = countLoopBars(project, source.frames * ticksPerFrame) * getBarTicks(project.timeSignature);
    const chopNotes = listChopNotes({ source, cuts, startPadIndex }, ticksPerFrame);
    const repetitions = findRepetitions(notes, chopNotes, periodTicks, getSongTicks(project));
    if (repetitions) return { track, periodTicks, repetitions };
  }
  return undefined;
}

/** `ranges` must be ordered by tick. */
function mergeAdjacentRanges(ranges: readonly TickRange[]): TickRange[] {
  const mergedRanges: TickRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startTick - previous.endTick < TOLERANCE_TICKS) previous.endTick = range.endTick;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

function splitRange({ startTick, endTick }: TickRange, periodTicks: number): TickRange[] {
  return Array.from({ length: Math.ceil((endTick - startTick) / periodTicks) }, (_, index) => ({
    startTick: startTick + index * periodTicks,
    endTick: Math.min(endTick, startTick + (index + 1) * periodTicks),
  }));
}

interface ChopPattern {
  /** The track to rewrite. */
  track?: Track;
  repetitions: TickRange[];
  lengthBars: number;
}

/**
 * A new pattern fills the song, and a rewritten one the bars in which it played. A song grows to hold the pattern once.
 * A song that holds nothing else takes the nearest whole number of repetitions.
 */
export function planChopPattern(song: Song, plan: ChopPlan): ChopPattern {
  const { project } = song;
  const barTicks = getBarTicks(project.timeSignature);
  const loopBars = countLoopBars(project, plan.source.frames * getTicksPerFrame(song, plan));
  const written = findWrittenPattern(song, plan);
  if (written?.periodTicks === loopBars * barTicks) return { ...written, lengthBars: project.lengthBars };

  const hasOtherNotes = song.tracks.some(
    (track) => track !== written?.track && getTrackNotes(song, track.id).length > 0,
  );
  const keepsLength = project.sections.length > 0 || hasOtherNotes;
  const fittedBars = keepsLength ? project.lengthBars : loopBars * Math.round(project.lengthBars / loopBars);
  const lengthBars = Math.min(MAX_BAR_COUNT, Math.max(loopBars, fittedBars));
  const songTicks = getSongTicks(project);
  const playedRanges = mergeAdjacentRanges(written?.repetitions ?? [{ startTick: 0, endTick: songTicks }]);
  const repetitions = playedRanges.flatMap(({ startTick, endTick }) =>
    splitRange({ startTick, endTick: endTick === songTicks ? lengthBars * barTicks : endTick }, loopBars * barTicks),
  );
  return { track: written?.track, repetitions, lengthBars };
}

/** A first pattern is suggested for fitted chops, unless a track plays their source, which the pattern would double. */
export function shouldWritePattern(song: Song, plan: ChopPlan): boolean {
  if (plan.earlierChops) return findWrittenPattern(song, plan) !== undefined;
  const { pads } = getKit(song, plan.kitId);
  const playsSource = ({ padIndex }: NoteEvent) => pads[padIndex].layers[0]?.sampleId === plan.source.id;
  return (
    plan.tempoMode !== 'off' &&
    !song.tracks.some(
      ({ id, kitId, muted }) => kitId === plan.kitId && !muted && getTrackNotes(song, id).some(playsSource),
    )
  );
}

/** Writes notes that play the chops in order with their original timing. */
export function writeChopPattern(song: Song, plan: ChopPlan, pattern: ChopPattern): Song {
  let result = updateProject(song, { lengthBars: pattern.lengthBars });
  if (!pattern.track) result = addTrack(result, createName(plan.source.name, ' chops'));
  const trackId = (pattern.track ?? result.tracks[result.tracks.length - 1]).id;
  const chopNotes = listChopNotes(plan, getTicksPerFrame(song, plan));
  const notes = pattern.repetitions.flatMap(({ startTick, endTick }) =>
    chopNotes
      .map((note) => createNote({ ...note, trackId, tick: startTick + note.tick }))
      .filter(({ tick }) => tick < endTick),
  );
  return setTrackNotes(updateTrack(result, trackId, { kitId: plan.kitId }), trackId, notes);
}
