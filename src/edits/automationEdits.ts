import {
  CONTROL_RANGES,
  LANE_NAMES,
  type Automation,
  type Lane,
  type LaneName,
  type LanePoint,
  type MixerControl,
} from '@/src/model/mixer';
import type { BarRange, Track } from '@/src/model/project';
import { getTrack, type Song } from '@/src/model/song';
import { getControlValue, getLane, getRestingValue } from '@/src/sequencing/automation';
import { countBars, getSongTicks, getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';

import { assertLaneSize, joinLaneRanges, overwriteLane } from './automationLanes';
import { updateTrack } from './songEdits';

export interface LaneTarget {
  trackId: string;
  name: LaneName;
}

/** Each shape is a ramp between `closedValue` and the track's own level. */
export const LANE_SHAPES = {
  fadeIn: { laneName: 'volume', closedValue: 0, isOpening: true },
  fadeOut: { laneName: 'volume', closedValue: 0, isOpening: false },
  sweepIn: { laneName: 'filter', closedValue: -1, isOpening: true },
  sweepOut: { laneName: 'filter', closedValue: -1, isOpening: false },
} as const;

export type LaneShape = keyof typeof LANE_SHAPES;

/** Scaling stops at −80 dB, so that a lane that was pulled all the way down keeps its shape. */
const MIN_SCALED_PEAK = 1e-4;

function clampToControl(control: MixerControl, value: number): number {
  return clamp(value, CONTROL_RANGES[control].min, CONTROL_RANGES[control].max);
}

/** Replaces a lane with the result of `edit`. An empty result removes it. */
function editLane(song: Song, { trackId, name }: LaneTarget, edit: (lane: Lane, track: Track) => Lane): Song {
  const track = getTrack(song, trackId);
  const { [name]: oldLane = [], ...otherLanes } = track.automation;
  const lane = edit(oldLane, track);
  assertLaneSize(lane);
  const automation = lane.length > 0 ? { ...otherLanes, [name]: lane } : otherLanes;
  return { ...song, tracks: song.tracks.map((other) => (other === track ? { ...track, automation } : other)) };
}

/** Replaces the ticks that `points` cover. The rest of the song keeps its values. */
export function writeLanePoints(song: Song, target: LaneTarget, points: Lane): Song {
  return editLane(song, target, (_, track) => overwriteLane(getLane(track, target.name), track[target.name], points));
}

/** Adds `point` after the points on its tick. */
export function addLanePoint(song: Song, target: LaneTarget, point: LanePoint): Song {
  const tick = clamp(point.tick, 0, getSongTicks(song.project));
  return editLane(song, target, (lane) => [
    ...lane.filter((other) => other.tick <= tick),
    { tick, value: clampToControl(target.name, point.value) },
    ...lane.filter((other) => other.tick > tick),
  ]);
}

/**
 * Moves a point, which stops at its neighbors. One that leaves a step at the end of the song is replaced there, so that
 * the value after the step applies only to bars that are added later.
 */
export function moveLanePoint(song: Song, target: LaneTarget, pointIndex: number, { tick, value }: LanePoint): Song {
  const songTicks = getSongTicks(song.project);
  return editLane(song, target, (lane) => {
    const movedPoint = {
      tick: clamp(tick, lane[pointIndex - 1]?.tick ?? 0, lane[pointIndex + 1]?.tick ?? Infinity),
      value: clampToControl(target.name, value),
    };
    return lane.flatMap((point, index) => {
      if (index !== pointIndex) return point;
      const isEndStep = point.tick === songTicks && lane[index + 1]?.tick === songTicks;
      return isEndStep && movedPoint.tick < songTicks ? [movedPoint, point] : movedPoint;
    });
  });
}

/** Removes the lane if all that remains is the step that restores its value at the end of the song. */
export function deleteLanePoint(song: Song, target: LaneTarget, pointIndex: number): Song {
  const songTicks = getSongTicks(song.project);
  return editLane(song, target, (lane) => {
    const points = lane.filter((_, index) => index !== pointIndex);
    return points.length === 1 && points[0].tick === songTicks ? [] : points;
  });
}

/** Returns `bars` of each lane to the control's static value, and removes a lane of which nothing is left. */
export function clearLanes(song: Song, trackIds: readonly string[], name: LaneName, bars: BarRange): Song {
  const { startTick, endTick } = getTickRange(bars, song.project.timeSignature);
  const isWholeSong = countBars(bars) >= song.project.lengthBars;
  return trackIds.reduce((editedSong, trackId) => {
    const track = getTrack(song, trackId);
    if (!getLane(track, name)) return editedSong;
    const value = track[name];
    const points = [startTick, endTick].map((tick) => ({ tick, value }));
    const lane = overwriteLane(getLane(track, name), value, points);
    const isEmpty = isWholeSong || lane.every((point) => point.value === value);
    return editLane(editedSong, { trackId, name }, () => (isEmpty ? [] : lane));
  }, song);
}

export function writeLaneShape(song: Song, trackIds: readonly string[], shape: LaneShape, bars: BarRange): Song {
  const { laneName, closedValue, isOpening } = LANE_SHAPES[shape];
  const { startTick, endTick } = getTickRange(bars, song.project.timeSignature);
  return trackIds.reduce((editedSong, trackId) => {
    const track = getTrack(song, trackId);
    const adjacentValue = isOpening
      ? getControlValue(track, laneName, endTick)
      : getControlValue(track, laneName, startTick, 'before');
    const openValue = adjacentValue === closedValue ? getRestingValue(song.project, track, laneName) : adjacentValue;
    return writeLanePoints(editedSong, { trackId, name: laneName }, [
      { tick: startTick, value: isOpening ? closedValue : openValue },
      { tick: endTick, value: isOpening ? openValue : closedValue },
    ]);
  }, song);
}

/** Gives the track the volume and its lane of `original`, scaled so that the lane's peak is nearest to `peakValue`. */
export function scaleVolumeLane(song: Song, original: Track, peakValue: number): Song {
  const lane = original.automation.volume ?? [];
  const peak = getRestingValue(song.project, original, 'volume');
  const scaledPeak = clamp(peakValue, MIN_SCALED_PEAK, 1);
  const scaleValue = (value: number) => (peak > 0 ? Math.min(1, (value / peak) * scaledPeak) : scaledPeak);
  const scaledLane = lane.map(({ tick, value }) => ({ tick, value: scaleValue(value) }));
  return editLane(
    updateTrack(song, original.id, { volume: scaleValue(original.volume) }),
    { trackId: original.id, name: 'volume' },
    () => scaledLane,
  );
}

/**
 * Lays `ranges` of every lane end to end from tick 0. A range may repeat or be empty, and the last is endless. A lane
 * that is left with only the static value of its control is removed.
 */
export function joinAutomation(track: Track, ranges: readonly TickRange[]): Automation {
  const joinedAutomation: Automation = {};
  for (const name of LANE_NAMES) {
    const lane = getLane(track, name);
    const joinedLane = lane ? joinLaneRanges(lane, ranges) : [];
    assertLaneSize(joinedLane);
    if (joinedLane.some(({ value }) => value !== track[name])) joinedAutomation[name] = joinedLane;
  }
  return joinedAutomation;
}
