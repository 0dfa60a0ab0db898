import type { Project } from '@/src/model/project';
import { clamp } from '@/src/utils/math';

import { ENDLESS_PASS, type LoopPass } from './barNotes';
import { getBarTicks, getBeatTicks, type TickRange } from './ticks';
import { createTimeline, type Timeline } from './timeline';

/** Covers the lookahead and the largest latency offset. */
const HISTORY_SECONDS = 2;

/** Consecutive ticks that play at one tempo. A frame of `timeline` plays at `originFrame` plus that frame. */
export interface PlaySpan extends TickRange {
  /** The project from which `timeline` was created. */
  project: Project;
  timeline: Timeline;
  originFrame: number;
  pass: LoopPass;
  isCountIn: boolean;
}

/** Walks a looping range of a song and maps it onto context frames. It takes time as an argument and has no timer. */
export interface PlayCursor {
  /** Returns the spans between the previous call and `horizonFrame`. Each tick is visited once per pass. */
  advanceCursor(project: Project, loopRange: TickRange, horizonFrame: number): PlaySpan[];
  /** Makes the next `advanceCursor` continue from the first whole tick at or after `frame`. */
  rewindCursor(frame: number): void;
  /** Returns the frame that the cursor has reached. */
  getEndFrame(): number;
  /** Returns the recent or scheduled spans between two frames. Each starts up to `lookbackTicks` before `startFrame`. */
  listSpans(startFrame: number, endFrame?: number, lookbackTicks?: number): PlaySpan[];
  /** Returns the playhead tick at a recent or scheduled `frame`. During the count-in it is before the start tick. */
  getTickAtFrame(frame: number): number;
  /** Tests whether `frame` precedes the first pass. */
  isBeforeStart(frame: number): boolean;
}

interface CursorOptions {
  sampleRate: number;
  startTick: number;
  /** The context frame of the first click of the count-in, or of `startTick` if there is none. */
  startFrame: number;
  countInBars: number;
}

/** Returns the context frame of `tick`, which by default is a playhead tick and therefore not swung. */
export function getSpanFrame(span: PlaySpan, tick: number, bypassSwing = true): number {
  return span.originFrame + span.timeline.getFrame(tick, bypassSwing);
}

function getSpanTick(span: PlaySpan, frame: number): number {
  return span.timeline.getTick(frame - span.originFrame);
}

export function listBeats(span: PlaySpan): { frame: number; isDownbeat: boolean }[] {
  const beatTicks = getBeatTicks(span.project.timeSignature);
  const beats = [];
  for (let tick = Math.ceil(span.startTick / beatTicks) * beatTicks; tick < span.endTick; tick += beatTicks) {
    beats.push({ frame: getSpanFrame(span, tick), isDownbeat: tick % span.timeline.barTicks === 0 });
  }
  return beats;
}

export function createPlayCursor(
  initialProject: Project,
  { sampleRate, startTick, startFrame, countInBars }: CursorOptions,
): PlayCursor {
  const countInTick = startTick - countInBars * getBarTicks(initialProject.timeSignature);
  /** The longest possible spans, in playing order. The last one grows as the cursor advances. */
  const segments = [createSegment(initialProject, countInTick, startFrame, ENDLESS_PASS, true)];
  const getLastSegment = () => segments[segments.length - 1];
  const getStartFrame = (span: PlaySpan) => getSpanFrame(span, span.startTick);
  const getEndFrame = () => getSpanFrame(getLastSegment(), getLastSegment().endTick);
  const findSegment = (frame: number) => segments.findLast((span) => getStartFrame(span) <= frame) ?? segments[0];

  function createSegment(project: Project, tick: number, frame: number, pass: LoopPass, isCountIn: boolean) {
    const timeline = createTimeline(project, sampleRate);
    const originFrame = frame - timeline.getFrame(tick, true);
    return { startTick: tick, endTick: tick, project, timeline, originFrame, pass, isCountIn };
  }

  /** Returns the segment in which the cursor continues: the last one, or a new one after a jump or a change. */
  function getOpenSegment(project: Project, loopRange: TickRange): PlaySpan {
    const last = getLastSegment();
    const isCountIn = last.isCountIn && last.endTick < startTick;
    const isOutsideLoop = !isCountIn && (last.endTick < loopRange.startTick || last.endTick >= loopRange.endTick);
    const isUnchanged =
      project === last.project &&
      loopRange.startTick === last.pass.startTick &&
      loopRange.endTick === last.pass.endTick;
    if (isUnchanged && isCountIn === last.isCountIn && !isOutsideLoop) return last;
    const frame = getEndFrame();
    const tick = isOutsideLoop ? loopRange.startTick : last.endTick;
    segments.splice(0, segments.indexOf(findSegment(frame - HISTORY_SECONDS * sampleRate)));
    const pass = { ...loopRange, entryTick: last.isCountIn ? tick : undefined };
    segments.push(createSegment(project, tick, frame, pass, isCountIn));
    return getLastSegment();
  }

  return {
    getEndFrame,

    advanceCursor(project, loopRange, horizonFrame) {
      const spans: PlaySpan[] = [];
      while (getEndFrame() < horizonFrame) {
        const segment = getOpenSegment(project, loopRange);
        const horizonTick = Math.max(segment.endTick + 1, Math.ceil(getSpanTick(segment, horizonFrame)));
        const endTick = Math.min(horizonTick, segment.isCountIn ? startTick : loopRange.endTick);
        spans.push({ ...segment, startTick: segment.endTick, endTick });
        segment.endTick = endTick;
      }
      return spans;
    },

    rewindCursor(frame) {
      const segment = findSegment(frame - 1);
      segments.length = segments.indexOf(segment) + 1;
      segment.endTick = clamp(Math.ceil(getSpanTick(segment, frame)), segment.startTick, segment.endTick);
    },

    listSpans: (fromFrame, endFrame = Infinity, lookbackTicks = 0) =>
      segments
        .map((segment) => ({
          ...segment,
          startTick: Math.max(segment.startTick, getSpanTick(segment, fromFrame) - lookbackTicks),
          endTick: Math.min(segment.endTick, getSpanTick(segment, endFrame)),
        }))
        .filter((span) => span.startTick < span.endTick),

    isBeforeStart: (frame) => findSegment(frame).isCountIn,
    getTickAtFrame: (frame) => getSpanTick(findSegment(frame), Math.max(frame, startFrame + 1)),
  };
}
