import { MAX_VELOCITY } from '@/src/model/limits';
import { isGated, type Pad } from '@/src/model/pad';

import {
  encodeMpc2000File,
  mpc2000Body,
  mpc2000Mixer,
  mpc2000Note,
  TRIGGER_MODES,
  VOICE_OVERLAPS,
  type Mpc2000Note,
} from './mpc2000Layout';
import { FIRST_HARDWARE_NOTE, getHardwareNote } from './padPlacement';
import type { EncodedProgram, SampleNameLookup } from './program';
import { encodeSharedFields, mpc2000CutoffScale, mpc2000ResonanceScale } from './units';

const MAX_LINKED_NOTE_COUNT = 2;
const MAX_MUTE_NOTE_COUNT = 2;
const NO_NOTE = 0;

/** Returns the notes that `pad` stops, the preceding pads of its group first, as consecutive slices need. */
function listMutedNotes(pad: Pad, pads: readonly Pad[]): number[] {
  const members = pads
    .filter((other) => pad.muteGroup !== 0 && other.muteGroup === pad.muteGroup && other.layers.length > 0)
    .reverse();
  return [
    // The voice overlap field cannot express both mono and note-off.
    ...(pad.voiceMode === 'mono' && isGated(pad) ? [pad] : []),
    ...members.filter(({ index }) => index < pad.index),
    ...members.filter(({ index }) => index > pad.index),
  ].map(({ index }) => getHardwareNote(index));
}

/** The hardware either switches between up to three notes at two velocities, or plays them all. */
function planLayers(pad: Pad, maxLayerCount: number) {
  const keptLayers = pad.layers.slice(0, maxLayerCount);
  const orderedLayers = [...keptLayers].sort((first, second) => first.velMin - second.velMin);
  const isSwitch =
    keptLayers.length > 1 &&
    orderedLayers.every((layer, index) => index === 0 || layer.velMin > orderedLayers[index - 1].velMax);
  const layers = isSwitch ? orderedLayers : keptLayers;
  const getMaxVelocity = (index: number) =>
    isSwitch && index < layers.length - 1 ? layers[index].velMax : MAX_VELOCITY;
  const getMinVelocity = (index: number) => (isSwitch && index > 0 ? getMaxVelocity(index - 1) + 1 : 1);
  const trigger: Partial<Mpc2000Note> = isSwitch
    ? {
        triggerMode: TRIGGER_MODES.velocitySwitch,
        firstThreshold: getMaxVelocity(0),
        secondThreshold: getMaxVelocity(1),
      }
    : { triggerMode: layers.length > 1 ? TRIGGER_MODES.simultaneous : TRIGGER_MODES.normal };
  const hasExactRanges = layers.every(
    ({ velMin, velMax }, index) => Math.max(1, velMin) === getMinVelocity(index) && velMax === getMaxVelocity(index),
  );
  return { layers, trigger, hasExactRanges };
}

function encodeNote(pad: Pad): Mpc2000Note {
  return {
    ...mpc2000Note.defaults,
    ...encodeSharedFields(pad).envelope,
    ...(pad.filter.type === 'lowpass' && {
      cutoff: mpc2000CutoffScale.encodeValue(pad.filter.cutoffHz),
      resonance: mpc2000ResonanceScale.encodeValue(pad.filter.resonance),
    }),
    voiceOverlap: isGated(pad) ? VOICE_OVERLAPS.noteOff : VOICE_OVERLAPS[pad.voiceMode],
    tuneTenths: Math.round(pad.tune * 10),
  };
}

/** Encodes all 64 `pads`. A second or third layer becomes a linked note, which is taken from an unused pad. */
export function writeMpc2000(pads: readonly Pad[], getSampleName: SampleNameLookup, name: string): EncodedProgram {
  const isUsed = (pad: Pad) => pad.layers.length > 0 || pad.muteGroup !== 0;
  const unassignedPads = pads.filter((pad) => !isUsed(pad)).reverse();
  const padNotes = pads.map((pad) => getHardwareNote(pad.index));
  const notes = [...mpc2000Body.defaults.notes];
  const mixers = [...mpc2000Body.defaults.mixers];
  const sampleNames: string[] = [];

  const issues = pads.filter(isUsed).map((pad) => {
    const { layers, trigger, hasExactRanges } = planLayers(
      pad,
      1 + Math.min(MAX_LINKED_NOTE_COUNT, unassignedPads.length),
    );
    const linkedPads = unassignedPads.splice(0, Math.max(0, layers.length - 1));
    for (const { index } of linkedPads) padNotes[index] = NO_NOTE;
    const layerNotes = [pad, ...linkedPads].map(({ index }) => getHardwareNote(index));
    const record = encodeNote(pad);
    for (const [index, sampleName] of layers.map(getSampleName).entries()) {
      if (!sampleNames.includes(sampleName)) sampleNames.push(sampleName);
      notes[layerNotes[index] - FIRST_HARDWARE_NOTE] = { ...record, sampleIndex: sampleNames.indexOf(sampleName) };
      mixers[layerNotes[index] - FIRST_HARDWARE_NOTE] = { ...mpc2000Mixer.defaults, ...encodeSharedFields(pad).mixer };
    }
    const [note, firstLinkedNote = NO_NOTE, secondLinkedNote = NO_NOTE] = layerNotes;
    const mutedNotes = listMutedNotes(pad, pads);
    const muteNotes = [...mutedNotes, NO_NOTE, NO_NOTE].slice(0, MAX_MUTE_NOTE_COUNT);
    const noteIndex = note - FIRST_HARDWARE_NOTE;
    notes[noteIndex] = { ...notes[noteIndex], ...trigger, firstLinkedNote, secondLinkedNote, muteNotes };

    return {
      padIndex: pad.index,
      unsupported: [
        layers.length < pad.layers.length &&
          (layers.length > MAX_LINKED_NOTE_COUNT ? 'The fourth layer' : 'Extra layers, which each need an empty pad'),
        pad.lfo.depth > 0 && 'LFO',
        ['highpass', 'bandpass'].includes(pad.filter.type) && 'High-pass and band-pass filters',
        pad.filter.type === 'lowpass' &&
          record.cutoff === mpc2000CutoffScale.maxValue &&
          'A low-pass filter above 7 kHz',
      ],
      adjusted: [
        !hasExactRanges && 'Velocity ranges were widened: layers either all play or switch without gaps',
        Math.abs(record.tuneTenths - pad.tune * 10) > 0.01 && 'Tune was rounded to a tenth of a semitone',
        mutedNotes.length > MAX_MUTE_NOTE_COUNT && 'A pad stops only two pads of its mute group',
        pad.muteGroup !== 0 && layers.length > 1 && 'The mute group stops only the first layer',
      ],
    };
  });
  return { bytes: encodeMpc2000File({ ...mpc2000Body.defaults, name, sampleNames, notes, mixers, padNotes }), issues };
}
