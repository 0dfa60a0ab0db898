import type { SourceOperation } from '@/src/audio/bufferSources';
import type { BufferSpec } from '@/src/audio/bufferSpec';
import type { LayerBufferCache } from '@/src/audio/layerBuffers';
import { getMaxPlaybackRate } from '@/src/audio/layerSound';
import { getResampledFrameCount, resampleSource } from '@/src/dsp/resample';
import type { Library } from '@/src/storage/library';
import { getConvertedAudioPath } from '@/src/storage/paths';
import { sumBy } from '@/src/utils/math';

import { hasLongBuffer, type RenderRequest } from './soundPieces';

/** A job may read a piece three times, so from this share of a sample on it is faster to convert all of it once. */
const MAX_EXCERPT_FRACTION = 1 / 3;

/** Returns the keys of the long buffers at another rate than their sample's, of which `requests` play only a little. */
function findExcerptKeys(requests: readonly RenderRequest[]): Set<string> {
  const fractionsByKey = new Map<string, number>();
  for (const { layers, frameCount } of requests) {
    for (const layer of layers.filter(hasLongBuffer)) {
      const { key, sample, sampleRate, loopRegion, unstretched } = layer.buffer;
      if (sampleRate === sample.sampleRate || loopRegion || unstretched) continue;
      const fraction = (frameCount * getMaxPlaybackRate(layer)) / layer.buffer.frameCount;
      fractionsByKey.set(key, (fractionsByKey.get(key) ?? 0) + fraction);
    }
  }
  return new Set([...fractionsByKey].flatMap(([key, fraction]) => (fraction < MAX_EXCERPT_FRACTION ? key : [])));
}

/** Returns a view of `buffers` that converts only the frames that are read, where `requests` need little of a sample. */
export function convertExcerptsOnly(
  { samples, fileSystem }: Pick<Library, 'samples' | 'fileSystem'>,
  buffers: LayerBufferCache,
  requests: readonly RenderRequest[],
): LayerBufferCache {
  const excerptKeys = findExcerptKeys(requests);
  return {
    ...buffers,
    async withSource<Result>(spec: BufferSpec, operation: SourceOperation<Result>, signal?: AbortSignal) {
      const { key, sample, sampleRate } = spec;
      if (!excerptKeys.has(key) || (await fileSystem.hasFile(getConvertedAudioPath(sample.id, sampleRate))))
        return buffers.withSource(spec, operation, signal);
      return samples.withAudio(sample, sample.sampleRate, (source) => operation(resampleSource(source, sampleRate)));
    },
  };
}

/** Returns the size of the converted and stretched files that `requests` need, whether or not they exist yet. */
export function estimateConversionBytes(requests: readonly RenderRequest[]): number {
  const excerptKeys = findExcerptKeys(requests);
  const valueCountsByFile = new Map<string, number>();
  for (const { buffer } of requests.flatMap((request) => request.layers)) {
    const { key, sample, sampleRate, frameCount, unstretched } = buffer;
    if (unstretched) valueCountsByFile.set(key, sample.channels * frameCount);
    if (sampleRate !== sample.sampleRate && !excerptKeys.has(key))
      valueCountsByFile.set(
        sample.id,
        sample.channels * getResampledFrameCount(sample.frames, sample.sampleRate, sampleRate),
      );
  }
  return sumBy([...valueCountsByFile.values()], (valueCount) => valueCount * Float32Array.BYTES_PER_ELEMENT);
}
