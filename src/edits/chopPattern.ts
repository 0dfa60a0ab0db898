import { getRangeLength } from '@/src/dsp/sampleEdit';
import { getSliceRanges } from '@/src/dsp/slices';
import { MAX_BAR_COUNT, MAX_VELOCITY, TICKS_PER_QUARTER } from '@/src/model/limits';
import { createName } from '@/src/model/names';
import type { Track } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getBarTicks, getSongTicks } from '@/src/sequencing/ticks';

import { getInheritedSettings, type ChopPlan } from './chopLayout';
import { createNote, setTrackNotes } from './notes';
import { addTrack, updateProject, updateTrack } from './songEdits';

/** A loop may exceed a bar line by this many bars and still repeat there. */
const OVERHANG_BARS = 0.05;
const TOLERANCE_TICKS = 1;
const ROUNDING_FRAMES = 0.501;

/** Fitted chops keep their beats. Others keep their distance in seconds, at the speed that their tune gives. */
function getTicksPerFrame({ project }: Song, plan: ChopPlan): number {
  const { source, sourceBpm, tempoMode } = plan;
  const { tune = 0 } = { ...plan.earlierChops?.pads[0], ...getInheritedSettings(plan) };
  const bpm = tempoMode !== 'off' && sourceBpm ? sourceBpm : project.bpm / 2 ** (tune / 12);
  return (bpm * TICKS_PER_QUARTER) / (60 * source.sampleRate);
}

interface WrittenPattern {
  track: Track;
  ticksPerFrame: number;
  /** The tick at which each repetition starts. */
  startTicks: number[];
}

/** Returns the track that plays the earlier chops as `writeChopPattern` wrote them, if no note of it was edited since. */
function findWrittenPattern(song: Song, { kitId, earlierChops }: ChopPlan): WrittenPattern | undefined {
  if (!earlierChops?.cuts) return undefined;
  const startFrames = [0, ...earlierChops.cuts];
  for (const track of song.tracks) {
    const notes = getTrackNotes(song, track.id);
    if (track.kitId !== kitId || notes.length < startFrames.length) continue;
    const ticksPerFrame = (notes[startFrames.length - 1].tick - notes[0].tick) / startFrames[startFrames.length - 1];
    const isUnedited = notes.every(({ padIndex, velocity, pitch, tick }, noteIndex) => {
      const chopIndex = noteIndex % startFrames.length;
      const expectedTick = notes[noteIndex - chopIndex].tick + startFrames[chopIndex] * ticksPerFrame;
      const isInTime = Math.abs(tick - expectedTick) < TOLERANCE_TICKS;
      return (
        isInTime && padIndex === earlierChops.startPadIndex + chopIndex && velocity === MAX_VELOCITY && pitch === 0
      );
    });
    const startTicks = notes.filter((_, index) => index % startFrames.length === 0).map(({ tick }) => tick);
    if (isUnedited) return { track, ticksPerFrame, startTicks };
  }
  return undefined;
}

/**
 * Returns the track that the pattern rewrites, if any, the ticks at which it repeats, and the song's length with it.
 * A song grows to hold the pattern once. An empty song takes the nearest whole number of repetitions.
 */
export function planChopPattern(
  song: Song,
  plan: ChopPlan,
): { track?: Track; startTicks: number[]; lengthBars: number } {
  const { project } = song;
  const loopTicks = plan.source.frames * getTicksPerFrame(song, plan);
  const written = findWrittenPattern(song, plan);
  if (written && Math.abs(plan.source.frames * written.ticksPerFrame - loopTicks) < TOLERANCE_TICKS)
    return { ...written, lengthBars: project.lengthBars };

  const barTicks = getBarTicks(project.timeSignature);
  const loopBars = Math.max(1, Math.ceil(loopTicks / barTicks - OVERHANG_BARS));
  const isEmpty = project.sections.length === 0 && song.tracks.every(({ id }) => getTrackNotes(song, id).length === 0);
  const fittedBars = isEmpty ? loopBars * Math.round(project.lengthBars / loopBars) : project.lengthBars;
  const lengthBars = Math.min(MAX_BAR_COUNT, Math.max(loopBars, fittedBars));
  const startTicks = Array.from(
    { length: Math.ceil(lengthBars / loopBars) },
    (_, index) => index * loopBars * barTicks,
  );
  return { track: written?.track, startTicks, lengthBars };
}

/** Writes notes that play the chops in order with their original timing, which the song's swing does not move. */
export function writeChopPattern(song: Song, plan: ChopPlan, pattern: ReturnType<typeof planChopPattern>): Song {
  let result = updateProject(song, { lengthBars: pattern.lengthBars });
  if (!pattern.track) result = addTrack(result, createName(plan.source.name, ' chops'));
  const trackId = (pattern.track ?? result.tracks[result.tracks.length - 1]).id;
  const ticksPerFrame = getTicksPerFrame(song, plan);
  const chopNotes = getSliceRanges(plan.cuts, plan.source.frames).map((range, index) => {
    const exactTick = range.start * ticksPerFrame;
    // A cut is rounded to a frame, which must not leave its note just before a grid line.
    const isWholeTick = Math.abs(exactTick - Math.round(exactTick)) < ROUNDING_FRAMES * ticksPerFrame;
    const durationTicks = Math.max(1, Math.round(getRangeLength(range) * ticksPerFrame));
    return {
      tick: isWholeTick ? Math.round(exactTick) : exactTick,
      padIndex: plan.startPadIndex + index,
      durationTicks,
    };
  });
  const notes = pattern.startTicks
    .flatMap((startTick) =>
      chopNotes.map((note) =>
        createNote({ ...note, trackId, tick: startTick + note.tick, velocity: MAX_VELOCITY, bypassSwing: true }),
      ),
    )
    .filter(({ tick }) => tick < getSongTicks(result.project))
    .sort((first, second) => first.tick - second.tick);
  return setTrackNotes(updateTrack(result, trackId, { kitId: plan.kitId }), trackId, notes);
}
