import type { Lane } from '@/src/model/mixer';
import { getBreakpointValue, type TimelineSpan, type ValueBreakpoint } from '@/src/sequencing/automation';

import { COMMAND_LEAD_FRAMES, convertFrameToTime } from '../contextTime';
import { CUTOFF_RAMP_SECONDS, getParameterBreakpoints, scheduleRamps, type StripParameter } from './stripParameters';

/** A constant control value, or a lane along the scheduled spans. */
export type ParameterSource = number | Lane;

/** Keeps one live param on its source. A change of source, or of the `spans` array, takes a short ramp. */
export type ParameterFollower = (source: ParameterSource, spans: readonly TimelineSpan[], frame: number) => void;

const TRANSITION_SECONDS = 0.015;
/** A lane is sent in pieces of at least this length, which bounds the events per second. */
const MIN_PIECE_SECONDS = 0.04;
/** Each takes up to two of the 64 events that a param of the phone's engine queues. */
const MAX_PENDING_BREAKPOINT_COUNT = 28;

/** The first call of the result sets the param at once. `frame` is the first that a command can still reach. */
export function createParameterFollower(parameter: StripParameter, sampleRate: number): ParameterFollower {
  const { param, mapValue, maxChangePerSecond } = parameter;
  /** Mirrors the events that the param has received. */
  let sentBreakpoints: ValueBreakpoint[] = [];
  let currentSource: ParameterSource | null = null;
  let currentSpans: readonly TimelineSpan[] = [];
  let transitionEndFrame = 0;
  const getLastBreakpoint = () => sentBreakpoints[sentBreakpoints.length - 1];

  function getSourceValue(source: ParameterSource, frame: number): number {
    if (typeof source === 'number') return mapValue(source);
    return getParameterBreakpoints(parameter, source, currentSpans, [frame, frame + 1])[0].value;
  }

  function startTransition(source: ParameterSource, frame: number): void {
    const value = getBreakpointValue(sentBreakpoints, frame);
    const seconds = Math.max(TRANSITION_SECONDS, Math.abs(getSourceValue(source, frame) - value) / maxChangePerSecond);
    const time = convertFrameToTime(frame, sampleRate);
    if (sentBreakpoints.some((breakpoint) => breakpoint.frame > frame && breakpoint.value !== value)) {
      param.cancelAndHoldAtTime(time);
      param.setValueAtTime(value, time);
    }
    transitionEndFrame = frame + Math.round(seconds * sampleRate);
    sentBreakpoints = [
      { frame, value },
      { frame: transitionEndFrame, value: getSourceValue(source, transitionEndFrame) },
    ];
    scheduleRamps(param, sentBreakpoints, sampleRate);
  }

  function extendLane(lane: Lane, frame: number): void {
    const startFrame = getLastBreakpoint().frame;
    const endFrame = currentSpans[currentSpans.length - 1].endFrame - Math.ceil(CUTOFF_RAMP_SECONDS * sampleRate);
    if (endFrame - startFrame < MIN_PIECE_SECONDS * sampleRate) return;
    const renderedFrame = frame - COMMAND_LEAD_FRAMES;
    sentBreakpoints.splice(
      0,
      sentBreakpoints.findLastIndex((breakpoint) => breakpoint.frame <= renderedFrame),
    );
    const piece = getParameterBreakpoints(parameter, lane, currentSpans, [startFrame, endFrame]);
    piece.splice(1 + MAX_PENDING_BREAKPOINT_COUNT - sentBreakpoints.length);
    scheduleRamps(param, piece, sampleRate);
    sentBreakpoints.push(...piece.slice(1));
  }

  return (source, spans, frame) => {
    const isLane = typeof source !== 'number';
    const isNew = currentSource === null;
    // A lane also needs a transition after a stall of the JS thread has let its events run out.
    if (source !== currentSource || (isLane && (spans !== currentSpans || getLastBreakpoint().frame < frame))) {
      // Waiting for the previous transition limits the events of a drag. A seek cannot wait.
      if (frame < transitionEndFrame && spans === currentSpans) return;
      currentSource = source;
      currentSpans = spans;
      if (isNew) sentBreakpoints = [{ frame, value: (param.value = getSourceValue(source, frame)) }];
      else startTransition(source, frame);
    }
    if (isLane) extendLane(source, frame);
  };
}
