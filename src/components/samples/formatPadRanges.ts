import { PAD_COUNT } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';

/** Lists `padLabels` in pad order, with three or more consecutive pads as a range: `A01, A15–B04`. */
export function formatPadRanges(padLabels: readonly string[]): string {
  const runs: string[][] = [[]];
  for (let padIndex = 0; padIndex < PAD_COUNT; padIndex++) {
    const label = getPadLabel(padIndex);
    if (padLabels.includes(label)) runs[runs.length - 1].push(label);
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run[run.length - 1]}` : run)).join(', ');
}
