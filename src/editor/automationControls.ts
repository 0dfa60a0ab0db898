import type { LiveEngine } from '@/src/audio/liveEngine';
import type { Transport } from '@/src/audio/transport';
import { scaleVolumeLane, writeLanePoints } from '@/src/edits/automationEdits';
import { thinLane } from '@/src/edits/automationLanes';
import { updateTrack } from '@/src/edits/songEdits';
import { TICKS_PER_QUARTER } from '@/src/model/limits';
import { CONTROL_RANGES, type Lane, type MixerControl } from '@/src/model/mixer';
import type { Track } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { getControlValue, getLane, getRestingValue } from '@/src/sequencing/automation';
import type { TickRange } from '@/src/sequencing/ticks';
import { createEmitter, type Emitter } from '@/src/utils/store';

import type { EditHistory } from './editHistory';

export interface ControlTarget {
  scope: 'track';
  trackId: string;
  name: MixerControl;
}

/** Decides what moving a control of a track does: set it, scale or override its lane, or record the move. */
export interface AutomationControls {
  /** Holds a control at its current value until `releaseControl`. During a take, that overwrites its lane. */
  holdControl(target: ControlTarget): void;
  /** Holds a control at `value`. */
  moveControl(target: ControlTarget, value: number): void;
  /** Tests whether a held control was moved against its lane outside a take, so that releasing it discards the move. */
  isMoveTemporary(target: ControlTarget): boolean;
  /** Releases every control if `target` is omitted. The undo step lasts while any control is held. */
  releaseControl(target?: ControlTarget): void;
  /** Returns the value that is heard now: the held value, the lane's in playback, or else the resting value. */
  getCurrentValue(track: Track, name: MixerControl): number;
  /** Emits when a control is moved or released. */
  holdChanges: Emitter<void>;
  /** Emits the reason for which a move could not be written, which also ends the take. */
  recordingErrors: Emitter<unknown>;
}

interface Hold extends ControlTarget {
  value: number;
  /** The track and the control's value when the hold began. */
  initialTrack: Track;
  initialValue: number;
  /** The recorded points that thinning can still drop, after the last one that it cannot. */
  points: Lane;
  isTemporary?: boolean;
}

/** As a part of the control's range. */
const THINNING_TOLERANCE = 0.004;
/** Touch events of a steady drag arrive at least this often. A longer pause is a held value, not a slow ramp. */
const MAX_RAMP_SECONDS = 0.05;

export function createAutomationControls(
  history: EditHistory<Song>,
  engine: LiveEngine,
  transport: Transport,
): AutomationControls {
  const holdChanges = createEmitter<void>();
  const recordingErrors = createEmitter<unknown>();
  let holds: Hold[] = [];
  const getProject = () => history.getState().project;
  const findTrack = (trackId: string) => history.getState().tracks.find(({ id }) => id === trackId);
  const findHold = (trackId: string, name: MixerControl) =>
    holds.find((hold) => hold.trackId === trackId && hold.name === name);

  function getCurrentValue(track: Track, name: MixerControl): number {
    const heldValue = findHold(track.id, name)?.value;
    const isFollowing = transport.getState().isPlaying && getLane(track, name);
    return (
      heldValue ??
      (isFollowing
        ? getControlValue(track, name, transport.getDisplayedTick())
        : getRestingValue(getProject(), track, name))
    );
  }

  function recordPassedTicks(hold: Hold, { startTick, endTick }: TickRange): void {
    const { trackId, name, value } = hold;
    const track = findTrack(trackId);
    if (!track || name === 'pan') return;
    const isContinued = Math.abs(startTick - (hold.points.at(-1)?.tick ?? Infinity)) < 1;
    if (!isContinued) hold.points = [{ tick: startTick, value }];
    const lastPoint = hold.points[hold.points.length - 1];
    if (lastPoint.value === hold.points.at(-2)?.value) hold.points.pop();
    hold.points.push({ tick: Math.max(endTick, lastPoint.tick), value });
    const points = thinLane(hold.points, THINNING_TOLERANCE * (CONTROL_RANGES[name].max - CONTROL_RANGES[name].min));
    // The next move replaces the last point, which can make the one before it redundant.
    hold.points = hold.points.slice(hold.points.indexOf(points.at(-3) ?? points[0]));
    // Touching a control without moving it, as a scroll may, creates no lane.
    if (!getLane(track, name) && value === track[name]) return;
    engine.getMixer().overrideControl(trackId, name, value);
    history.applyEdit((song) => writeLanePoints(song, { trackId, name }, points));
  }

  /** Makes the points of `hold`, which end at the playhead, ramp to `value` there. */
  function rampRecordedPoints({ points }: Hold, value: number): void {
    const lastPoint = points.pop();
    if (!lastPoint) return;
    const rampTick = lastPoint.tick - (MAX_RAMP_SECONDS * getProject().bpm * TICKS_PER_QUARTER) / 60;
    if (rampTick > (points.at(-1)?.tick ?? Infinity)) points.push({ tick: rampTick, value: lastPoint.value });
    points.push({ tick: lastPoint.tick, value });
  }

  function applyMove(hold: Hold, track: Track): void {
    const { trackId, name, value, initialTrack, initialValue } = hold;
    const isRecorded = name !== 'pan' && (transport.getState().recordMode !== 'off' || hold.points.length > 0);
    const hasLane = getLane(track, name) !== null;
    hold.isTemporary = !isRecorded && hasLane && name !== 'volume';
    const isOverride = isRecorded || hold.isTemporary;
    engine.getMixer().overrideControl(trackId, name, isOverride ? value : undefined);
    if (isOverride) return;
    if (!hasLane) {
      history.applyGestureEdit((song) => updateTrack(song, trackId, { [name]: value }));
    } else {
      const peak = getRestingValue(getProject(), initialTrack, name);
      const scaledPeak = initialValue > 0 ? (peak * value) / initialValue : Math.max(peak, value);
      history.applyGestureEdit((song) => scaleVolumeLane(song, initialTrack, scaledPeak));
    }
  }

  function holdControl(target: ControlTarget): void {
    transport.flushPassedTicks();
    const track = findTrack(target.trackId);
    if (!track || findHold(target.trackId, target.name)) return;
    const value = getCurrentValue(track, target.name);
    holds.push({ ...target, value, initialTrack: track, initialValue: value, points: [] });
  }

  transport.scheduledSpans.addListener((span) => engine.getMixer().addSpan(span));
  transport.scheduleResets.addListener(() => engine.getMixer().clearSpans());
  // The next write of a hold would restore its undone points.
  history.availability.subscribe(() => {
    if (history.availability.getState().canRedo) for (const hold of holds) hold.points = hold.points.slice(-1);
  });
  transport.passedTicks.addListener((passedTicks) => {
    try {
      for (const hold of holds) recordPassedTicks(hold, passedTicks);
    } catch (error) {
      transport.stopRecording();
      recordingErrors.emit(error);
    }
  });

  return {
    getCurrentValue,
    holdChanges,
    recordingErrors,

    holdControl,
    isMoveTemporary({ trackId, name }) {
      const hold = findHold(trackId, name);
      return hold?.isTemporary === true && hold.points.length === 0;
    },

    moveControl(target, value) {
      holdControl(target);
      const hold = findHold(target.trackId, target.name);
      const track = findTrack(target.trackId);
      if (!hold || !track || value === hold.value) return;
      rampRecordedPoints(hold, value);
      hold.value = value;
      applyMove(hold, track);
      holdChanges.emit();
    },

    releaseControl(target) {
      transport.flushPassedTicks();
      const releasedHolds = holds.filter((hold) => !target || hold === findHold(target.trackId, target.name));
      holds = holds.filter((hold) => !releasedHolds.includes(hold));
      for (const { trackId, name } of releasedHolds) engine.getMixer().overrideControl(trackId, name, undefined);
      if (holds.length === 0) history.endGesture();
      holdChanges.emit();
    },
  };
}
