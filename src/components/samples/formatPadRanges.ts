import { PAD_COUNT } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';

/** Lists `padLabels` in pad order, with three or more consecutive pads as a range: `A01, A15–B04`. */
export function formatPadRanges(padLabels: readonly string[]): string {
  const ranges: string[][] = [[]];
  for (let padIndex = 0; padIndex < PAD_COUNT; padIndex++) {
    const label = getPadLabel(padIndex);
    if (padLabels.includes(label)) ranges[ranges.length - 1].push(label);
    else ranges.push([]);
  }
  return ranges.flatMap((range) => (range.length > 2 ? `${range[0]}–${range[range.length - 1]}` : range)).join(', ');
}
