import { yieldIfDue } from '@/src/utils/tasks';

import type { PcmSource } from './pcm';
import { createView } from './views';

/** Half the kernel length, in periods of the lower rate. With `KAISER_BETA` 9 the stop band is below −90 dB. */
const ZERO_CROSSING_COUNT = 24;
const KAISER_BETA = 9;
/** Ratios with more phases, such as 44101:44100, use the nearest phase: the error is below −85 dB at 10 kHz. */
const MAX_PHASE_COUNT = 8192;
const FRAMES_PER_SLICE = 256;

function computeBesselI0(argument: number): number {
  let sum = 1;
  for (let order = 1, term = 1; term > sum * 1e-10; order++) {
    term *= (argument * argument) / (4 * order * order);
    sum += term;
  }
  return sum;
}

function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}

/** Kaiser-windowed sinc with unity DC gain, centered `fraction` of a frame after tap `halfWidth - 1`. */
export function createKernel(halfWidth: number, cutoff: number, fraction: number): Float32Array {
  const kernel = new Float32Array(2 * halfWidth);
  let sum = 0;
  for (let tap = 0; tap < kernel.length; tap++) {
    const distance = tap - (halfWidth - 1) - fraction;
    const angle = Math.PI * cutoff * distance;
    const windowValue = computeBesselI0(KAISER_BETA * Math.sqrt(Math.max(0, 1 - (distance / halfWidth) ** 2)));
    kernel[tap] = windowValue * (angle === 0 ? 1 : Math.sin(angle) / angle);
    sum += kernel[tap];
  }
  return kernel.map((value) => value / sum);
}

/** `kernel.length` is a multiple of 4. */
export function convolveAt(input: Float32Array, startIndex: number, kernel: Float32Array): number {
  let sum = 0;
  for (let tap = 0, index = startIndex, tapCount = kernel.length; tap < tapCount; tap += 4, index += 4) {
    sum +=
      input[index] * kernel[tap] +
      input[index + 1] * kernel[tap + 1] +
      input[index + 2] * kernel[tap + 2] +
      input[index + 3] * kernel[tap + 3];
  }
  return sum;
}

/** Reads a range that may extend past either end of `source`, where it is silent or, if `isPeriodic`, repeats. */
export async function readExtended(source: PcmSource, startFrame: number, frameCount: number, isPeriodic: boolean) {
  const channels = Array.from({ length: source.channelCount }, () => new Float32Array(frameCount));
  for (let offset = 0; offset < frameCount;) {
    const periodIndex = Math.floor((startFrame + offset) / source.frameCount);
    const sourceFrame = startFrame + offset - periodIndex * source.frameCount;
    const chunkLength = Math.min(frameCount - offset, source.frameCount - sourceFrame);
    if (isPeriodic || periodIndex === 0) {
      (await source.readFrames(sourceFrame, chunkLength)).forEach((chunk, index) => channels[index].set(chunk, offset));
    }
    offset += chunkLength;
  }
  return channels;
}

/** Produces `outputCount` frames for every `inputCount` frames of `source`. */
function resampleByRatio(source: PcmSource, inputCount: number, outputCount: number, isPeriodic: boolean): PcmSource {
  if (inputCount === outputCount) return source;
  const cutoff = Math.min(1, outputCount / inputCount);
  const halfWidth = 2 * Math.ceil(ZERO_CROSSING_COUNT / cutoff / 2);
  const phaseCount = Math.min(MAX_PHASE_COUNT, outputCount / computeGreatestCommonDivisor(inputCount, outputCount));
  const kernels = new Array<Float32Array | undefined>(phaseCount + 1);

  function convolveRange(input: Float32Array, inputStart: number, output: Float32Array, outputStart: number): void {
    for (let index = 0; index < output.length; index++) {
      const position = ((outputStart + index) * inputCount) / outputCount;
      const inputFrame = Math.floor(position);
      const phase = Math.round((position - inputFrame) * phaseCount);
      const kernel = (kernels[phase] ??= createKernel(halfWidth, cutoff, phase / phaseCount));
      output[index] = convolveAt(input, inputFrame - (halfWidth - 1) - inputStart, kernel);
    }
  }

  return {
    ...source,
    bitDepth: 32,
    frameCount: getResampledFrameCount(source.frameCount, inputCount, outputCount),
    async readFrames(startFrame, frameCount) {
      const inputStart = Math.floor((startFrame * inputCount) / outputCount) - (halfWidth - 1);
      const inputLength = Math.ceil((frameCount * inputCount) / outputCount) + 2 * halfWidth + 1;
      const inputs = await readExtended(source, inputStart, inputLength, isPeriodic);
      const outputs = inputs.map(() => new Float32Array(frameCount));
      for (let offset = 0; offset < frameCount; offset += FRAMES_PER_SLICE) {
        outputs.forEach((output, index) => {
          convolveRange(
            inputs[index],
            inputStart,
            createView(output, offset, offset + FRAMES_PER_SLICE),
            startFrame + offset,
          );
        });
        await yieldIfDue();
      }
      return outputs;
    },
  };
}

export function getResampledFrameCount(frameCount: number, inputRate: number, outputRate: number): number {
  return Math.max(1, Math.round((frameCount * outputRate) / inputRate));
}

/** Converts `source` to `sampleRate` with a windowed-sinc filter that adds no delay. */
export function resampleSource(source: PcmSource, sampleRate: number): PcmSource {
  return { ...resampleByRatio(source, source.sampleRate, sampleRate, false), sampleRate };
}

/** Stretches one period of a repeating signal to `frameCount` frames, so that it still repeats without a discontinuity. */
export function resampleCycle(source: PcmSource, frameCount: number): PcmSource {
  return resampleByRatio(source, source.frameCount, frameCount, true);
}
