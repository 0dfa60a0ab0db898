import { MAX_VELOCITY, PAD_COUNT } from '@/src/model/limits';

import { TRIGGER_MODES, VOICE_OVERLAPS, type Mpc2000File, type Mpc2000Note } from './mpc2000Layout';
import { FIRST_HARDWARE_NOTE } from './padPlacement';
import type { Program, ProgramPad } from './program';
import { decodeSharedFields, mpc2000CutoffScale, mpc2000ResonanceScale } from './units';

const NOTES = Array.from({ length: PAD_COUNT }, (_, index) => FIRST_HARDWARE_NOTE + index);

function getFields(file: Mpc2000File, note: number) {
  return { ...file.notes[note - FIRST_HARDWARE_NOTE], ...file.mixers[note - FIRST_HARDWARE_NOTE] };
}

/** Returns an empty string if `note` is off or has no sample. */
function getSampleName(file: Mpc2000File, note: number): string {
  return file.sampleNames[file.notes[note - FIRST_HARDWARE_NOTE]?.sampleIndex] ?? '';
}

/** Returns the notes that `note` triggers, each with its velocity range. A switch without a sample plays `note` itself. */
function listTriggeredNotes(file: Mpc2000File, note: number, record: Mpc2000Note) {
  const notes = [note, record.firstLinkedNote, record.secondLinkedNote];
  if (record.triggerMode !== TRIGGER_MODES.velocitySwitch) {
    const triggeredNotes = record.triggerMode === TRIGGER_MODES.simultaneous ? [...new Set(notes)] : [note];
    return triggeredNotes.map((triggeredNote) => ({ note: triggeredNote, velMin: 0, velMax: MAX_VELOCITY }));
  }
  const ranges: { note: number; velMin: number; velMax: number }[] = [];
  for (const [index, threshold] of [record.firstThreshold, record.secondThreshold, MAX_VELOCITY].entries()) {
    const previous = ranges.at(-1);
    const range = {
      note: getSampleName(file, notes[index]) === '' ? note : notes[index],
      velMin: (previous?.velMax ?? 0) + 1,
      velMax: Math.min(threshold, MAX_VELOCITY),
    };
    if (range.velMin > range.velMax) continue;
    if (previous?.note === range.note) previous.velMax = range.velMax;
    else ranges.push(range);
  }
  return ranges;
}

/** A note silences up to two others. Notes that are connected in either direction form one mute group. */
function findMuteGroups(file: Mpc2000File): number[][] {
  let groups: number[][] = [];
  for (const [index, note] of NOTES.entries()) {
    const targets = file.notes[index].muteNotes.filter(
      (target) => target !== note && getSampleName(file, target) !== '',
    );
    if (targets.length === 0) continue;
    const members = [note, ...targets];
    const connectedGroups = groups.filter((group) => group.some((member) => members.includes(member)));
    groups = [
      ...groups.filter((group) => !connectedGroups.includes(group)),
      [...new Set([...connectedGroups.flat(), ...members])],
    ];
  }
  return groups;
}

function decodeNote(file: Mpc2000File, note: number, muteGroups: number[][]): Omit<ProgramPad, 'position'> {
  const fields = getFields(file, note);
  const shared = decodeSharedFields(
    fields,
    fields.voiceOverlap === VOICE_OVERLAPS.noteOff,
    mpc2000ResonanceScale.maxValue,
  );
  const ranges = listTriggeredNotes(file, note, fields).filter((range) => getSampleName(file, range.note) !== '');
  const groupIndex = muteGroups.findIndex((group) => group.includes(note));
  const hasOwnSettings = (linkedFields: typeof fields) =>
    (['level', 'pan', 'attack', 'cutoff', 'resonance'] as const).some((name) => linkedFields[name] !== fields[name]);
  const filter = {
    type: 'lowpass',
    cutoffHz: mpc2000CutoffScale.decodeValue(fields.cutoff),
    resonance: mpc2000ResonanceScale.decodeValue(fields.resonance),
  } as const;
  return {
    note,
    layers: ranges.map(({ note: layerNote, ...range }) => ({
      ...range,
      sampleName: getSampleName(file, layerNote),
      level: 1,
      tuneCents: getFields(file, layerNote).tuneTenths * 10,
    })),
    muteGroup: groupIndex + 1,
    parameters: {
      ...shared.parameters,
      ...(fields.cutoff < mpc2000CutoffScale.maxValue && { filter }),
      voiceMode: fields.voiceOverlap === VOICE_OVERLAPS.mono || fields.muteNotes.includes(note) ? 'mono' : 'poly',
    },
    adjusted: [
      ...shared.adjusted,
      groupIndex >= 0 &&
        muteGroups[groupIndex].some((member) => member !== note && !fields.muteNotes.includes(member)) &&
        'One-way muting became a mute group, in which every pad stops the others',
    ],
    unsupported: [
      ...shared.unsupported,
      fields.triggerMode >= TRIGGER_MODES.decaySwitch && 'Switching sounds by decay',
      fields.cutoff >= mpc2000CutoffScale.maxValue && fields.resonance > 0 && 'Resonance on a fully open filter',
      ranges.some((range) => hasOwnSettings(getFields(file, range.note))) &&
        'Separate level, pan, attack or filter for linked notes',
    ],
  };
}

export function convertMpc2000File(file: Mpc2000File): Program {
  const muteGroups = findMuteGroups(file);
  const decodedNotes = new Map(NOTES.map((note) => [note, decodeNote(file, note, muteGroups)]));
  const assignedPads = file.padNotes.flatMap((note, position) => {
    const pad = decodedNotes.get(note);
    return pad ? [{ ...pad, position }] : [];
  });
  const reachableNotes = new Set(
    assignedPads.flatMap(({ note }) => [
      note,
      ...listTriggeredNotes(file, note, getFields(file, note)).map((range) => range.note),
    ]),
  );
  const unassignedPads = [...decodedNotes.values()]
    .filter(({ note }) => !reachableNotes.has(note))
    .map((pad) => ({ ...pad, position: null }));
  // A second pad on the same note is a copy, which must not take the pad that an unassigned note needs.
  const isOverfull = [...assignedPads, ...unassignedPads].filter((pad) => pad.layers.length > 0).length > PAD_COUNT;
  return {
    formatName: 'MPC2000/2000XL program',
    name: file.name,
    pads: [
      ...assignedPads.filter(({ note, position }) => !isOverfull || file.padNotes.indexOf(note) === position),
      ...unassignedPads,
    ],
    unsupported: [NOTES.includes(file.sliderNote) && 'Slider assignment'],
  };
}
