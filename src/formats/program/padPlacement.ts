import type { PadMove } from '@/src/model/kitReport';
import { PAD_COUNT } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';

import { FIRST_PAD_NOTE } from '../midi/midiConstants';
import type { ProgramPad } from './program';

/** Hardware uses the notes 35 to 98, so note 35 stands in for the note of the last pad. */
export const FIRST_HARDWARE_NOTE = FIRST_PAD_NOTE - 1;
export const LAST_PAD_INDEX = PAD_COUNT - 1;

export function getHardwareNote(padIndex: number): number {
  return padIndex === LAST_PAD_INDEX ? FIRST_HARDWARE_NOTE : FIRST_PAD_NOTE + padIndex;
}

interface PadPlacement {
  /** Indexed by pad. */
  placedPads: (ProgramPad | null)[];
  movedPads: PadMove[];
}

/** Places `programPads` by note, or by hardware position. A pad whose target is invalid or taken goes to a free pad. */
export function placePads(programPads: readonly ProgramPad[], keepsPadPositions: boolean): PadPlacement {
  const soundingPads = programPads.filter((pad) => pad.layers.length > 0);
  const isLastNoteUsed = soundingPads.some(({ note }) => note === FIRST_PAD_NOTE + LAST_PAD_INDEX);
  const placedPads = new Array<ProgramPad | null>(PAD_COUNT).fill(null);
  const movedPads: PadMove[] = [];

  function getTargetIndex({ position, note }: ProgramPad): number | null {
    if (keepsPadPositions) return position;
    if (note === FIRST_HARDWARE_NOTE && !isLastNoteUsed) return LAST_PAD_INDEX;
    return note >= FIRST_PAD_NOTE && note <= FIRST_PAD_NOTE + LAST_PAD_INDEX ? note - FIRST_PAD_NOTE : null;
  }

  function placePad(pad: ProgramPad, index: number | null, reason: PadMove['reason']): boolean {
    if (index === null || placedPads[index] !== null) return false;
    placedPads[index] = pad;
    if (pad.layers.length > 0 && (reason !== 'note' || index !== pad.position)) {
      const fromPad = pad.position === null ? null : getPadLabel(pad.position);
      movedPads.push({
        sampleName: pad.layers[0].sampleName,
        note: pad.note,
        fromPad,
        toPad: getPadLabel(index),
        reason,
      });
    }
    return true;
  }

  const displacedPads = soundingPads.filter((pad) => !placePad(pad, getTargetIndex(pad), 'note'));
  for (const pad of displacedPads) {
    const noteReason = getTargetIndex(pad) === null ? 'invalid-note' : 'duplicate-note';
    const reason = keepsPadPositions ? 'no-pad' : noteReason;
    if (!placePad(pad, pad.position, reason)) placePad(pad, placedPads.indexOf(null), reason);
  }
  // An empty pad in a mute group stops the other pads of that group.
  for (const pad of programPads) {
    if (pad.layers.length === 0 && pad.muteGroup !== 0) placePad(pad, getTargetIndex(pad), 'note');
  }
  return { placedPads, movedPads };
}
