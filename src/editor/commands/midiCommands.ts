import { addMidiTracks, type MidiImportOptions, type MidiImportReport } from '@/src/edits/midiTracks';
import type { MidiSequence } from '@/src/formats/midi/readMidi';
import { patchState } from '@/src/utils/store';
import type { TaskOptions } from '@/src/utils/tasks';

import type { CommandContext } from './commandContext';

export function createMidiCommands({ history, selection }: CommandContext) {
  return {
    /** Adds the tracks of `sequence` and selects the first of them. */
    async importMidi(
      sequence: MidiSequence,
      options: MidiImportOptions,
      task?: TaskOptions,
    ): Promise<MidiImportReport> {
      let report!: MidiImportReport;
      await history.applyAsyncEdit(async (song) => {
        const result = await addMidiTracks(song, sequence, options, task);
        report = result.report;
        return result.song;
      });
      const { tracks } = history.getState();
      patchState(selection, { trackId: tracks[tracks.length - report.trackCount].id });
      return report;
    },
  };
}
