import type { Project, Track } from '@/src/model/project';
import type { AudioBackend, EngineContext, EngineNode, EngineParam } from '@/src/platform/audioBackend';
import { getLane, type TimelineSpan, type ValueBreakpoint } from '@/src/sequencing/automation';
import type { TickRange } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';

import { RENDER_QUANTUM_FRAMES } from '../contextTime';
import { DELAY_TAP_COUNT, EFFECTS } from './effects';
import { createMixerGraph, type EffectUnit } from './mixerGraph';
import { getParameterBreakpoints, scheduleRamps, type StripParameter } from './stripParameters';
import { getTrackStages, isEffectName, type EffectName, type StripStage } from './trackStages';

export type MixerOutput = 'dry' | EffectName;

export interface OfflineMixerOptions {
  project: Project;
  /** What `output` carries: all three for a mix, one for a stem. */
  outputs: readonly MixerOutput[];
  /** Lanes hold their last value after this range. */
  range: TickRange;
  /** Repeats the lanes of `range`, before and after it. */
  isLoop: boolean;
  /** The frame, counted from bar 1, that plays at frame 0 of the context. */
  startFrame: number;
  /** The length of the context. */
  frameCount: number;
}

/** Keep a reference to it until its context has rendered. */
export interface OfflineMixer {
  output: EngineNode;
  /** `source` carries voices of `track` at `getStaticVolume(track)`, plays on through the dry tail, and has no other output. */
  connectTrack(track: Track, source: EngineNode): void;
  /** Call after the last `connectTrack`, if every track is silent from `frame` on. The effects then stop after their tails. */
  endInput(frame: number): void;
  /** Returns the create, connect and disconnect calls so far. The phone's engine blocks at 1,024 before rendering. */
  getOperationCount(): number;
}

/** The high-pass at its lowest cutoff decays by 150 dB in this time. */
export const FILTER_TAIL_SECONDS = 0.2;
/** A param of the phone's engine queues 64 events, two of which set its first value. */
export const MAX_PARAM_EVENT_COUNT = 60;
const CURVE_STEP_FRAMES = 16;
/** On the phone's engine, each stage of the delay can stop up to two quanta early. */
const EFFECT_STOP_MARGIN_FRAMES = 2 * (DELAY_TAP_COUNT + 1) * RENDER_QUANTUM_FRAMES;

function getAudibleStages(track: Track, outputs: readonly MixerOutput[]): StripStage[] {
  return getTrackStages(track).filter((stage) => !isEffectName(stage) || outputs.includes(stage));
}

/** Returns how long `outputs` sound after the last voice of `track`. */
export function getMixerTailFrames(
  project: Project,
  track: Track,
  outputs: readonly MixerOutput[],
  sampleRate: number,
): number {
  const stages = getAudibleStages(track, outputs);
  const hasFilter = stages.includes('lowpass') || stages.includes('highpass');
  const effectTails = stages.filter(isEffectName).map((name) => EFFECTS[name].getTailFrames(project, sampleRate));
  return (hasFilter ? Math.round(FILTER_TAIL_SECONDS * sampleRate) : 0) + Math.max(0, ...effectTails);
}

function createSpans(options: OfflineMixerOptions, sampleRate: number): TimelineSpan[] {
  const timeline = createTimeline(options.project, sampleRate);
  const originFrame = -options.startFrame;
  const endFrame = originFrame + timeline.getFrame(options.range.endTick, true);
  if (!options.isLoop) return [{ startFrame: originFrame, endFrame, originFrame, timeline }];
  const startFrame = originFrame + timeline.getFrame(options.range.startTick, true);
  const loopFrames = endFrame - startFrame;
  const firstPass = Math.floor(-startFrame / loopFrames);
  return Array.from({ length: Math.ceil(options.frameCount / loopFrames) + 2 }, (_, index) => {
    const offset = (firstPass + index) * loopFrames;
    return {
      startFrame: startFrame + offset,
      endFrame: endFrame + offset,
      originFrame: originFrame + offset,
      timeline,
    };
  });
}

/** Sends `breakpoints`, which start at frame 0, as one event. */
function scheduleCurve(param: EngineParam, breakpoints: readonly ValueBreakpoint[], sampleRate: number): void {
  const last = breakpoints[breakpoints.length - 1];
  const stepCount = Math.ceil(last.frame / CURVE_STEP_FRAMES);
  const curve = new Float32Array(stepCount + 1).fill(last.value);
  for (let index = 1, step = 0; index < breakpoints.length; index++) {
    const { frame, value } = breakpoints[index - 1];
    const next = breakpoints[index];
    const slope = (next.value - value) / (next.frame - frame);
    for (; step * CURVE_STEP_FRAMES < next.frame; step++)
      curve[step] = value + slope * (step * CURVE_STEP_FRAMES - frame);
  }
  param.setValueCurveAtTime(curve, 0, (stepCount * CURVE_STEP_FRAMES) / sampleRate);
}

/** Builds the mixer for one chunk of an export. The mixer is linear, so overlapping chunks add up to the whole. */
export function createOfflineMixer(
  backend: AudioBackend,
  context: EngineContext,
  options: OfflineMixerOptions,
): OfflineMixer {
  const { project, outputs, frameCount } = options;
  const graph = createMixerGraph(backend, context, outputs.includes('dry'));
  const spans = createSpans(options, context.sampleRate);
  const effects: Partial<Record<EffectName, EffectUnit>> = {};

  function scheduleParameter(track: Track, parameter: StripParameter): void {
    const { param, control, mapValue } = parameter;
    const lane = getLane(track, control);
    const breakpoints = lane
      ? getParameterBreakpoints(parameter, lane, spans, [0, frameCount])
      : [{ frame: 0, value: mapValue(track[control]) }];
    param.value = breakpoints[0].value;
    if (breakpoints.length > MAX_PARAM_EVENT_COUNT) scheduleCurve(param, breakpoints, context.sampleRate);
    else scheduleRamps(param, breakpoints, context.sampleRate);
  }

  return {
    output: graph.output,
    getOperationCount: graph.getOperationCount,
    endInput: (frame) => graph.stopBuses((frame + EFFECT_STOP_MARGIN_FRAMES) / context.sampleRate),
    connectTrack(track, source) {
      const stages = getAudibleStages(track, outputs);
      graph.createStrip(source, (parameter) => scheduleParameter(track, parameter)).addStages(stages);
      for (const effectName of stages.filter(isEffectName))
        effects[effectName] ??= graph.createEffect(effectName, project);
    },
  };
}
