import type { TaskOptions } from '@/src/utils/tasks';

import { forEachChunk, type PcmSource } from './pcm';

const TARGET_HOP_SECONDS = 0.0006;
const LOW_CROSSOVER_HZ = 250;
const HIGH_CROSSOVER_HZ = 2000;

/** The energy of audio in a low, a middle and a high band, summed over its channels. */
export interface BandEnergy {
  hopFrames: number;
  hopCount: number;
  /** Per band, the total energy before each hop boundary; the energy of a window is the difference of two values. */
  cumulativeBands: Float64Array[];
}

/** Returns a function that filters consecutive chunks of one channel and adds their energy to `cumulativeBands`. */
function createChannelAnalyzer({ hopFrames, cumulativeBands }: BandEnergy, sampleRate: number) {
  const getCoefficient = (frequencyHz: number) => 1 - Math.exp((-2 * Math.PI * frequencyHz) / sampleRate);
  let state = new Array<number>(9).fill(0);
  return (channel: Float32Array, startFrame: number) => {
    // Hermes has no JIT, so the loop uses only local variables and calls no function.
    const [lowBand, middleBand, highBand] = cumulativeBands;
    const lowCoefficient = getCoefficient(LOW_CROSSOVER_HZ);
    const highCoefficient = getCoefficient(HIGH_CROSSOVER_HZ);
    let [lowStage, low, middleStage, middle, previous, previousSlope, lowSum, middleSum, highSum] = state;
    let hop = startFrame / hopFrames;
    for (let frame = 0; frame + hopFrames <= channel.length;) {
      for (const endFrame = frame + hopFrames; frame < endFrame; frame++) {
        // The offset keeps the filters out of the slow subnormal range in digital silence.
        const value = channel[frame] + 1e-20;
        lowStage += lowCoefficient * (value - lowStage);
        low += lowCoefficient * (lowStage - low);
        middleStage += highCoefficient * (value - lowStage - lowStage + low - middleStage);
        middle += highCoefficient * (middleStage - middle);
        const slope = value - previous;
        const high = slope - previousSlope;
        previous = value;
        previousSlope = slope;
        lowSum += low * low;
        middleSum += middle * middle;
        highSum += high * high;
      }
      hop++;
      lowBand[hop] += lowSum;
      middleBand[hop] += middleSum;
      // The second difference has a power gain of 4 at a quarter of the sample rate.
      highBand[hop] += highSum / 4;
    }
    state = [lowStage, low, middleStage, middle, previous, previousSlope, lowSum, middleSum, highSum];
  };
}

export async function measureBandEnergy(source: PcmSource, task: TaskOptions): Promise<BandEnergy> {
  // A power of two, so that no hop spans two chunks.
  const hopFrames = 2 ** Math.max(0, Math.round(Math.log2(source.sampleRate * TARGET_HOP_SECONDS)));
  const hopCount = Math.floor(source.frameCount / hopFrames);
  const energy = { hopFrames, hopCount, cumulativeBands: [0, 1, 2].map(() => new Float64Array(hopCount + 1)) };
  const analyzers = Array.from({ length: source.channelCount }, () => createChannelAnalyzer(energy, source.sampleRate));
  await forEachChunk(source, task, (channels, startFrame) =>
    channels.forEach((channel, index) => analyzers[index](channel, startFrame)),
  );
  return energy;
}
