import type { Lane, MixerControl } from '@/src/model/mixer';
import type { EngineParam } from '@/src/platform/audioBackend';
import {
  getLaneBreakpoints,
  limitSlope,
  sliceBreakpoints,
  splitAtValues,
  type TimelineSpan,
  type ValueBreakpoint,
} from '@/src/sequencing/automation';
import { clamp } from '@/src/utils/math';

import { convertFrameToTime } from '../contextTime';

/** How one `AudioParam` of a strip follows a control. */
export interface ParameterMapping {
  control: MixerControl;
  /** For a control that has a lane, it is linear between the values of `CORNER_VALUES`. */
  mapValue(controlValue: number): number;
  /** The fastest change that makes no click. */
  maxChangePerSecond: number;
}

export interface StripParameter extends ParameterMapping {
  param: EngineParam;
}

export type FilterType = keyof typeof FILTER_RANGES;

/** `sign` is the side of the filter control on which the filter works. */
export const FILTER_RANGES = {
  lowpass: { sign: -1, openHz: 20000, closedHz: 100 },
  highpass: { sign: 1, openHz: 20, closedHz: 8000 },
};

const GAIN_RAMP_SECONDS = 0.008;
/** A biquad whose cutoff drops faster overshoots. */
export const CUTOFF_RAMP_SECONDS = 0.032;
/** Within this distance of 0, the filter control crossfades between the open and the filtered sound. */
const FILTER_BLEND_WIDTH = 0.01;
const CORNER_VALUES = [-FILTER_BLEND_WIDTH, 0, FILTER_BLEND_WIDTH];

/** Returns the cutoff at a filter control `value` other than 0. */
export function getCutoffHz(value: number): number {
  const { openHz, closedHz } = FILTER_RANGES[value < 0 ? 'lowpass' : 'highpass'];
  return openHz * (closedHz / openHz) ** Math.abs(value);
}

/** The inverse of `getCutoffHz`. */
export function getFilterValue(type: FilterType, cutoffHz: number): number {
  const { sign, openHz, closedHz } = FILTER_RANGES[type];
  return (sign * Math.log(cutoffHz / openHz)) / Math.log(closedHz / openHz);
}

export function createGainMapping(control: MixerControl, mapValue = (value: number) => value): ParameterMapping {
  return { control, mapValue, maxChangePerSecond: 1 / GAIN_RAMP_SECONDS };
}

const getFilterBlend = (value: number) => clamp(value / FILTER_BLEND_WIDTH, 0, 1);

export const OPEN_GAIN_MAPPING = createGainMapping('filter', (value) => 1 - getFilterBlend(Math.abs(value)));
/** Makes StereoPannerNode equal-power for a centered stereo input. */
export const PAN_GAIN_MAPPING = createGainMapping(
  'pan',
  (pan) => 1 / Math.sqrt(1 + Math.sin((Math.abs(pan) * Math.PI) / 2)),
);

export function createFilterMappings(type: FilterType): Record<'gain' | 'detune', ParameterMapping> {
  const { sign, openHz, closedHz } = FILTER_RANGES[type];
  const rangeCents = 1200 * Math.log2(closedHz / openHz);
  return {
    gain: createGainMapping('filter', (value) => getFilterBlend(sign * value)),
    detune: {
      control: 'filter',
      mapValue: (value) => Math.max(sign * value, 0) * rangeCents,
      maxChangePerSecond: Math.abs(rangeCents) / CUTOFF_RAMP_SECONDS,
    },
  };
}

/** Returns the click-free values of a param that follows `lane`, with a breakpoint at `startFrame` and at `endFrame`. */
export function getParameterBreakpoints(
  { control, mapValue, maxChangePerSecond }: ParameterMapping,
  lane: Lane,
  spans: readonly TimelineSpan[],
  [startFrame, endFrame]: [number, number],
): ValueBreakpoint[] {
  const { sampleRate } = spans[0].timeline;
  const laneBreakpoints = getLaneBreakpoints(lane, spans, startFrame, endFrame + CUTOFF_RAMP_SECONDS * sampleRate);
  const mapped = splitAtValues(laneBreakpoints, control === 'filter' ? CORNER_VALUES : []).map(({ frame, value }) => ({
    frame,
    value: mapValue(value),
  }));
  return sliceBreakpoints(limitSlope(mapped, maxChangePerSecond / sampleRate), startFrame, endFrame);
}

/** Sends the ramps between `breakpoints` to a param that has the first value. Returns the number of events. */
export function scheduleRamps(param: EngineParam, breakpoints: readonly ValueBreakpoint[], sampleRate: number): number {
  let eventCount = 0;
  let isRamping = false;
  for (let index = 1; index < breakpoints.length; index++) {
    const previous = breakpoints[index - 1];
    const next = breakpoints[index];
    const needsAnchor = !isRamping;
    isRamping = next.value !== previous.value;
    if (!isRamping) continue;
    if (needsAnchor) param.setValueAtTime(previous.value, convertFrameToTime(previous.frame, sampleRate));
    param.linearRampToValueAtTime(next.value, convertFrameToTime(next.frame, sampleRate));
    eventCount += needsAnchor ? 2 : 1;
  }
  return eventCount;
}
