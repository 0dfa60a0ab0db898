import { LFO_SYNC_VALUES, type Layer, type Pad } from '@/src/model/pad';
import { roundToMultiple } from '@/src/utils/math';

import { updateLayer } from './padEdits';

/** Splits `tune` into whole semitones and cents from −50 to 49. */
export function splitTune(tune: number): { semitones: number; cents: number } {
  const totalCents = Math.round(tune * 100);
  const semitones = Math.round(totalCents / 100) + 0;
  return { semitones, cents: totalCents - 100 * semitones };
}

function getTuneChanges({ tune }: Pad, changes: Partial<ReturnType<typeof splitTune>>): Partial<Pad> {
  const { semitones, cents } = { ...splitTune(tune), ...changes };
  return { tune: roundToMultiple(semitones + cents / 100, 0.01) };
}

/** Moving a control of a filter that is off turns it on. */
function getFilterChanges({ filter }: Pad, changes: Partial<Pad['filter']>): Partial<Pad> {
  return { filter: { ...filter, type: filter.type === 'off' ? 'lowpass' : filter.type, ...changes } };
}

/** Moving a loop point turns the loop on. */
function getLoopChanges({ loopMode }: Pad, changes: Partial<Pad>): Partial<Pad> {
  return { ...changes, loopMode: loopMode === 'off' ? 'forward' : loopMode };
}

const PAD_PARAMETERS = {
  level: (_, level) => ({ level }),
  pan: (_, pan) => ({ pan }),
  semitones: (pad, semitones) => getTuneChanges(pad, { semitones }),
  cents: (pad, cents) => getTuneChanges(pad, { cents }),
  muteGroup: (_, muteGroup) => ({ muteGroup }),
  attackMs: (_, attackMs) => ({ attackMs }),
  // A one-shot ignores its release, so raising the release switches the pad to `gate`.
  releaseMs: (pad, releaseMs) => ({ releaseMs, playMode: releaseMs > pad.releaseMs ? 'gate' : pad.playMode }),
  cutoffHz: (pad, cutoffHz) => getFilterChanges(pad, { cutoffHz }),
  resonance: (pad, resonance) => getFilterChanges(pad, { resonance }),
  lfoRateHz: ({ lfo }, rateHz) => ({ lfo: { ...lfo, rateHz, sync: null } }),
  lfoSyncIndex: ({ lfo }, index) => ({ lfo: { ...lfo, sync: LFO_SYNC_VALUES[index] } }),
  lfoDepth: ({ lfo }, depth) => ({ lfo: { ...lfo, depth } }),
  loopStart: (pad, loopStart) => getLoopChanges(pad, { loopStart }),
  loopEnd: (pad, loopEnd) => getLoopChanges(pad, { loopEnd }),
} satisfies Record<string, (pad: Pad, value: number) => Partial<Pad>>;

const LAYER_PARAMETERS = {
  velMin: ({ velMax }, velMin) => ({ velMin, velMax: Math.max(velMin, velMax) }),
  velMax: ({ velMin }, velMax) => ({ velMax, velMin: Math.min(velMin, velMax) }),
  offsetSamples: (_, offsetSamples) => ({ offsetSamples }),
} satisfies Record<string, (layer: Layer, value: number) => Partial<Layer>>;

export type PadParameterName = keyof typeof PAD_PARAMETERS;
export type LayerParameterName = keyof typeof LAYER_PARAMETERS;

export function setPadParameter(pad: Pad, name: PadParameterName, value: number): Pad {
  return { ...pad, ...PAD_PARAMETERS[name](pad, value) };
}

export function setLayerParameter(pad: Pad, layerIndex: number, name: LayerParameterName, value: number): Pad {
  const changes = LAYER_PARAMETERS[name](pad.layers[layerIndex], value);
  return { ...pad, layers: updateLayer(pad.layers, layerIndex, changes) };
}
