import { MAX_LAYER_COUNT, MAX_LFO_RATE_HZ, MAX_VELOCITY, MIN_LFO_RATE_HZ, TICKS_PER_QUARTER } from '@/src/model/limits';
import { LFO_SYNC_VALUES, type Pad } from '@/src/model/pad';
import { getNoteValueTicks } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';

import {
  MPC1000_FALLING_SAW,
  MPC1000_FILTER_TYPES,
  MPC1000_LFO_SHAPES,
  MPC1000_TICKS_PER_QUARTER,
  mpc1000Layer,
  mpc1000Pad,
  type Mpc1000File,
  type Mpc1000Pad,
} from './mpc1000Layout';
import type { Program, ProgramPad } from './program';
import { decodeSharedFields, describeClamping, LFO_REFERENCE_BPM, mpc1000CutoffScale, percentScale } from './units';

export const AKAI_VERSIONS = ['1.00', '1.01'];
export const JJOS_VERSIONS = ['6.00', '8.00'];
const JJOS_LAYER_COUNT = 3;

function decodeLfo(record: Mpc1000Pad) {
  const routes = (
    [
      ['pitch', record.lfoToPitch],
      ['cutoff', record.lfoToCutoff],
      ['level', record.lfoToLevel],
    ] as const
  )
    .filter(([, depth]) => depth > 0)
    .sort((first, second) => second[1] - first[1]);
  if (record.lfoPeriodTicks <= 0 || routes.length === 0) return null;
  const [[target, depth]] = routes;
  const periodTicks = (record.lfoPeriodTicks * TICKS_PER_QUARTER) / MPC1000_TICKS_PER_QUARTER;
  const sync = LFO_SYNC_VALUES.find((value) => getNoteValueTicks(value) === periodTicks);
  const lfo: Pad['lfo'] = {
    shape: MPC1000_LFO_SHAPES[record.lfoShape] ?? 'sine',
    rateHz: clamp(((LFO_REFERENCE_BPM / 60) * TICKS_PER_QUARTER) / periodTicks, MIN_LFO_RATE_HZ, MAX_LFO_RATE_HZ),
    sync,
    target,
    depth: percentScale.decodeValue(depth),
  };
  return {
    lfo,
    adjusted: [
      !sync && `The LFO runs at the rate that it has at ${LFO_REFERENCE_BPM} BPM`,
      depth > 100 && describeClamping('LFO depth'),
    ],
    unsupported: [
      routes.length > 1 && 'More than one LFO target',
      record.lfoDelayTicks !== 0 && 'LFO delay',
      (record.lfoShape === MPC1000_FALLING_SAW || record.lfoShape >= MPC1000_LFO_SHAPES.length) && 'This LFO shape',
    ],
  };
}

/** Rewrites the fields that JJOS uses differently, so that the record reads as version 1.00. */
function normalizeJjosPad(record: Mpc1000Pad): Mpc1000Pad {
  return {
    ...record,
    decay: 0,
    decayMode: 0,
    velocityToAttack: 0,
    velocityToStart: 0,
    velocityToLevel: 100 - record.velocityToLevel,
    output: Math.max(0, record.output - 1),
    lfoPeriodTicks: 0,
  };
}

function decodePad(storedRecord: Mpc1000Pad, isJjos: boolean): Omit<ProgramPad, 'position' | 'note'> {
  const storedLayers = storedRecord.layers
    .slice(0, isJjos ? JJOS_LAYER_COUNT : MAX_LAYER_COUNT)
    .filter((layer) => layer.sampleName !== '');
  // Some editors write sample names into a file that is otherwise zero.
  const isZeroed =
    storedLayers.length > 0 && storedLayers.every((layer) => layer.velocityMin + layer.velocityMax === 0);
  const hasJjosFields = isJjos && !isZeroed;
  const record = isZeroed ? mpc1000Pad.defaults : isJjos ? normalizeJjosPad(storedRecord) : storedRecord;
  const layers = isZeroed
    ? storedLayers.map(({ sampleName }) => ({ ...mpc1000Layer.defaults, sampleName, level: 100 }))
    : storedLayers;
  const { velocityToAttack: jjosSustain, velocityToStart: jjosRelease } = storedRecord;
  const shared = decodeSharedFields(
    record,
    layers[0]?.playMode === 1,
    percentScale.maxValue,
    hasJjosFields ? jjosRelease : record.decay,
  );
  const modulation = decodeLfo(record);
  const filter: Pad['filter'] = {
    type: MPC1000_FILTER_TYPES[record.filterType] ?? 'off',
    cutoffHz: mpc1000CutoffScale.decodeValue(record.cutoff),
    resonance: percentScale.decodeValue(record.resonance),
  };
  return {
    layers: layers.map(({ sampleName, level, tuneCents, velocityMin, velocityMax }) => ({
      sampleName,
      tuneCents,
      level: percentScale.decodeValue(level),
      velMin: Math.min(velocityMin, velocityMax, MAX_VELOCITY),
      velMax: Math.min(Math.max(velocityMin, velocityMax), MAX_VELOCITY),
    })),
    muteGroup: record.muteGroup,
    parameters: {
      ...shared.parameters,
      ...(modulation && { lfo: modulation.lfo }),
      filter,
      voiceMode: record.voiceOverlap === 1 ? 'mono' : 'poly',
    },
    adjusted: [
      ...shared.adjusted,
      ...(modulation?.adjusted ?? []),
      isZeroed && 'All settings were zero, so the pad got audible defaults',
      layers.some(({ level }) => level > 100) && describeClamping('Level'),
      layers.some(({ velocityMin, velocityMax }) => velocityMin > velocityMax || velocityMax > MAX_VELOCITY) &&
        describeClamping('A velocity limit'),
    ],
    unsupported: [
      ...shared.unsupported,
      ...(modulation?.unsupported ?? []),
      hasJjosFields && jjosSustain < 100 && 'Decay to a sustain level',
      layers.some(({ playMode }) => playMode !== layers[0].playMode) && 'A different play mode per layer',
      (record.voiceOverlap > 1 || layers.some(({ playMode }) => playMode > 1)) && 'An unknown play mode',
      record.filterType >= MPC1000_FILTER_TYPES.length && 'An unknown filter type',
      record.secondFilterType !== 0 && 'Second filter',
      record.filterAttenuation !== 0 && 'Gain before the filter',
    ],
  };
}

export function convertMpc1000File(file: Mpc1000File): Program {
  const isJjos = JJOS_VERSIONS.includes(file.version);
  return {
    formatName: isJjos ? 'JJOS program' : 'MPC500/1000/2500 program',
    name: '',
    pads: file.pads.map((record, position) => ({
      ...decodePad(record, isJjos),
      position,
      note: file.padNotes[position],
    })),
    unsupported: [
      isJjos && 'JJOS LFO and slider settings, if any',
      !isJjos && file.firstSlider[0] + file.secondSlider[0] > 0 && 'Slider assignment',
      file.polyphony === 1 && 'One voice for the whole program',
    ],
  };
}
