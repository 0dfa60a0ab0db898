import { z } from 'zod';

import { MAX_LOUDNESS_LUFS, MAX_TAIL_SECONDS, MIN_LOUDNESS_LUFS } from './limits';
import { barNumberSchema, projectSchema } from './project';

export const EXPORT_SAMPLE_RATES = [44100, 48000] as const;
export const EXPORT_BIT_DEPTHS = [16, 24] as const;
export const MP3_BITRATES = [128, 160, 192, 256, 320] as const;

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
  tailSeconds: z.number().min(0).max(MAX_TAIL_SECONDS).default(2),
  stemGrouping: z.enum(['track', 'pad']).default('track'),
  includeMix: z.boolean().default(false),
  includeMidi: z.boolean().default(false),
  skipSilentStems: z.boolean().default(false),
  preventClipping: z.boolean().default(true),
  /** Integrated loudness of the mix in LUFS; null leaves its level unchanged. */
  loudnessTarget: z.number().min(MIN_LOUDNESS_LUFS).max(MAX_LOUDNESS_LUFS).nullable().default(null),
  splitBySection: z.boolean().default(false),
});

/** Options as a caller gives them. The range defaults to the whole song. */
export const exportRequestSchema = exportPreferencesSchema.extend({
  fromBar: barNumberSchema.optional(),
  toBar: barNumberSchema.optional(),
});

const exportOptionsSchema = exportRequestSchema.required({ sampleRate: true, fromBar: true, toBar: true });

const exportedFileSchema = z.object({
  fileName: z.string(),
  /** Track number or pad label of a stem; null for the mix. */
  stemLabel: z.string().nullable(),
  name: z.string(),
  /** Track or pad position, which selects the display color. */
  colorIndex: z.int(),
  byteCount: z.int(),
  /** Linear peak after `appliedGain` and before saturation; above 1 the file is clipped. */
  peak: z.number(),
  waveform: z.array(z.number()),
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
  frameCount: z.int(),
  appliedGain: z.number(),
  error: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export type ExportPreferences = z.infer<typeof exportPreferencesSchema>;
export type ExportRequest = z.input<typeof exportRequestSchema>;
export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type ExportedFile = z.infer<typeof exportedFileSchema>;
export type ExportJob = z.infer<typeof exportJobSchema>;
