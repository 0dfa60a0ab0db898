import * as z from 'zod';

import { MAX_SAMPLE_RATE, MAX_SOURCE_BPM, MIN_SAMPLE_RATE, MIN_SOURCE_BPM, PAD_COUNT } from './limits';
import { nameSchema } from './names';

export const sourceBpmSchema = z.number().min(MIN_SOURCE_BPM).max(MAX_SOURCE_BPM);

const cutFramesSchema = z.array(z.int().positive()).max(PAD_COUNT - 1);

export const sampleSchema = z.object({
  id: z.guid(),
  name: nameSchema,
  /** Relative to the storage root, or to the archive root in an archive. */
  filePath: z.string().min(1),
  sampleRate: z.int().min(MIN_SAMPLE_RATE).max(MAX_SAMPLE_RATE),
  channels: z.literal([1, 2]),
  frames: z.int().positive(),
  source: z.enum(['recorded', 'imported', 'purchased', 'sliced', 'factory', 'bounced']),
  parentId: z.guid().nullish(),
  /** The tempo that the file, its name or the user states. An estimate is not stored. */
  bpm: sourceBpmSchema.optional(),
  /** True if the file or the user states that the sample has no tempo. */
  isOneShot: z.boolean().optional(),
  /** The loop points that a pad starts with; `endFrame` is exclusive. */
  loop: z
    .object({ startFrame: z.int().min(0), endFrame: z.int() })
    .refine((loop) => loop.startFrame < loop.endFrame, 'endFrame must be greater than startFrame')
    .optional(),
  /** The frames at which the Slicer cuts, ascending. */
  cutFrames: cutFramesSchema.optional(),
  /** Marks slice `index` of the sample `sourceId`, cut at `cutFrames`, and every edit of that slice. */
  chop: z.object({ sourceId: z.guid(), index: z.int().min(0), cutFrames: cutFramesSchema }).optional(),
  createdAt: z.iso.datetime({ offset: true }),
});

export type Sample = z.infer<typeof sampleSchema>;
export type SampleMap = ReadonlyMap<string, Sample>;

export function getSampleSeconds(sample: Sample): number {
  return sample.frames / sample.sampleRate;
}
