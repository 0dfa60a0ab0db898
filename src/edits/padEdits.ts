import { getEditedRange, type SampleEdit } from '@/src/dsp/sampleEdit';
import { MAX_CUTOFF_HZ, MIN_LOOP_FRAMES } from '@/src/model/limits';
import {
  createEmptyPad,
  createSampleLayer,
  createSamplePad,
  getFirstSample,
  getLoopPoints,
  getMatchingLayers,
  type Layer,
  type LoopPoints,
  type Pad,
} from '@/src/model/pad';
import type { Sample, SampleMap } from '@/src/model/sample';
import { getKit, type Song } from '@/src/model/song';

import { setPads } from './songEdits';

/** A new pad's cutoff is fully open, at which a high-pass or band-pass filter would silence it. */
export const INITIAL_CUTOFF_HZ = 1000;

/** The pads that an edit applies to. */
export interface PadScope {
  kitId: string;
  padIndexes: readonly number[];
}

/** Returns `song` itself if `editPad` changes no value. */
export function editPads(song: Song, { kitId, padIndexes }: PadScope, editPad: (pad: Pad) => Pad): Song {
  const { pads } = getKit(song, kitId);
  const changedPads = padIndexes
    .map((index) => ({ ...editPad(pads[index]), index }))
    .filter((pad) => JSON.stringify(pad) !== JSON.stringify(pads[pad.index]));
  return changedPads.length > 0 ? setPads(song, kitId, changedPads) : song;
}

export function updateLayer(layers: readonly Layer[], layerIndex: number, changes: Partial<Layer>): Layer[] {
  return layers.map((layer, index) => (index === layerIndex ? { ...layer, ...changes } : layer));
}

function setLoopPoints(pad: Pad, points: LoopPoints, frameCount: number): Pad {
  return {
    ...pad,
    ...getLoopPoints(points, frameCount),
    loopMode: frameCount < MIN_LOOP_FRAMES ? 'off' : pad.loopMode,
  };
}

function setSourceBpm(pad: Pad, sourceBpm: number | undefined): Pad {
  return { ...pad, sourceBpm, tempoMode: sourceBpm ? pad.tempoMode : 'off' };
}

/** Passes the corrected tempo of `sampleId` to the pads that store one for it. A fitted pad would change its speed. */
export function correctUnfittedPads(song: Song, sampleId: string, sourceBpm: number | undefined): Song {
  return song.kits.reduce((result, { id, pads }) => {
    const padIndexes = pads
      .filter((pad) => pad.layers[0]?.sampleId === sampleId && pad.sourceBpm && pad.tempoMode === 'off')
      .map(({ index }) => index);
    return editPads(result, { kitId: id, padIndexes }, (pad) => setSourceBpm(pad, sourceBpm));
  }, song);
}

/** Loop points and tempo describe the first layer's sample, so a first sample of another length brings its own. */
function setLayers(pad: Pad, layers: Layer[], samples: SampleMap): Pad {
  const sample = samples.get(layers[0].sampleId);
  if (!sample || sample.frames === getFirstSample(pad, samples)?.frames) return { ...pad, layers };
  const samplePad = createSamplePad(pad.index, sample);
  return setLoopPoints(setSourceBpm({ ...pad, layers }, samplePad.sourceBpm), samplePad, sample.frames);
}

/** The first layer of a pad starts from default settings, because an empty pad shows none. */
export function addLayer(pad: Pad, sample: Sample): Pad {
  return pad.layers.length === 0
    ? createSamplePad(pad.index, sample)
    : { ...pad, layers: [...pad.layers, createSampleLayer(sample.id)] };
}

/** The nearest remaining layers take over the velocities that only the removed layer played. */
export function removeLayer(pad: Pad, layerIndex: number, samples: SampleMap): Pad {
  const removedLayer = pad.layers[layerIndex];
  const layers = pad.layers.filter((_, index) => index !== layerIndex).map((layer) => ({ ...layer }));
  if (layers.length === 0) return createEmptyPad(pad.index);
  for (let velocity = removedLayer.velMin; velocity <= removedLayer.velMax; velocity++) {
    if (getMatchingLayers({ ...pad, layers }, velocity).length > 0) continue;
    const distances = layers.map(({ velMin, velMax }) => Math.max(velMin - velocity, velocity - velMax));
    for (const layer of layers.filter((_, index) => distances[index] === Math.min(...distances))) {
      layer.velMin = Math.min(layer.velMin, velocity);
      layer.velMax = Math.max(layer.velMax, velocity);
    }
  }
  return setLayers(pad, layers, samples);
}

/** Keeps the layer's velocity range and plays the new sample from its start. */
export function replaceLayerSample(pad: Pad, layerIndex: number, sampleId: string, samples: SampleMap): Pad {
  if (pad.layers[layerIndex].sampleId === sampleId) return pad;
  // The name of a pad with one layer describes the replaced sample.
  const name = pad.layers.length === 1 ? undefined : pad.name;
  return setLayers({ ...pad, name }, updateLayer(pad.layers, layerIndex, { sampleId, offsetSamples: 0 }), samples);
}

/**
 * Replaces the layer's sample with `sample`, the result of `edit` on it. The start offset and the loop stay on the same
 * audio. A reversed sample, and one that ends before the offset, plays from its start. A first layer gives the pad
 * `sourceBpm`.
 */
export function assignEditedSample(
  pad: Pad,
  layerIndex: number,
  sample: Sample,
  edit: SampleEdit,
  sourceBpm: number | undefined,
): Pad {
  const offset = pad.layers[layerIndex].offsetSamples - edit.range.start;
  const offsetSamples = edit.isReversed || offset >= sample.frames ? 0 : Math.max(0, offset);
  const editedPad = { ...pad, layers: updateLayer(pad.layers, layerIndex, { sampleId: sample.id, offsetSamples }) };
  if (layerIndex > 0) return editedPad;
  const { start, end } = getEditedRange(edit, { start: pad.loopStart, end: pad.loopEnd });
  return setLoopPoints(setSourceBpm(editedPad, sourceBpm), { loopStart: start, loopEnd: end }, sample.frames);
}

export function setLoopMode(pad: Pad, loopMode: Pad['loopMode'], samples: SampleMap): Pad {
  return { ...pad, ...getLoopPoints(pad, getFirstSample(pad, samples)?.frames ?? pad.loopEnd), loopMode };
}

export function setFilterType(pad: Pad, type: Pad['filter']['type']): Pad {
  const { filter } = pad;
  const isUnmodified = type !== 'off' && type !== filter.type && filter.cutoffHz === MAX_CUTOFF_HZ;
  return { ...pad, filter: { ...filter, type, cutoffHz: isUnmodified ? INITIAL_CUTOFF_HZ : filter.cutoffHz } };
}
