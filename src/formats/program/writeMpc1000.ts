import { PAD_COUNT, TICKS_PER_QUARTER } from '@/src/model/limits';
import { isGated, type Pad } from '@/src/model/pad';
import { getNoteValueTicks } from '@/src/sequencing/ticks';

import {
  MPC1000_FILTER_TYPES,
  MPC1000_LFO_SHAPES,
  MPC1000_TICKS_PER_QUARTER,
  mpc1000File,
  mpc1000Pad,
  type Mpc1000Pad,
} from './mpc1000Layout';
import { getHardwareNote } from './padPlacement';
import type { EncodedProgram, SampleNameLookup } from './program';
import { encodeRecord } from './records';
import { encodeSharedFields, LFO_REFERENCE_BPM, mpc1000CutoffScale, percentScale } from './units';

const MPC500_PAD_COUNT = 48;
const LFO_DEPTH_FIELDS = { pitch: 'lfoToPitch', cutoff: 'lfoToCutoff', level: 'lfoToLevel' } as const;

function encodeLfo({ shape, sync, rateHz, target, depth }: Pad['lfo']): Partial<Mpc1000Pad> {
  const quarterCount = sync ? getNoteValueTicks(sync) / TICKS_PER_QUARTER : LFO_REFERENCE_BPM / 60 / rateHz;
  return {
    lfoPeriodTicks: Math.round(quarterCount * MPC1000_TICKS_PER_QUARTER),
    lfoShape: MPC1000_LFO_SHAPES.indexOf(shape),
    [LFO_DEPTH_FIELDS[target]]: percentScale.encodeValue(depth),
  };
}

function encodePad(pad: Pad, getSampleName: SampleNameLookup, hasLfo: boolean): Mpc1000Pad {
  const emptyRecord = { ...mpc1000Pad.defaults, muteGroup: pad.muteGroup };
  if (pad.layers.length === 0) return emptyRecord;
  const { mixer, envelope } = encodeSharedFields(pad);
  const layers = pad.layers.map((layer) => ({
    sampleName: getSampleName(layer),
    level: 100,
    velocityMin: layer.velMin > 1 ? layer.velMin : 0,
    velocityMax: layer.velMax,
    tuneCents: Math.round(pad.tune * 100),
    playMode: Number(isGated(pad)),
  }));
  return {
    ...emptyRecord,
    ...mixer,
    ...envelope,
    ...(hasLfo && pad.lfo.depth > 0 && encodeLfo(pad.lfo)),
    layers: [...layers, ...emptyRecord.layers.slice(layers.length)],
    voiceOverlap: Number(pad.voiceMode === 'mono'),
    filterType: MPC1000_FILTER_TYPES.indexOf(pad.filter.type),
    cutoff: mpc1000CutoffScale.encodeValue(pad.filter.cutoffHz),
    resonance: percentScale.encodeValue(pad.filter.resonance),
  };
}

/** Encodes all 64 `pads` as a program of version 1.00. */
export function writeMpc1000(pads: readonly Pad[], getSampleName: SampleNameLookup, isMpc500: boolean): EncodedProgram {
  const padNotes = pads.map((pad) => getHardwareNote(pad.index));
  const bytes = encodeRecord(mpc1000File, {
    ...mpc1000File.defaults,
    pads: pads.map((pad) => encodePad(pad, getSampleName, !isMpc500)),
    padNotes,
    notePads: mpc1000File.defaults.notePads.map((_, note) =>
      padNotes.includes(note) ? padNotes.indexOf(note) : PAD_COUNT,
    ),
  });
  const issues = pads
    .filter((pad) => pad.layers.length > 0)
    .map(({ index, lfo }) => ({
      padIndex: index,
      unsupported: [isMpc500 && lfo.depth > 0 && 'LFO'],
      adjusted: [
        isMpc500 &&
          index >= MPC500_PAD_COUNT &&
          `In the program, but the MPC500 has only ${MPC500_PAD_COUNT} pads and may not reach these`,
        !isMpc500 && lfo.depth > 0 && 'LFO depth may sound different',
        !isMpc500 &&
          lfo.depth > 0 &&
          !lfo.sync &&
          `The LFO follows the tempo, and has your rate at ${LFO_REFERENCE_BPM} BPM`,
      ],
    }));
  return { bytes, issues };
}
