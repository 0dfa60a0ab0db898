import { yieldIfDue } from '@/src/utils/tasks';

import { EVENTS_PER_YIELD } from './midiConstants';
import type { MidiNote, TimedValue } from './readMidiTrack';

/**
 * Lengthens each note that is released while the pedal is down, until the pedal comes up or its key is struck again.
 * `notes` and `changes` belong to one channel and are ordered by time. A pedal that stays down comes up at `endTime`.
 */
export async function applySustainPedal(
  notes: readonly MidiNote[],
  changes: readonly TimedValue<{ isDown: boolean }>[],
  endTime: number,
  signal?: AbortSignal,
): Promise<void> {
  // Times at which the pedal goes down alternate with times at which it comes up.
  const edgeTimes = changes
    .filter(({ value }, index) => value.isDown !== (changes[index - 1]?.value.isDown ?? false))
    .map(({ time }) => time);
  if (edgeTimes.length === 0) return;
  const nextStartTimes: number[] = [];
  let edgeIndex = edgeTimes.length;
  for (let noteIndex = notes.length - 1; noteIndex >= 0; noteIndex--) {
    if (noteIndex % EVENTS_PER_YIELD === 0) await yieldIfDue(signal);
    const note = notes[noteIndex];
    const nextStartTime = nextStartTimes[note.noteNumber] ?? Infinity;
    nextStartTimes[note.noteNumber] = note.startTime;
    if (note.endTime === null) continue;
    while (edgeTimes[edgeIndex - 1] >= note.endTime) edgeIndex--;
    while (edgeTimes[edgeIndex] < note.endTime) edgeIndex++;
    const isPedalDown = edgeIndex % 2 === 1;
    if (isPedalDown) note.endTime = Math.max(note.endTime, Math.min(edgeTimes[edgeIndex] ?? endTime, nextStartTime));
  }
}
