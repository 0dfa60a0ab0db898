import { clamp } from '@/src/utils/math';

import { createMemorySource, sliceSource, type PcmSource } from './pcm';
import { measurePeak } from './peaks';
import { getRangeLength, type FrameRange } from './sampleEdit';
import { concatSources } from './sourceEdits';
import { createView } from './views';

const CROSSFADE_MS = 1;

/** Returns the part of `edgeValue` that is a click: its excess over the largest step between neighbors in `values`. */
function getClickOffset(values: Float32Array, edgeValue: number): number {
  const maxStep = Math.max(0, ...createView(values, 1).map((value, index) => Math.abs(value - values[index])));
  return Math.sign(edgeValue) * Math.max(0, Math.abs(edgeValue) - maxStep);
}

/**
 * Returns the signal that the slice before `frame` fades out and the slice after it fades in. That is the audio from
 * `frame` on, limited to the level before it, so that an attack at `frame` is whole in its own slice and absent from the
 * previous one. At both ends of `source` it is only the offset from silence.
 */
async function readOverlap(source: PcmSource, frame: number, frameCount: number): Promise<Float32Array[]> {
  const isEnd = frame === source.frameCount;
  const channels = await source.readFrames(isEnd ? frame - frameCount : frame, frameCount);
  if (frame > 0 && !isEnd) {
    const previousCount = Math.min(frame, frameCount);
    const peaks = (await source.readFrames(frame - previousCount, previousCount)).map((values) => measurePeak(values));
    return channels.map((values, channel) => values.map((value) => clamp(value, -peaks[channel], peaks[channel])));
  }
  return channels.map((values) =>
    new Float32Array(frameCount).fill(getClickOffset(values, values[isEnd ? frameCount - 1 : 0])),
  );
}

/**
 * Returns slice `index` with a crossfade at both ends, which makes it about 1 ms longer. Played in order, with each
 * slice choking the previous one over `chokeMs`, the slices sum to `source`.
 */
export async function createCrossfadedSlice(
  source: PcmSource,
  slices: readonly FrameRange[],
  index: number,
  chokeMs: number,
): Promise<PcmSource> {
  const { sampleRate, bitDepth } = source;
  const { start, end } = slices[index];
  const [crossfadeFrames, chokeFrames] = [CROSSFADE_MS, chokeMs].map((ms) => Math.round((ms * sampleRate) / 1000));
  const [headCount, tailCount] = [index, (index + 1) % slices.length].map((sliceIndex) =>
    Math.min(crossfadeFrames, getRangeLength(slices[sliceIndex])),
  );
  const headOverlap = await readOverlap(source, start, headCount);
  const head = (await source.readFrames(start, headCount)).map((values, channel) =>
    values.map(
      (value, frame) => value - headOverlap[channel][frame] * (1 - frame / headCount) * (1 - frame / chokeFrames),
    ),
  );
  const tail = (await readOverlap(source, end, tailCount)).map((values) =>
    values.map((value, frame) => value * (1 - frame / tailCount)),
  );
  return [
    createMemorySource(head, sampleRate, bitDepth),
    sliceSource(source, start + headCount, end),
    createMemorySource(tail, sampleRate, bitDepth),
  ].reduce(concatSources);
}
