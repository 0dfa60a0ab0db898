import FFT from 'fft.js';

import { sumBy } from '@/src/utils/math';

import type { PcmSource } from './pcm';

const WINDOW_SECONDS = 0.023;
const BANDS_PER_OCTAVE = 4;
const MIN_BAND_HZ = 40;
const MAX_BAND_HZ = 15000;

/** The power per quarter-octave band, summed over the channels, at a hit and just before it. */
export interface HitSpectrum {
  attack: number[];
  background: number[];
}

function listBandEdges(windowFrames: number, sampleRate: number): number[] {
  const bins = new Set<number>();
  for (let edgeHz = MIN_BAND_HZ; edgeHz < Math.min(MAX_BAND_HZ, sampleRate / 2); edgeHz *= 2 ** (1 / BANDS_PER_OCTAVE))
    bins.add(Math.max(1, Math.round((edgeHz * windowFrames) / sampleRate)));
  return [...bins];
}

/** Measures hits of the mono or stereo `source`. */
export function createHitAnalyzer(source: PcmSource) {
  const windowFrames = 2 ** Math.round(Math.log2(source.sampleRate * WINDOW_SECONDS));
  const window = Array.from({ length: windowFrames }, (_, index) => Math.sin((Math.PI * index) / windowFrames) ** 2);
  const bandEdges = listBandEdges(windowFrames, source.sampleRate);
  const fft = new FFT(windowFrames);
  const input: number[] = fft.createComplexArray();
  const output: number[] = fft.createComplexArray();

  /** The channels are the real and imaginary parts of one transform, so a bin and its mirror hold the power of both. */
  function measureBands(channels: Float32Array[], startIndex: number): number[] {
    channels.forEach((channel, part) => {
      for (let index = 0; index < windowFrames; index++)
        input[2 * index + part] = (channel[startIndex + index] ?? 0) * window[index];
    });
    fft.transform(output, input);
    return bandEdges.slice(1).map((endBin, band) => {
      let power = 0;
      for (let bin = bandEdges[band]; bin < endBin; bin++) {
        const real = output[2 * bin];
        const imaginary = output[2 * bin + 1];
        const mirrorReal = output[2 * (windowFrames - bin)];
        const mirrorImaginary = output[2 * (windowFrames - bin) + 1];
        power += real * real + imaginary * imaginary + mirrorReal * mirrorReal + mirrorImaginary * mirrorImaginary;
      }
      return power;
    });
  }

  async function measureHit(frame: number): Promise<HitSpectrum> {
    const startFrame = Math.max(0, frame - 1.5 * windowFrames);
    const channels = await source.readFrames(
      startFrame,
      Math.min(source.frameCount, frame + windowFrames) - startFrame,
    );
    const [attack, near, far] = [0.25, 1, 1.5].map((leadWindows) =>
      measureBands(channels, frame - startFrame - leadWindows * windowFrames),
    );
    // The louder of two windows keeps the beating of a ringing cymbal from counting as a rise.
    return { attack, background: near.map((power, band) => Math.max(power, far[band])) };
  }

  // A wider band has more bins, so its rise is less likely to be chance.
  const widths = bandEdges.slice(1).map((endBin, band) => (endBin - bandEdges[band]) ** 0.25);
  return { measureHit, bandWeights: widths.map((width) => width / sumBy(widths, Number)) };
}
