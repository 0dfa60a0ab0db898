import * as z from 'zod';

import {
  MAX_DELAY_FEEDBACK,
  MAX_DELAY_TICKS,
  MAX_LANE_POINT_COUNT,
  MAX_REVERB_SECONDS,
  MIN_DELAY_TICKS,
  MIN_REVERB_SECONDS,
} from './limits';

function createRangeSchema(min: number, max: number) {
  const message = `The value must be a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const unipolarSchema = createRangeSchema(0, 1);
export const bipolarSchema = createRangeSchema(-1, 1);

/** Two points on one tick make a step. */
function createLaneSchema(valueSchema: z.ZodNumber) {
  return z
    .array(z.object({ tick: z.number().min(0, 'A point can’t lie before bar 1.'), value: valueSchema }))
    .max(MAX_LANE_POINT_COUNT, `A lane holds up to ${MAX_LANE_POINT_COUNT} points.`)
    .refine(
      (points) => points.every((point, index) => index === 0 || points[index - 1].tick <= point.tick),
      'The points of a lane must be in tick order.',
    )
    .optional();
}

export const automationSchema = z.object({
  volume: createLaneSchema(unipolarSchema),
  filter: createLaneSchema(bipolarSchema),
  reverbSend: createLaneSchema(unipolarSchema),
  delaySend: createLaneSchema(unipolarSchema),
});

export const reverbSchema = z.object({
  decaySeconds: createRangeSchema(MIN_REVERB_SECONDS, MAX_REVERB_SECONDS).default(1.8),
});

export const delaySchema = z.object({
  timeTicks: createRangeSchema(MIN_DELAY_TICKS, MAX_DELAY_TICKS).default(720),
  feedback: createRangeSchema(0, MAX_DELAY_FEEDBACK).default(0.35),
});

export type Automation = z.infer<typeof automationSchema>;
export type LaneName = keyof Automation;
export type Lane = NonNullable<Automation[LaneName]>;
export type LanePoint = Lane[number];
/** A continuous control of a track. */
export type MixerControl = LaneName | 'pan';

export const LANE_NAMES = automationSchema.keyof().options;

const UNIPOLAR_RANGE = { min: 0, max: 1 };
const BIPOLAR_RANGE = { min: -1, max: 1 };

export const CONTROL_RANGES: Record<MixerControl, { min: number; max: number }> = {
  volume: UNIPOLAR_RANGE,
  pan: BIPOLAR_RANGE,
  filter: BIPOLAR_RANGE,
  reverbSend: UNIPOLAR_RANGE,
  delaySend: UNIPOLAR_RANGE,
};
