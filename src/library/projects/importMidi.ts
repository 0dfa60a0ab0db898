import { addMidiTracks, type MidiImportReport } from '@/src/edits/midiTracks';
import { readMidi, type MidiSequence } from '@/src/formats/midi/readMidi';
import { createName } from '@/src/model/names';
import { createSong, type Song } from '@/src/model/song';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { splitExtension } from '@/src/utils/fileNames';
import { withResource, type TaskOptions } from '@/src/utils/tasks';
import { formatByteCount } from '@/src/utils/text';

/** About 300,000 notes. */
const MAX_MIDI_BYTES = 2e6;

export function readMidiFile({ fileSystem }: Library, file: PickedFile, task?: TaskOptions): Promise<MidiSequence> {
  return withResource(fileSystem.openReader(file.path), async (reader) => {
    if (reader.byteCount > MAX_MIDI_BYTES) {
      throw new UserError(
        'midi-too-large',
        `This file is ${formatByteCount(reader.byteCount)}. Chopwax imports MIDI files of up to ${formatByteCount(MAX_MIDI_BYTES)}.`,
      );
    }
    return readMidi(await reader.readBytes(0, reader.byteCount), task);
  });
}

/** Returns a new, unstored song with the tracks, timing and sections of a MIDI file. A melody plays on pad A01. */
export async function importMidiAsSong(
  library: Library,
  file: PickedFile,
  isMelody: boolean,
): Promise<{ song: Song; report: MidiImportReport }> {
  const song = createSong(createName(splitExtension(file.name).baseName));
  const melodyPad = isMelody ? { kitId: song.project.kitId, padIndex: 0 } : undefined;
  return addMidiTracks(song, await readMidiFile(library, file), { usesFileTiming: true, melodyPad });
}
