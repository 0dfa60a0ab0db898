import type { SampleFields, SampleRepository } from '@/src/storage/sampleRepository';

/** Stores `changes` to the description of a loaded sample. Its audio is not touched. */
export function updateSample(samples: SampleRepository, id: string, changes: Partial<SampleFields>): Promise<void> {
  return samples.saveItem(id, { ...samples.getState().items.get(id)!, ...changes });
}
