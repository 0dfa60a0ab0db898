import { z } from 'zod';

import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from './limits';
import { nameSchema } from './names';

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
  createdAt: z.iso.datetime({ offset: true }),
});

export type Sample = z.infer<typeof sampleSchema>;
export type SampleMap = ReadonlyMap<string, Sample>;

export function getSampleSeconds(sample: Sample): number {
  return sample.frames / sample.sampleRate;
}
