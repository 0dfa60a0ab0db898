import fc from 'fast-check';

/** Each of `points` is `[tick, value]`. */
export const createLane = (...points) => points.map(([tick, value]) => ({ tick, value }));

const tickArbitrary = fc.oneof(
  fc.nat(600_000).map((tenths) => tenths / 10),
  fc.nat(8).map((barIndex) => barIndex * 3840),
);
const valueArbitrary = fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10);

/** Filter lanes with fractional ticks, level segments and steps on bar lines. */
export const laneArbitrary = fc
  .array(fc.tuple(tickArbitrary, valueArbitrary), { minLength: 1, maxLength: 12, size: 'max' })
  .map((points) => createLane(...points.sort(([first], [second]) => first - second)));
