import { getScalePosition, getScaleValue } from '@/src/components/valueScale';
import { CONTROL_RANGES, type Lane, type LaneName, type LanePoint } from '@/src/model/mixer';
import { sliceLane } from '@/src/sequencing/automation';
import { roundToMultiple } from '@/src/utils/math';

import type { SongAxis } from './songAxis';

export interface LaneHandle extends LanePoint {
  pointIndex: number;
  x: number;
  y: number;
}

export const LANE_PADDING = 18;
const HIT_RADIUS = 22;
const ZERO_SNAP_DISTANCE = 5;
/** More handles would hide the line of a recorded move, so only the ends of wide segments get one. */
const MAX_SPARSE_COUNT = 24;
const MIN_SEGMENT_WIDTH = 14;

const getDistance = (first: { x: number; y: number }, second: { x: number; y: number }) =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Maps a lane onto a canvas of `height` whose axis starts at `left`. */
export function createLaneGeometry(axis: SongAxis, left: number, height: number, laneName: LaneName) {
  const range = CONTROL_RANGES[laneName];
  const travel = Math.max(1, height - 2 * LANE_PADDING);
  const getX = (tick: number) => left + axis.getX(tick);
  const getY = (value: number) => LANE_PADDING + travel * (1 - getScalePosition(range, value));

  /** Lists the points that shape the visible ticks: at either edge, only the inner point of a step. */
  function listHandles(lane: Lane): LaneHandle[] {
    return lane.flatMap(({ tick, value }, pointIndex) => {
      const isBefore = tick < axis.startTick || lane[pointIndex + 1]?.tick === axis.startTick;
      const isAfter = tick > axis.endTick || lane[pointIndex - 1]?.tick === axis.endTick;
      return isBefore || isAfter ? [] : { tick, value, pointIndex, x: getX(tick), y: getY(value) };
    });
  }

  return {
    getY,
    listHandles,
    getTick: (x: number) => axis.getSnappedTick(x - left),

    getValue(y: number): number {
      if (Math.abs(y - getY(0)) <= ZERO_SNAP_DISTANCE) return 0;
      return roundToMultiple(getScaleValue(range, 1 - (y - LANE_PADDING) / travel), 0.01);
    },

    findHandle(lane: Lane, position: { x: number; y: number }): LaneHandle | undefined {
      return listHandles(lane)
        .filter((handle) => getDistance(handle, position) <= HIT_RADIUS)
        .sort((first, second) => getDistance(first, position) - getDistance(second, position))[0];
    },

    /** `lane` must have a point. */
    getPaths(lane: Lane) {
      const vertices = sliceLane(lane, axis.startTick, axis.endTick).map(
        ({ tick, value }) => `${Math.round(getX(tick))} ${Math.round(getY(value))}`,
      );
      const line = `M${vertices.filter((vertex, index) => vertex !== vertices[index - 1]).join('L')}`;
      return { line, area: `${line}V${getY(0)}H${left}Z` };
    },

    /** Returns zero-length segments, which a round line cap draws as dots. */
    getHandlesPath(lane: Lane): string {
      const handles = listHandles(lane);
      const isLongSegment = (index: number) =>
        (handles[index + 1]?.x ?? Infinity) - (handles[index]?.x ?? -Infinity) >= MIN_SEGMENT_WIDTH;
      const drawnHandles = handles.filter(
        (_, index) => handles.length <= MAX_SPARSE_COUNT || isLongSegment(index - 1) || isLongSegment(index),
      );
      return drawnHandles.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}h0.01`).join('');
    },
  };
}
