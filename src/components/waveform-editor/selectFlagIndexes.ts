export const FLAG_WIDTH = 22;
/** Among markers that are too close for a flag each, every fourth gets one. */
const DENSE_FLAG_INTERVAL = 4;

/** Returns the indexes of the markers at `xs` that show a flag. No two flags overlap, and `activeIndex` has priority. */
export function selectFlagIndexes(xs: readonly number[], endX: number, activeIndex: number): Set<number> {
  const indexes = [...xs.keys()];
  const candidates = [
    ...indexes.filter((index) => index === activeIndex),
    ...indexes.filter((index) => (xs[index + 1] ?? endX) - xs[index] >= FLAG_WIDTH),
    ...indexes.filter((index) => index % DENSE_FLAG_INTERVAL === 0),
  ];
  const flagIndexes: number[] = [];
  for (const index of candidates) {
    if (flagIndexes.every((other) => Math.abs(xs[other] - xs[index]) >= FLAG_WIDTH)) flagIndexes.push(index);
  }
  return new Set(flagIndexes);
}
