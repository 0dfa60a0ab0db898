import { useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getMidiTiming, isBlankSong } from '@/src/edits/midiStructure';
import type { MidiImportOptions } from '@/src/edits/midiTracks';
import type { MidiSequence } from '@/src/formats/midi/readMidi';
import { useSamples } from '@/src/hooks/useApplication';
import { getPadLabel, getPadName } from '@/src/model/pad';
import type { Project } from '@/src/model/project';
import { getKit } from '@/src/model/song';
import { sumBy } from '@/src/utils/math';
import { formatCount } from '@/src/utils/text';

interface MidiImportDialogProps {
  editor: ProjectEditor;
  sequence: MidiSequence;
  /** Receives null if the user cancels. */
  onClose(options: MidiImportOptions | null): void;
}

const formatMeter = ({ num, den }: { num: number; den: number }) => `${num}/${den}`;
const describeTiming = ({ bpm, timeSignature }: Project) => `${bpm} BPM in ${formatMeter(timeSignature)}`;

/** The initial choices change nothing that the song already has. */
export function MidiImportDialog({ editor, sequence, onClose }: MidiImportDialogProps) {
  const samples = useSamples();
  const song = editor.song.getState();
  const [usesFileTiming, setUsesFileTiming] = useState(() => isBlankSong(song));
  const [isMelody, setIsMelody] = useState(false);

  const melodyPad = { kitId: editor.getSelectedTrack().kitId, padIndex: editor.selection.getState().padIndex };
  const pad = getKit(song, melodyPad.kitId).pads[melodyPad.padIndex];
  const fileProject = { ...song.project, ...getMidiTiming(song, sequence) };
  const songMeter = formatMeter(fileProject.timeSignature);
  const fileMeter = formatMeter(sequence.timeSignatures[0]?.value ?? fileProject.timeSignature);
  const noteCount = sumBy(sequence.channels, ({ notes }) => notes.length);
  const content = `${formatCount(noteCount, 'note')} on ${formatCount(sequence.channels.length, 'channel')}.`;

  return (
    <Dialog
      title="Import MIDI"
      message={
        fileMeter === songMeter ? content : `${content} The file is in ${fileMeter}; your song stays in ${songMeter}.`
      }
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => onClose(null) },
        { label: 'Import', onPress: () => onClose({ usesFileTiming, ...(isMelody && { melodyPad }) }) },
      ]}
    >
      <ListSection>
        <SwitchRow
          title={`Play as a melody on ${getPadLabel(pad.index)}`}
          subtitle={
            isMelody
              ? `${pad.layers.length > 0 ? getPadName(pad, samples) : 'This pad'} plays every note at its pitch.`
              : 'While this is off, each note plays its own pad, as drums do.'
          }
          isOn={isMelody}
          onChange={setIsMelody}
        />
        {describeTiming(fileProject) !== describeTiming(song.project) && (
          <SwitchRow
            title={`Use ${describeTiming(fileProject)}`}
            subtitle={`The whole song ${usesFileTiming ? 'changes from' : 'stays at'} ${describeTiming(song.project)}.`}
            isOn={usesFileTiming}
            onChange={setUsesFileTiming}
          />
        )}
      </ListSection>
    </Dialog>
  );
}
