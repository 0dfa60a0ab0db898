import { z } from 'zod';

import { createUuid } from '@/src/utils/uuid';

import { PAD_COUNT } from './limits';
import { nameSchema } from './names';
import { createEmptyPad, padSchema, type Pad } from './pad';

export const kitSchema = z.object({
  id: z.guid(),
  name: nameSchema,
  source: z.enum(['user', 'imported', 'purchased', 'legacy', 'factory']),
  packId: z.string().nullish(),
  pads: z
    .array(padSchema)
    .length(PAD_COUNT)
    .refine((pads) => pads.every((pad, index) => pad.index === index), 'pads must be ordered by index'),
});

export type Kit = z.infer<typeof kitSchema>;

/** Creates a kit with each of `pads` at its own index and empty pads elsewhere. */
export function createKit(name: string, source: Kit['source'] = 'user', pads: readonly Pad[] = []): Kit {
  const allPads = Array.from({ length: PAD_COUNT }, (_, index) => createEmptyPad(index));
  for (const pad of pads) allPads[pad.index] = pad;
  return { id: createUuid(), name, source, pads: allPads };
}

export function getSampleIds(kits: readonly Kit[]): string[] {
  return [...new Set(kits.flatMap((kit) => kit.pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleId))))];
}
