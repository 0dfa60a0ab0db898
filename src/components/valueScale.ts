import { clamp } from '@/src/utils/math';

/** Each scale is a monotonic function and its inverse. `logarithmic` needs `min` above 0, `cubic` at least 0. */
const SCALES = {
  linear: [(value: number) => value, (position: number) => position],
  logarithmic: [Math.log, Math.exp],
  cubic: [Math.cbrt, (position: number) => position ** 3],
};

/** Maps the values from `min` to `max` onto the positions from 0 to 1 of a slider or a graph axis. */
export interface ValueScale {
  min: number;
  max: number;
  scale?: keyof typeof SCALES;
}

export function getScalePosition({ min, max, scale = 'linear' }: ValueScale, value: number): number {
  const [applyScale] = SCALES[scale];
  return (applyScale(clamp(value, min, max)) - applyScale(min)) / (applyScale(max) - applyScale(min) || 1);
}

export function getScaleValue({ min, max, scale = 'linear' }: ValueScale, position: number): number {
  const [applyScale, invertScale] = SCALES[scale];
  return clamp(invertScale(applyScale(min) + (applyScale(max) - applyScale(min)) * position), min, max);
}
