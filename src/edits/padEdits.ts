import { MIN_LOOP_FRAMES } from '@/src/model/limits';
import { getFirstSample, type Layer, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';

/** Loop points are frames of the first layer's sample, so they span the new first sample if its length differs. */
export function setLayers(pad: Pad, layers: Layer[], samples: SampleMap): Pad {
  const nextPad = { ...pad, layers, name: layers.length > 0 ? pad.name : undefined };
  const frameCount = getFirstSample(nextPad, samples)?.frames ?? 0;
  if (frameCount === getFirstSample(pad, samples)?.frames) return nextPad;
  return {
    ...nextPad,
    loopStart: 0,
    loopEnd: frameCount,
    loopMode: frameCount < MIN_LOOP_FRAMES ? 'off' : pad.loopMode,
  };
}

export function updateLayer(layers: readonly Layer[], layerIndex: number, changes: Partial<Layer>): Layer[] {
  return layers.map((layer, index) => (index === layerIndex ? { ...layer, ...changes } : layer));
}

/** Keeps the layer's velocity range and plays the new sample from its start. */
export function replaceLayerSample(pad: Pad, layerIndex: number, sampleId: string, samples: SampleMap): Pad {
  if (pad.layers[layerIndex].sampleId === sampleId) return pad;
  return setLayers(pad, updateLayer(pad.layers, layerIndex, { sampleId, offsetSamples: 0 }), samples);
}

/** A one-shot ignores its release, so raising the release switches the pad to `gate`. */
export function getReleaseChanges(pad: Pad, releaseMs: number): Pick<Pad, 'releaseMs' | 'playMode'> {
  return { releaseMs, playMode: releaseMs > pad.releaseMs ? 'gate' : pad.playMode };
}

/** Returns the loop points within a sample of `frameCount` frames, or the whole sample if they leave no valid loop. */
export function getLoopPoints(pad: Pad, frameCount: number): Pick<Pad, 'loopStart' | 'loopEnd'> {
  const loopEnd = Math.min(pad.loopEnd, frameCount);
  return loopEnd - pad.loopStart >= MIN_LOOP_FRAMES
    ? { loopStart: pad.loopStart, loopEnd }
    : { loopStart: 0, loopEnd: frameCount };
}
