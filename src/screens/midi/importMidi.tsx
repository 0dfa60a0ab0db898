import type { Application } from '@/src/application/application';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getMidiTiming, type MidiImportReport } from '@/src/edits/midiTracks';
import type { MidiSequence } from '@/src/formats/midi/readMidi';
import { readMidiFile } from '@/src/library/projects/importMidi';
import { withPickedFiles } from '@/src/library/samples/importAudio';
import type { Project } from '@/src/model/project';

import { showPanel } from '../project/showPanel';

const REPORT_ROWS: [field: keyof MidiImportReport, title: string, subtitle?: string][] = [
  ['trackCount', 'Tracks added'],
  ['noteCount', 'Notes added'],
  ['remappedNoteCount', 'Notes moved to D16', 'Note 35 plays the last pad'],
  ['skippedNoteCount', 'Notes skipped', 'The pads play notes 36 to 99'],
  ['skippedTempoChangeCount', 'Tempo changes skipped', 'A song has one tempo'],
  ['skippedTimeSignatureChangeCount', 'Time signature changes skipped', 'A song has one time signature'],
];

function describeTiming({ bpm, timeSignature: { num, den } }: Project): string {
  return `${bpm} BPM in ${num}/${den}`;
}

/** Resolves with whether to take the file's tempo and time signature, or with null if the user cancels. */
async function requestTimingChoice(project: Project, sequence: MidiSequence): Promise<boolean | null> {
  const projectTiming = describeTiming(project);
  const fileTiming = describeTiming({ ...project, ...getMidiTiming(sequence) });
  if (fileTiming === projectTiming) return false;
  return presentDialog<boolean>((close) => (
    <Dialog
      title="Use the file’s tempo?"
      message="Its tempo and time signature would apply to the whole song."
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: `Keep ${projectTiming}`, variant: 'secondary', onPress: () => close(false) },
        { label: `Use ${fileTiming}`, onPress: () => close(true) },
      ]}
    />
  ));
}

/** Lets the user pick a MIDI file, adds its tracks to the song as one undo step, and shows the report. */
export async function importMidi({ library, services }: Application, editor: ProjectEditor): Promise<void> {
  const sequence = await withPickedFiles(services, false, ([file]) =>
    runTask('Reading MIDI', (task) => readMidiFile(library, file, task)),
  );
  if (!sequence) return;
  const usesFileTiming = await requestTimingChoice(editor.song.getState().project, sequence);
  if (usesFileTiming === null) return;
  const report = await runTask('Importing MIDI', (task) => editor.commands.importMidi(sequence, usesFileTiming, task));
  showPanel(
    'MIDI imported',
    <ListSection>
      {REPORT_ROWS.filter(([field]) => report[field] > 0).map(([field, title, subtitle]) => (
        <ListRow key={field} title={title} subtitle={subtitle} value={String(report[field])} />
      ))}
    </ListSection>,
  );
}
