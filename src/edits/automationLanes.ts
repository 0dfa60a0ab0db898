import { MAX_LANE_POINT_COUNT } from '@/src/model/limits';
import type { Lane } from '@/src/model/mixer';
import { getLaneValue, sliceLane } from '@/src/sequencing/automation';
import type { TickRange } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';

/** Covers the rounding error of an interpolated value. */
const EXACT_TOLERANCE = 1e-9;

export function assertLaneSize(lane: Lane): void {
  if (lane.length <= MAX_LANE_POINT_COUNT) return;
  throw new UserError(
    'lane-limit',
    `A lane holds up to ${MAX_LANE_POINT_COUNT} points. Clear part of it in the Song view first.`,
  );
}

/** Drops the points without which no value moves by more than `tolerance`. It keeps both ends, and reads each point once. */
export function thinLane(lane: Lane, tolerance: number): Lane {
  const points = lane.filter(({ tick }, index) => lane[index - 1]?.tick !== tick || lane[index + 1]?.tick !== tick);
  const keptPoints = points.slice(0, 1);
  // A line from the last kept point passes every point dropped since then if its slope is within these bounds.
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  for (let index = 1; index < points.length; index++) {
    const anchor = keptPoints[keptPoints.length - 1];
    const { tick, value } = points[index];
    if (tick === anchor.tick && Math.abs(value - anchor.value) <= EXACT_TOLERANCE) continue;
    const next = points.at(index + 1);
    if (next && tick > anchor.tick) {
      minSlope = Math.max(minSlope, (value - tolerance - anchor.value) / (tick - anchor.tick));
      maxSlope = Math.min(maxSlope, (value + tolerance - anchor.value) / (tick - anchor.tick));
      const slope = (next.value - anchor.value) / (next.tick - anchor.tick);
      if (slope >= minSlope && slope <= maxSlope) continue;
    }
    keptPoints.push(points[index]);
    minSlope = -Infinity;
    maxSlope = Infinity;
  }
  return keptPoints;
}

/**
 * Replaces the ticks from the first to the last of `points`. All other ticks keep their values, which are `staticValue`
 * if `lane` is null.
 */
export function overwriteLane(lane: Lane | null, staticValue: number, points: Lane): Lane {
  const first = points[0];
  const last = points[points.length - 1];
  const valueBefore = lane ? getLaneValue(lane, first.tick, 'before') : staticValue;
  const valueAfter = lane ? getLaneValue(lane, last.tick) : staticValue;
  const oldPoints = lane ?? [];
  return oldPoints
    .filter(({ tick }) => tick < first.tick)
    .concat(
      first.tick > 0 && valueBefore !== first.value ? { tick: first.tick, value: valueBefore } : [],
      points,
      valueAfter !== last.value ? { tick: last.tick, value: valueAfter } : [],
      oldPoints.filter(({ tick }) => tick > last.tick),
    );
}

/** Lays `ranges` of `lane` end to end from tick 0. A range may repeat or be empty, and the last is endless. */
export function joinLaneRanges(lane: Lane, ranges: readonly TickRange[]): Lane {
  const lastTick = lane[lane.length - 1].tick;
  let nextTick = 0;
  const joinedPoints = ranges.flatMap(({ startTick, endTick }) => {
    if (endTick <= startTick) return [];
    const deltaTicks = nextTick - startTick;
    nextTick += endTick - startTick;
    const part = sliceLane(lane, startTick, endTick === Infinity ? Math.max(startTick, lastTick) + 1 : endTick);
    return part.map(({ tick, value }) => ({ tick: tick + deltaTicks, value }));
  });
  // A lane is constant outside its points, so it needs no level segment at either end.
  const points = thinLane(joinedPoints, EXACT_TOLERANCE);
  if (points.at(-2)?.value === points[points.length - 1].value) points.pop();
  return points.at(1)?.value === points[0].value ? points.slice(1) : points;
}
