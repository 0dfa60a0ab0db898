import * as z from 'zod';

import {
  BEAT_UNITS,
  MAX_BAR_COUNT,
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MAX_PITCH_SEMITONES,
  MAX_SWING,
  MAX_TRACK_COUNT,
  MAX_VELOCITY,
  MIN_BPM,
  MIN_SWING,
} from './limits';
import { automationSchema, bipolarSchema, delaySchema, reverbSchema, unipolarSchema } from './mixer';
import { nameSchema } from './names';
import { padIndexSchema } from './pad';

export const STRAIGHT_GRIDS = ['1/4', '1/8', '1/16', '1/32'] as const;
export const QUANTIZE_GRIDS = ['1/4', '1/4T', '1/8', '1/8T', '1/16', '1/16T', '1/32', '1/32T', 'off'] as const;

export type StraightGrid = (typeof STRAIGHT_GRIDS)[number];
export type QuantizeGrid = (typeof QUANTIZE_GRIDS)[number];

export function isStraightGrid(grid: QuantizeGrid): grid is StraightGrid {
  return STRAIGHT_GRIDS.some((straightGrid) => straightGrid === grid);
}

export const barNumberSchema = z.int().min(1).max(MAX_BAR_COUNT);

/** Bars count from 1 and both ends are inclusive. */
export interface BarRange {
  fromBar: number;
  toBar: number;
}

const sectionSchema = z
  .object({ id: z.string().min(1), name: nameSchema, fromBar: barNumberSchema, toBar: barNumberSchema })
  .refine((section) => section.fromBar <= section.toBar, 'A section can’t end before it starts.');

export const timeSignatureSchema = z.object({ num: z.int().min(1).max(MAX_BEATS_PER_BAR), den: z.literal(BEAT_UNITS) });

export const projectSchema = z
  .object({
    id: z.guid(),
    name: nameSchema,
    bpm: z.number().min(MIN_BPM).max(MAX_BPM),
    timeSignature: timeSignatureSchema,
    swing: z.number().min(MIN_SWING).max(MAX_SWING),
    quantize: z.enum(QUANTIZE_GRIDS),
    /** Swing applies to pairs of these steps. */
    swingGrid: z.enum(STRAIGHT_GRIDS).optional(),
    lengthBars: barNumberSchema,
    sections: z.array(sectionSchema).default([]),
    reverb: reverbSchema.prefault({}),
    delay: delaySchema.prefault({}),
    kitId: z.guid(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
  })
  .transform((project) => ({
    ...project,
    swingGrid: project.swingGrid ?? (isStraightGrid(project.quantize) ? project.quantize : '1/16'),
  }));

export const trackSchema = z.object({
  id: z.guid(),
  projectId: z.guid(),
  number: z.int().min(1).max(MAX_TRACK_COUNT),
  name: nameSchema,
  kitId: z.guid(),
  muted: z.boolean(),
  solo: z.boolean(),
  volume: unipolarSchema,
  pan: bipolarSchema.default(0),
  /** Below 0 a low-pass, above 0 a high-pass. */
  filter: bipolarSchema.default(0),
  reverbSend: unipolarSchema.default(0),
  delaySend: unipolarSchema.default(0),
  /** A lane with points replaces the value of its control. */
  automation: automationSchema.default({}),
});

export const noteEventSchema = z.object({
  id: z.guid(),
  trackId: z.guid(),
  /** May be fractional after iterative quantize. */
  tick: z.number().min(0),
  padIndex: padIndexSchema,
  velocity: z.int().min(1).max(MAX_VELOCITY),
  durationTicks: z.int().min(0),
  origTick: z.number().min(0),
  /** Set for notes whose tick is where they sound, such as triplets and rolls. */
  bypassSwing: z.boolean().default(false),
  /** Semitones, added to the tune of the pad. */
  pitch: z.int().min(-MAX_PITCH_SEMITONES).max(MAX_PITCH_SEMITONES).default(0),
});

export type Project = z.infer<typeof projectSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type TimeSignature = Project['timeSignature'];
export type Track = z.infer<typeof trackSchema>;
export type NoteEvent = z.infer<typeof noteEventSchema>;
