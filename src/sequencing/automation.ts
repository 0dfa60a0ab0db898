import type { Lane, MixerControl } from '@/src/model/mixer';
import type { Project, Track } from '@/src/model/project';
import { clamp } from '@/src/utils/math';

import { getSongTicks } from './ticks';
import type { Timeline } from './timeline';

/** A value is linear between breakpoints and constant outside them. Two breakpoints on one frame make a step. */
export interface ValueBreakpoint {
  frame: number;
  value: number;
}

/** From `startFrame` up to `endFrame` of a context, a frame of `timeline` plays at `originFrame` plus that frame. */
export interface TimelineSpan {
  startFrame: number;
  endFrame: number;
  originFrame: number;
  timeline: Timeline;
}

/** Selects the value of a step: the one that ends at its position, or the one that starts there. */
type StepSide = 'before' | 'after';

/** Returns the index of the first point on the given `side` of `position`, by binary search. */
function findPointIndex<Point>(
  points: readonly Point[],
  getPosition: (point: Point) => number,
  position: number,
  side: StepSide,
): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const middlePosition = getPosition(points[middle]);
    if (middlePosition < position || (middlePosition === position && side === 'after')) low = middle + 1;
    else high = middle;
  }
  return low;
}

function interpolatePoints<Point extends { value: number }>(
  points: readonly Point[],
  getPosition: (point: Point) => number,
  position: number,
  side: StepSide,
): number {
  const index = findPointIndex(points, getPosition, position, side);
  const previous = points[Math.max(index - 1, 0)];
  const next = points[Math.min(index, points.length - 1)];
  if (previous === next || getPosition(next) === position) return next.value;
  const fraction = (position - getPosition(previous)) / (getPosition(next) - getPosition(previous));
  return previous.value + (next.value - previous.value) * fraction;
}

/** Returns the part of `points` from `start` to `end`, with an interpolated point at both. */
function slicePoints<Point extends { value: number }, Result>(
  points: readonly Point[],
  getPosition: (point: Point) => number,
  [start, end]: [number, number],
  createPoint: (position: number, value: number) => Result,
): Result[] {
  const innerPoints = points.slice(
    findPointIndex(points, getPosition, start, 'after'),
    findPointIndex(points, getPosition, end, 'before'),
  );
  return [
    createPoint(start, interpolatePoints(points, getPosition, start, 'after')),
    ...innerPoints.map((point) => createPoint(getPosition(point), point.value)),
    createPoint(end, interpolatePoints(points, getPosition, end, 'before')),
  ];
}

const peaksByLane = new WeakMap<Lane, { songTicks: number; value: number }>();
const getPointTick = ({ tick }: Lane[number]) => tick;
const getPointFrame = ({ frame }: ValueBreakpoint) => frame;
const createBreakpoint = (frame: number, value: number): ValueBreakpoint => ({ frame, value });

/** Returns null for a lane without points, which leaves its control in effect. */
export function getLane(track: Track, control: MixerControl): Lane | null {
  const lane = control === 'pan' ? null : track.automation[control];
  return lane?.length ? lane : null;
}

/** `lane` must have a point. */
export function getLaneValue(lane: Lane, tick: number, side: StepSide = 'after'): number {
  return interpolatePoints(lane, getPointTick, tick, side);
}

/** Returns the value of a control at `tick`: that of its lane if it has one. */
export function getControlValue(track: Track, control: MixerControl, tick: number, side?: StepSide): number {
  const lane = getLane(track, control);
  return lane ? getLaneValue(lane, tick, side) : track[control];
}

/** Points past the end of the song do not count. */
function getPeakValue(lane: Lane, songTicks: number): number {
  let peak = peaksByLane.get(lane);
  if (peak?.songTicks !== songTicks) {
    peak = { songTicks, value: sliceLane(lane, 0, songTicks).reduce((max, { value }) => Math.max(max, value), 0) };
    peaksByLane.set(lane, peak);
  }
  return peak.value;
}

/**
 * Returns the value of a control while the transport is stopped: the peak of a volume lane, or else the static value.
 * Pads then stay audible in a song that starts with a fade or a sweep.
 */
export function getRestingValue(project: Project, track: Track, control: MixerControl): number {
  const lane = control === 'volume' ? getLane(track, control) : null;
  return lane ? getPeakValue(lane, getSongTicks(project)) : track[control];
}

/** Returns the part of `lane` from `startTick` to `endTick`, with a point at both. */
export function sliceLane(lane: Lane, startTick: number, endTick: number): Lane {
  return slicePoints(lane, getPointTick, [startTick, endTick], (tick, value) => ({ tick, value }));
}

/** Returns the part of `breakpoints` from `startFrame` to `endFrame`, with a breakpoint at both. */
export function sliceBreakpoints(
  breakpoints: readonly ValueBreakpoint[],
  startFrame: number,
  endFrame: number,
): ValueBreakpoint[] {
  return slicePoints(breakpoints, getPointFrame, [startFrame, endFrame], createBreakpoint);
}

export function getBreakpointValue(breakpoints: readonly ValueBreakpoint[], frame: number): number {
  return interpolatePoints(breakpoints, getPointFrame, frame, 'after');
}

/**
 * Returns the values that `lane` takes between two context frames. `spans` is contiguous and not empty; the value is
 * constant outside it. Lanes are not swung.
 */
export function getLaneBreakpoints(
  lane: Lane,
  spans: readonly TimelineSpan[],
  startFrame: number,
  endFrame: number,
): ValueBreakpoint[] {
  const firstFrame = Math.min(startFrame, spans[spans.length - 1].endFrame - 1);
  const lastFrame = Math.max(endFrame, spans[0].startFrame + 1);
  return spans.flatMap((span) => {
    const start = Math.max(span.startFrame, firstFrame);
    const end = Math.min(span.endFrame, lastFrame);
    const getFrame = ({ tick }: Lane[number]) => span.originFrame + span.timeline.getFrame(tick, true);
    return start < end ? slicePoints(lane, getFrame, [start, end], createBreakpoint) : [];
  });
}

/** Adds a breakpoint wherever a ramp crosses one of the ascending `values`. */
export function splitAtValues(breakpoints: readonly ValueBreakpoint[], values: readonly number[]): ValueBreakpoint[] {
  return breakpoints.flatMap((next, index) => {
    const previous = breakpoints[Math.max(index - 1, 0)];
    const framesPerUnit = (next.frame - previous.frame) / (next.value - previous.value);
    const crossings = values
      .filter((value) => (value - previous.value) * (value - next.value) < 0)
      .map((value) => createBreakpoint(previous.frame + (value - previous.value) * framesPerUnit, value));
    return [...(next.value < previous.value ? crossings.reverse() : crossings), next];
  });
}

/**
 * Turns every change that is steeper than `maxSlope` per frame into a ramp that starts early and ends on time, so that
 * a note on a step has the new value from its first frame.
 */
export function limitSlope(breakpoints: readonly ValueBreakpoint[], maxSlope: number): ValueBreakpoint[] {
  let current = breakpoints[breakpoints.length - 1];
  const reversed = [current];
  for (let index = breakpoints.length - 1; index > 0; index--) {
    const earlier = breakpoints[index - 1];
    const later = breakpoints[index];
    const frameCount = later.frame - earlier.frame;
    if (frameCount <= 0) continue;
    const slope = (earlier.value - later.value) / frameCount;
    const gap = later.value - current.value;
    const closingFrames = gap / (Math.sign(gap) * maxSlope - slope);
    if (closingFrames > 0 && closingFrames < frameCount) {
      current = createBreakpoint(later.frame - closingFrames, later.value + slope * closingFrames);
      reversed.push(current);
    }
    const maxChange = maxSlope * (current.frame - earlier.frame);
    const value = clamp(earlier.value, current.value - maxChange, current.value + maxChange);
    current = createBreakpoint(earlier.frame, value);
    reversed.push(current);
  }
  return reversed.reverse();
}
