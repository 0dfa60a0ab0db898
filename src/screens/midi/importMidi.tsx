import type { Application } from '@/src/application/application';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runPickedFilesTask } from '@/src/components/dialogs/runPickedFilesTask';
import { runTask } from '@/src/components/dialogs/runTask';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { MidiImportOptions, MidiImportReport } from '@/src/edits/midiTracks';
import { readMidiFile } from '@/src/library/projects/importMidi';

import { showPanel } from '../project/showPanel';
import { MidiImportDialog } from './MidiImportDialog';

const REPORT_ROWS: [field: keyof MidiImportReport, title: string, subtitle?: string][] = [
  ['trackCount', 'Tracks added'],
  ['noteCount', 'Notes added'],
  ['sectionCount', 'Sections added'],
  ['transposedNoteCount', 'Notes moved by octaves', 'A pad plays two octaves up and down'],
  ['remappedNoteCount', 'Notes moved to D16', 'Note 35 plays the last pad'],
  ['skippedNoteCount', 'Notes skipped', 'The pads play notes 36 to 99'],
  ['skippedTempoChangeCount', 'Tempo changes skipped', 'A song has one tempo'],
  ['skippedTimeSignatureChangeCount', 'Time signature changes skipped', 'A song has one time signature'],
];

/** Lets the user pick a MIDI file, adds its tracks to the song as one undo step, and shows the report. */
export async function importMidi({ library, services }: Application, editor: ProjectEditor): Promise<void> {
  const sequence = await runPickedFilesTask(
    services,
    { title: 'Reading MIDI', allowsMultiple: false },
    ([file], task) => readMidiFile(library, file, task),
  );
  if (!sequence) return;
  const options = await presentDialog<MidiImportOptions>((close) => (
    <MidiImportDialog editor={editor} sequence={sequence} onClose={close} />
  ));
  if (!options) return;
  const report = await runTask('Importing MIDI', (task) => editor.commands.importMidi(sequence, options, task));
  showPanel(
    'MIDI imported',
    <ListSection>
      {REPORT_ROWS.filter(([field]) => report[field] > 0).map(([field, title, subtitle]) => (
        <ListRow key={field} title={title} subtitle={subtitle} value={String(report[field])} />
      ))}
    </ListSection>,
  );
}
