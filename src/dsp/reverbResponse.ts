import { convertDecibelsToGain, createRandomGenerator } from '@/src/utils/math';

const PRE_DELAY_SECONDS = 0.021;
/** The phone's convolver works in larger, cheaper blocks when the response starts with this many zeros. */
const MIN_LEADING_ZERO_COUNT = 896;
const REFLECTIONS_PER_SECOND = 8000;
const ATTACK_SECONDS = 0.012;
const DECAY_DECIBELS = -60;
const LOW_CUT_HZ = 120;
const CROSSOVER_HZ = 3000;
/** Frequencies above the crossover decay this many times as fast. */
const HIGH_DECAY_EXPONENT = 3;

function getPreDelayFrames(sampleRate: number): number {
  return Math.max(PRE_DELAY_SECONDS * sampleRate, MIN_LEADING_ZERO_COUNT);
}

export function getReverbFrameCount(decaySeconds: number, sampleRate: number): number {
  return Math.ceil(getPreDelayFrames(sampleRate) + decaySeconds * sampleRate) + 1;
}

/**
 * Returns one channel of the reverb's impulse response, with about unity gain in the middle frequencies. Reflections
 * are placed in continuous time, so that every `sampleRate` gets the same room at the same level.
 */
export function createReverbResponse(decaySeconds: number, sampleRate: number, channelIndex: number): Float32Array {
  const response = new Float32Array(getReverbFrameCount(decaySeconds, sampleRate));
  const lowBand = new Float32Array(response.length);
  const getRandom = createRandomGenerator(channelIndex);
  const reflectionCount = Math.floor(decaySeconds * REFLECTIONS_PER_SECOND);
  const decayFactor = convertDecibelsToGain(DECAY_DECIBELS / reflectionCount);
  const unitEnergyGain = Math.sqrt(1 - decayFactor ** 2);
  const preDelayFrames = getPreDelayFrames(sampleRate);

  function addImpulse(target: Float32Array, position: number, amplitude: number): void {
    const frame = Math.floor(position);
    target[frame] += amplitude * (frame + 1 - position);
    target[frame + 1] += amplitude * (position - frame);
  }

  for (let index = 0, level = 1; index < reflectionCount; index++, level *= decayFactor) {
    const seconds = (index + getRandom()) / REFLECTIONS_PER_SECOND;
    const amplitude = (getRandom() < 0.5 ? -unitEnergyGain : unitEnergyGain) * Math.min(1, seconds / ATTACK_SECONDS);
    const position = preDelayFrames + seconds * sampleRate;
    const highLevel = level ** HIGH_DECAY_EXPONENT;
    addImpulse(response, position, amplitude * highLevel);
    addImpulse(lowBand, position, amplitude * (level - highLevel));
  }

  const [crossover, lowCut] = [CROSSOVER_HZ, LOW_CUT_HZ].map(
    (hertz) => 1 - Math.exp((-2 * Math.PI * hertz) / sampleRate),
  );
  let crossoverState = 0;
  let firstLowCutState = 0;
  let secondLowCutState = 0;
  for (let frame = 0; frame < response.length; frame++) {
    crossoverState += crossover * (lowBand[frame] - crossoverState);
    const value = response[frame] + crossoverState;
    firstLowCutState += lowCut * (value - firstLowCutState);
    secondLowCutState += lowCut * (value - firstLowCutState - secondLowCutState);
    response[frame] = value - firstLowCutState - secondLowCutState;
  }
  return response;
}
