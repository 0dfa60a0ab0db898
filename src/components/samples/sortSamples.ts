import type { Sample } from '@/src/model/sample';

export function sortNewestFirst<Item extends Sample>(samples: Iterable<Item>): Item[] {
  return Array.from(samples, (sample) => ({ sample, timeMs: Date.parse(sample.createdAt) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ sample }) => sample);
}
