import * as z from 'zod';

import { MAX_LOUDNESS_LUFS, MAX_TAIL_SECONDS, MIN_LOUDNESS_LUFS } from './limits';
import { barNumberSchema, projectSchema } from './project';

export const EXPORT_SAMPLE_RATES = [44100, 48000] as const;
/** 32 is floating point. */
export const EXPORT_BIT_DEPTHS = [16, 24, 32] as const;
export const MP3_BITRATES = [128, 160, 192, 256, 320] as const;
export const DEFAULT_TAIL_SECONDS = 2;
export const LOUDNESS_TARGETS = { streaming: -14, loud: -9 } as const;

/** The options that carry over from one export to the next. */
export const exportPreferencesSchema = z.object({
  mode: z.enum(['mix', 'stems']).default('mix'),
  format: z.enum(['wav', 'mp3']).default('wav'),
  bitDepth: z.literal(EXPORT_BIT_DEPTHS).default(24),
  /** Kilobits per second. */
  bitrate: z.literal(MP3_BITRATES).default(320),
  /** Defaults to the project's sample rate. */
  sampleRate: z.literal(EXPORT_SAMPLE_RATES).optional(),
  tailMode: z.enum(['auto', 'fixed', 'wrap']).default('auto'),
  tailSeconds: z.number().min(0).max(MAX_TAIL_SECONDS).default(DEFAULT_TAIL_SECONDS),
  stemGrouping: z.enum(['track', 'pad']).default('track'),
  includeMix: z.boolean().default(false),
  includeMidi: z.boolean().default(false),
  skipSilentStems: z.boolean().default(false),
  preventClipping: z.boolean().default(true),
  /** Integrated loudness of the mix in LUFS; null leaves its level unchanged. */
  loudnessTarget: z.number().min(MIN_LOUDNESS_LUFS).max(MAX_LOUDNESS_LUFS).nullable().default(null),
});

/** With no field, it is the whole song at any length. */
const exportRangeSchema = z.object({
  fromBar: barNumberSchema.optional(),
  toBar: barNumberSchema.optional(),
  /** Selects the current bars of this section in place of `fromBar` and `toBar`. */
  sectionId: z.string().optional(),
  splitBySection: z.boolean().optional(),
});

export const projectExportRangeSchema = exportRangeSchema.extend({ projectId: z.guid() });

/** Options as a caller gives them. */
export const exportRequestSchema = exportPreferencesSchema.extend({
  ...exportRangeSchema.shape,
  splitBySection: z.boolean().default(false),
});

const exportOptionsSchema = exportRequestSchema.required({ sampleRate: true, fromBar: true, toBar: true });

/** Measured on the decoded file. */
const fileLevelsSchema = z.object({
  /** Integrated loudness in LUFS; null for silence. */
  loudness: z.number().nullable(),
  /** Linear. */
  truePeak: z.number(),
});

const exportedFileSchema = z.object({
  fileName: z.string(),
  /** Track number, pad label or `RETURN_STEM_LABEL` of a stem; null for the mix. */
  stemLabel: z.string().nullable(),
  name: z.string(),
  /** Track or pad position, which selects the display color. */
  colorIndex: z.int(),
  /** Set with `splitBySection`. */
  section: z.object({ id: z.string(), name: z.string(), directoryName: z.string() }).optional(),
  frameCount: z.int(),
  byteCount: z.int(),
  /** Linear peak after `appliedGain` and before saturation; above 1 an integer or MP3 file is clipped. */
  peak: z.number(),
  waveform: z.array(z.number()),
  /** Absent until it has been measured. */
  levels: fileLevelsSchema.optional(),
  /** `stemKey` identifies the stem and `fingerprint` its audio across jobs. Format version 1 has neither. */
  stemKey: z.string().nullish(),
  fingerprint: z.string().optional(),
  /** Against the file of `previous`. An `equivalent` file sounds the same and differs in its name or final silence. */
  comparison: z.enum(['identical', 'equivalent', 'changed']).optional(),
});

export const exportJobSchema = exportOptionsSchema.extend({
  id: z.guid(),
  projectId: z.guid(),
  /** The project's settings when the job started. */
  project: projectSchema,
  state: z.enum(['queued', 'rendering', 'done', 'failed', 'cancelled']),
  /** Storage-relative path of each entry of `files`. */
  outputPaths: z.array(z.string()),
  files: z.array(exportedFileSchema),
  /** With `splitBySection`, the sum over the sections. */
  frameCount: z.int(),
  appliedGain: z.number(),
  /** What `loudnessTarget` led to: the loudness reached, in LUFS, and the limiter's lowest gain. */
  master: z.object({ loudness: z.number(), minLimiterGain: z.number() }).optional(),
  /** Counts the jobs that repeat one first job, which is version 1. */
  version: z.int().min(1).default(1),
  /** The job that this one repeats. It may have been deleted since. */
  previous: z.object({ id: z.guid(), firstJobId: z.guid(), version: z.int(), appliedGain: z.number() }).optional(),
  /** The stems and sections of `previous` that this job lacks. */
  removedNames: z.array(z.string()).default([]),
  error: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export type ExportPreferences = z.infer<typeof exportPreferencesSchema>;
export type ExportRange = z.infer<typeof exportRangeSchema>;
export type ProjectExportRange = z.infer<typeof projectExportRangeSchema>;
export type ExportRequest = z.input<typeof exportRequestSchema>;
export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type FileLevels = z.infer<typeof fileLevelsSchema>;
export type ExportedFile = z.infer<typeof exportedFileSchema>;
export type ExportJob = z.infer<typeof exportJobSchema>;

export const RETURN_STEM_LABEL = 'FX';

export const EXPORT_PRESETS = {
  song: { mode: 'mix', format: 'mp3', tailMode: 'auto', bitrate: 320, loudnessTarget: LOUDNESS_TARGETS.streaming },
  stems: { mode: 'stems', format: 'wav', tailMode: 'auto', bitDepth: 24, loudnessTarget: null, includeMix: true },
  loop: { mode: 'mix', format: 'wav', tailMode: 'wrap', bitDepth: 24, loudnessTarget: null },
} satisfies Record<string, Partial<ExportPreferences>>;

export type ExportPresetName = keyof typeof EXPORT_PRESETS;

/** A preset stays selected when only its quality or level is changed. */
export function matchesPreset(preferences: ExportPreferences, presetName: ExportPresetName): boolean {
  const preset = EXPORT_PRESETS[presetName];
  return (['mode', 'format', 'tailMode'] as const).every((field) => preferences[field] === preset[field]);
}

export function isZipped({ mode, splitBySection }: ExportOptions): boolean {
  return mode === 'stems' || splitBySection;
}

export function hasMidi({ mode, includeMidi }: ExportOptions): boolean {
  return mode === 'stems' && includeMidi;
}

export function isFloatFormat({ format, bitDepth }: ExportPreferences): boolean {
  return format === 'wav' && bitDepth === 32;
}

/** Returns the path of a file within the directory of its job. */
export function getRelativePath({ section, fileName }: Pick<ExportedFile, 'section' | 'fileName'>): string {
  return section ? `${section.directoryName}/${fileName}` : fileName;
}
