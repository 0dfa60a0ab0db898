import type { Song } from '@/src/model/song';

import { getBeatTicks, type TickRange } from './ticks';
import { createTimeline, type Timeline } from './timeline';
import { scheduleVoices, type Voice } from './voices';

export interface Click {
  frame: number;
  isDownbeat: boolean;
  isCountIn: boolean;
}

/** Walks a looping range of a song and maps it onto context frames. It takes time as an argument and has no timer. */
export interface PlayCursor {
  /** Returns the events between the previous call and `horizonFrame`. Each stored tick is visited once per pass. */
  advanceCursor(song: Song, loopRange: TickRange, lookaheadEndFrame: number): { voices: Voice[]; clicks: Click[] };
  /** Returns the playhead tick at a recent or scheduled `frame`. During the count-in it is before the start tick. */
  getTickAtFrame(frame: number): number;
  /** Tests whether `frame` precedes the first pass. */
  isBeforeStart(frame: number): boolean;
}

/** From `startFrame` on, a timeline frame plays at `originFrame` plus that frame. */
interface Anchor {
  startFrame: number;
  originFrame: number;
  timeline: Timeline;
}

/** Covers the lookahead and the largest latency offset. */
const ANCHOR_HISTORY_SECONDS = 2;

interface CursorOptions {
  sampleRate: number;
  startTick: number;
  /** The context frame of the first click of the count-in, or of `startTick` if there is none. */
  startFrame: number;
  countInBars: number;
}

export function createPlayCursor(
  initialSong: Song,
  { sampleRate, startTick, startFrame, countInBars }: CursorOptions,
): PlayCursor {
  let { project } = initialSong;
  const anchors: Anchor[] = [];
  let anchor = addAnchor(startFrame, startTick - countInBars * createTimeline(project, sampleRate).barTicks);
  let cursorTick = startTick - countInBars * anchor.timeline.barTicks;
  let isCountIn = true;
  let firstPassFrame = Infinity;

  function addAnchor(frame: number, tick: number): Anchor {
    const timeline = createTimeline(project, sampleRate);
    while (anchors.length > 1 && anchors[1].startFrame < frame - ANCHOR_HISTORY_SECONDS * sampleRate) anchors.shift();
    anchors.push({ startFrame: frame, originFrame: frame - timeline.getFrame(tick, true), timeline });
    return anchors[anchors.length - 1];
  }

  const getContextFrame = (tick: number) => anchor.originFrame + anchor.timeline.getFrame(tick, true);

  function listClicks(range: TickRange): Click[] {
    const beatTicks = getBeatTicks(project.timeSignature);
    const clicks: Click[] = [];
    for (let tick = Math.ceil(range.startTick / beatTicks) * beatTicks; tick < range.endTick; tick += beatTicks) {
      clicks.push({ frame: getContextFrame(tick), isDownbeat: tick % anchor.timeline.barTicks === 0, isCountIn });
    }
    return clicks;
  }

  return {
    advanceCursor(song, loopRange, lookaheadEndFrame) {
      const events: { voices: Voice[]; clicks: Click[] } = { voices: [], clicks: [] };
      while (getContextFrame(cursorTick) < lookaheadEndFrame) {
        if (isCountIn && cursorTick >= startTick) {
          isCountIn = false;
          firstPassFrame = getContextFrame(cursorTick);
        }
        const isOutsideLoop = !isCountIn && (cursorTick < loopRange.startTick || cursorTick >= loopRange.endTick);
        if (isOutsideLoop || song.project !== project) {
          const cursorFrame = getContextFrame(cursorTick);
          project = song.project;
          if (isOutsideLoop) cursorTick = loopRange.startTick;
          anchor = addAnchor(cursorFrame, cursorTick);
        }
        const horizonTick = Math.max(
          cursorTick + 1,
          Math.ceil(anchor.timeline.getTick(lookaheadEndFrame - anchor.originFrame)),
        );
        const range = {
          startTick: cursorTick,
          endTick: Math.min(horizonTick, isCountIn ? startTick : loopRange.endTick),
        };
        for (const voice of isCountIn ? [] : scheduleVoices(song, anchor.timeline, range, loopRange.endTick)) {
          voice.startFrame += anchor.originFrame;
          events.voices.push(voice);
        }
        events.clicks.push(...listClicks(range));
        cursorTick = range.endTick;
      }
      return events;
    },

    isBeforeStart: (frame) => frame < firstPassFrame,

    getTickAtFrame(frame) {
      const { timeline, originFrame } = anchors.findLast((candidate) => candidate.startFrame <= frame) ?? anchors[0];
      return timeline.getTick(Math.max(frame, startFrame + 1) - originFrame);
    },
  };
}
