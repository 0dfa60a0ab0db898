import type { MidiSequence } from '@/src/formats/midi/readMidi';
import { MAX_BPM, MIN_BPM } from '@/src/model/limits';
import { createUniqueName } from '@/src/model/names';
import { timeSignatureSchema, type Project, type Section } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getBarTicks } from '@/src/sequencing/ticks';
import { clamp, roundToMultiple } from '@/src/utils/math';
import { createUuid } from '@/src/utils/uuid';

/** Tests whether `song` has nothing that the meter, length and sections of a file could change or silence. */
export function isBlankSong(song: Song): boolean {
  return song.project.sections.length === 0 && song.tracks.every(({ id }) => getTrackNotes(song, id).length === 0);
}

/**
 * Returns the timing that `song` can take from a file: its first tempo, clamped to the app's range, and for a blank song
 * its first time signature, if the app supports it.
 */
export function getMidiTiming(
  song: Song,
  { tempos, timeSignatures }: MidiSequence,
): Partial<Pick<Project, 'bpm' | 'timeSignature'>> {
  const timeSignature = timeSignatureSchema.safeParse(timeSignatures[0]?.value).data;
  return {
    ...(tempos.length > 0 && { bpm: roundToMultiple(clamp(tempos[0].value, MIN_BPM, MAX_BPM), 0.01) }),
    ...(timeSignature && isBlankSong(song) && { timeSignature }),
  };
}

/** Returns the number of bars before the bar line that is nearest to `time`, which is in the file's ticks. */
export function countMidiBars({ tickScale }: MidiSequence, { timeSignature }: Project, time: number): number {
  return Math.round((time * tickScale) / getBarTicks(timeSignature));
}

/** Returns a section for each marker inside the song. Unless the file states its length, it ends at the next marker. */
export function listMidiSections(sequence: MidiSequence, project: Project): Section[] {
  const getBar = (time: number) => countMidiBars(sequence, project, time) + 1;
  const names: string[] = [];
  return sequence.markers.flatMap(({ time, value: { name, barCount } }, index, markers) => {
    const fromBar = getBar(time);
    const nextBar = barCount === undefined ? getBar(markers[index + 1]?.time ?? Infinity) : fromBar + barCount;
    const toBar = Math.min(nextBar - 1, project.lengthBars);
    if (toBar < fromBar) return [];
    const uniqueName = createUniqueName(name, names);
    names.push(uniqueName);
    return { id: createUuid(), name: uniqueName, fromBar, toBar };
  });
}
