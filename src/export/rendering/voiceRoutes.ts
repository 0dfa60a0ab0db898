import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import { getMixerTailFrames, type MixerOutput } from '@/src/audio/mixer/offlineMixer';
import { CUTOFF_RAMP_SECONDS } from '@/src/audio/mixer/stripParameters';
import { getStaticVolume, getTrackStages, isEffectName, type EffectName } from '@/src/audio/mixer/trackStages';
import { LANE_NAMES } from '@/src/model/mixer';
import type { Track } from '@/src/model/project';
import { getLane, sliceLane } from '@/src/sequencing/automation';
import { clamp } from '@/src/utils/math';

import type { ExportRange } from './exportRange';

/** The mixer settings of a track, apart from its pan and static volume. Tracks with equal settings share one. */
export interface Strip {
  track: Track;
  /** The lane or value of each of `LANE_NAMES`, as JSON. */
  controlKeys: string[];
}

/** What the mixer does to one voice. */
export interface VoiceRoute {
  strip: Strip;
  /** The gain of the voice at the input of `strip`. */
  inputVolume: number;
  /** The gain of the dry sound if the strip changes nothing else about it, so that it needs no graph; otherwise null. */
  directVolume: number | null;
  /** The effects that the voice reaches. */
  effectNames: EffectName[];
  /** How long the mixer sounds after the voice. */
  tailFrames: number;
  /** How long before the start of the file audio can enter the mixer and still be heard in it. */
  preRollFrames: number;
  /** The frame from which the track's volume lane stays at 0 to the end of the file; otherwise `Infinity`. */
  silentFrame: number;
}

/** Tests whether a voice must pass through the mixer graph for a file that carries `outputs`. */
export function needsMixer({ directVolume, effectNames }: VoiceRoute, outputs: readonly MixerOutput[]): boolean {
  return outputs.some((output) => (output === 'dry' ? directVolume === null : effectNames.includes(output)));
}

/**
 * Returns, in the order of `LANE_NAMES`, the value of each control of `track` for audio that enters its strip between
 * two frames; null for one that changes.
 */
export function getConstantValues(range: ExportRange, track: Track, startFrame: number, endFrame: number) {
  const { project, timeline, ticks, originFrame } = range;
  const { sampleRate } = timeline;
  // The filter rings on after the audio, and the ramp of a step starts before the step.
  const lastFrame =
    endFrame + getMixerTailFrames(project, track, ['dry'], sampleRate) + CUTOFF_RAMP_SECONDS * sampleRate;
  const frames = [startFrame - RENDER_QUANTUM_FRAMES, lastFrame + RENDER_QUANTUM_FRAMES];
  const [startTick, endTick] =
    range.isLoop && (frames[0] < 0 || frames[1] > range.frameCount)
      ? [ticks.startTick, ticks.endTick]
      : frames.map((frame) => clamp(timeline.getTick(originFrame + frame), 0, ticks.endTick));
  return LANE_NAMES.map((laneName) => {
    const lane = getLane(track, laneName);
    if (!lane) return track[laneName];
    const [{ value }, ...points] = sliceLane(lane, Math.min(startTick, ticks.endTick - 1), endTick);
    return points.every((point) => point.value === value) ? value : null;
  });
}

/** Returns `track` with one point in each lane that has one of `constantValues`, so that unused stages are not built. */
export function flattenLanes(track: Track, constantValues: readonly (number | null)[]): Track {
  const automation = { ...track.automation };
  constantValues.forEach((value, index) => {
    if (value !== null && getLane(track, LANE_NAMES[index])) automation[LANE_NAMES[index]] = [{ tick: 0, value }];
  });
  return { ...track, automation };
}

function getSilentFrame({ timeline, ticks, originFrame, isLoop }: ExportRange, track: Track): number {
  const lane = getLane(track, 'volume');
  if (!lane || isLoop) return Infinity;
  const points = sliceLane(lane, 0, ticks.endTick);
  const silentPoint = points.at(points.findLastIndex(({ value }) => value > 0) + 1);
  return silentPoint ? timeline.getFrame(silentPoint.tick) - originFrame : Infinity;
}

/** Returns a function that routes a voice by the frames in which it sounds, so that a fade costs only its own bars. */
export function createVoiceRouter(range: ExportRange) {
  const stripsByKey = new Map<string, Strip>();
  const routersByTrack = new Map<Track, (startFrame: number, endFrame: number) => VoiceRoute>();

  function getStrip(track: Track): Strip {
    const stripTrack = { ...track, pan: 0, volume: 1 };
    const controlKeys = LANE_NAMES.map((laneName) => JSON.stringify(getLane(track, laneName) ?? stripTrack[laneName]));
    const strip = stripsByKey.get(controlKeys.join()) ?? { track: stripTrack, controlKeys };
    stripsByKey.set(controlKeys.join(), strip);
    return strip;
  }

  function createTrackRouter(track: Track) {
    const strip = getStrip(track);
    const hasLanes = LANE_NAMES.some((laneName) => getLane(track, laneName));
    const silentFrame = getSilentFrame(range, track);
    const routes = new Map<string, VoiceRoute>();

    function createRoute(constantValues: (number | null)[]): VoiceRoute {
      const flatTrack = flattenLanes(strip.track, constantValues);
      const stages = getTrackStages(flatTrack);
      const effectNames = stages.filter(isEffectName);
      const isFiltered = stages.includes('lowpass') || stages.includes('highpass');
      const tailFrames = getMixerTailFrames(range.project, flatTrack, effectNames, range.timeline.sampleRate);
      return {
        strip,
        inputVolume: getStaticVolume(track),
        directVolume: isFiltered ? null : constantValues[LANE_NAMES.indexOf('volume')],
        effectNames,
        tailFrames,
        preRollFrames: range.isLoop ? 0 : Math.min(tailFrames, range.originFrame),
        silentFrame,
      };
    }

    function getRoute(startFrame: number, endFrame: number): VoiceRoute {
      const constantValues = getConstantValues(range, track, startFrame, endFrame);
      const route = routes.get(constantValues.join()) ?? createRoute(constantValues);
      routes.set(constantValues.join(), route);
      return route;
    }

    const staticRoute = hasLanes ? null : getRoute(0, 0);
    return (startFrame: number, endFrame: number) => staticRoute ?? getRoute(startFrame, endFrame);
  }

  return function routeVoice(track: Track, startFrame: number, endFrame: number): VoiceRoute {
    const getRoute = routersByTrack.get(track) ?? createTrackRouter(track);
    routersByTrack.set(track, getRoute);
    return getRoute(startFrame, endFrame);
  };
}
