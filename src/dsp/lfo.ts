import type { Pad } from '@/src/model/pad';
import { createRandomGenerator } from '@/src/utils/math';

type LfoShape = Pad['lfo']['shape'];

export const LFO_CYCLE_FRAMES = 1024;
/** The random shape holds one value per cycle and repeats after this many cycles. */
const RANDOM_CYCLE_COUNT = 64;

/** Value from −1 to 1 at `phase` from 0 to 1. All but the square start at zero and rise, as Web Audio oscillators do. */
const PERIODIC_SHAPES: Record<Exclude<LfoShape, 'random'>, (phase: number) => number> = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  triangle: (phase) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  square: (phase) => (phase < 0.5 ? 1 : -1),
  saw: (phase) => 2 * ((phase + 0.5) % 1) - 1,
};

/** Returns a looping wavetable with `LFO_CYCLE_FRAMES` frames per cycle. `padIndex` seeds the random shape. */
export function createLfoTable(shape: LfoShape, padIndex: number): Float32Array {
  if (shape !== 'random') {
    return new Float32Array(LFO_CYCLE_FRAMES).map((_, frame) => PERIODIC_SHAPES[shape](frame / LFO_CYCLE_FRAMES));
  }
  const getRandom = createRandomGenerator(padIndex);
  const table = new Float32Array(LFO_CYCLE_FRAMES * RANDOM_CYCLE_COUNT);
  for (let frame = 0; frame < table.length; frame += LFO_CYCLE_FRAMES) {
    table.fill(2 * getRandom() - 1, frame, frame + LFO_CYCLE_FRAMES);
  }
  return table;
}
