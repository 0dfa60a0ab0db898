import type { UnusedSample } from '@/src/library/storage/freeStorage';
import { sumBy } from '@/src/utils/math';
import { formatByteCount, formatCount } from '@/src/utils/text';

/** Formats the count and total size of `samples`. */
export function describeSamples(samples: readonly UnusedSample[]): string {
  return `${formatCount(samples.length, 'sound')} · ${formatByteCount(sumBy(samples, (sample) => sample.byteCount))}`;
}
