import * as z from 'zod';

import { createUuid } from '@/src/utils/uuid';

import { PAD_COUNT } from './limits';
import { nameSchema } from './names';
import { createEmptyPad, getBankIndex, padSchema, type Pad } from './pad';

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

export function listUsedBanks(kit: Kit): number[] {
  return [...new Set(kit.pads.filter((pad) => pad.layers.length > 0).map((pad) => getBankIndex(pad.index)))];
}

/** Returns `padIndex` if its bank holds a sound or no bank does, and otherwise the first pad with a sound. */
export function findPadInUsedBank(kit: Kit, padIndex: number): number {
  if (listUsedBanks(kit).includes(getBankIndex(padIndex))) return padIndex;
  return kit.pads.find((pad) => pad.layers.length > 0)?.index ?? padIndex;
}

export function getSampleIds(kits: readonly Kit[]): string[] {
  return [...new Set(kits.flatMap((kit) => kit.pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleId))))];
}
