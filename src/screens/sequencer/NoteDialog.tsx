import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { NoteOffset } from '@/src/edits/noteEdits';
import { useSamples } from '@/src/hooks/useApplication';
import type { NoteEvent, Project } from '@/src/model/project';
import { getKit } from '@/src/model/song';
import { getStepTicks } from '@/src/sequencing/gridSteps';
import { formatPitch, SEMITONES_PER_OCTAVE } from '@/src/sequencing/keyLayout';
import { findFirstNoteIndex } from '@/src/sequencing/notes';
import { getBarNumber, getBarTicks } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { roundToMultiple } from '@/src/utils/math';
import { formatCount } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';
import { useProjectSettings } from '../project/useProjectSettings';
import { getGridNotes, getGridStore, getSelectedNotes, selectNotes, updateGrid } from './gridState';
import { auditionRow } from './gridTouches';
import { describePad } from './PadRow';
import { useGridNotes } from './useGridNotes';

const VELOCITY_STEP = 8;

interface StepperRowProps {
  title: string;
  value?: string;
  /** The names of the − and + buttons. */
  labels: [string, string];
  onStep(direction: number): void;
}

function StepperRow({ title, value, labels, onStep }: StepperRowProps) {
  return (
    <ListRow title={title} value={value}>
      <Pill icon="remove" aria-label={labels[0]} onPress={() => onStep(-1)} />
      <Pill icon="add" aria-label={labels[1]} onPress={() => onStep(1)} />
    </ListRow>
  );
}

function describeTiming(project: Project, { tick, durationTicks }: NoteEvent) {
  const countSteps = (ticks: number) => roundToMultiple(ticks / getStepTicks(project), 0.1);
  const step = roundToMultiple(countSteps(tick % getBarTicks(project.timeSignature)) + 1, 0.1);
  return {
    bar: getBarNumber(tick, project.timeSignature),
    step,
    length: formatCount(countSteps(durationTicks), 'step'),
  };
}

/** Scrolls to the first selected note and sounds it. */
function presentSelection(editor: ProjectEditor): void {
  const [note] = getSelectedNotes(editor);
  updateGrid(editor, { requestedTick: note.tick });
  auditionRow(editor, note, note.velocity);
}

function NoteControls({ editor }: { editor: ProjectEditor }) {
  const { commands } = editor;
  const samples = useSamples();
  const project = useProjectSettings(editor);
  const { notes, selectedNotes } = useGridNotes(editor);
  const track = editor.getSelectedTrack();
  const note = selectedNotes.at(0);
  if (!note) {
    return (
      <AppText color="secondaryText" isCentered>
        Record or add some notes first.
      </AppText>
    );
  }
  const { bar, step, length } = describeTiming(project, note);
  const pad = getKit(editor.song.getState(), track.kitId).pads[note.padIndex];
  const subject = selectedNotes.length > 1 ? `${selectedNotes.length} notes from` : `${describePad(pad, samples)} in`;
  const previousNote = notes[notes.indexOf(note) - 1];
  const nextNote = notes[notes.indexOf(selectedNotes[selectedNotes.length - 1]) + 1];

  function selectNote(otherNote: NoteEvent) {
    selectNotes(editor, [otherNote]);
    presentSelection(editor);
  }

  function offsetSelection(offset: NoteOffset) {
    commands.offsetNotes(track.id, selectedNotes, offset);
    presentSelection(editor);
  }

  function deleteSelection() {
    commands.deleteNotes(track.id, selectedNotes);
    selectNearestNote(editor, selectedNotes[0].tick);
  }

  return (
    <ListSection>
      <View style={[layout.row, layout.inset]}>
        <Pill
          icon="chevronLeft"
          aria-label="Previous note"
          disabled={!previousNote}
          onPress={() => selectNote(previousNote)}
        />
        <View role="status" aria-live="polite" accessible style={layout.fill}>
          <AppText variant="footnote" isCentered numberOfLines={2}>
            {`${subject} bar ${bar}, step ${step}, pitch ${formatPitch(note.pitch)}`}
          </AppText>
        </View>
        <Pill icon="chevronRight" aria-label="Next note" disabled={!nextNote} onPress={() => selectNote(nextNote)} />
      </View>
      <StepperRow
        title="Pitch"
        value={formatPitch(note.pitch)}
        labels={['Semitone down', 'Semitone up']}
        onStep={(semitones) => offsetSelection({ semitones })}
      />
      <StepperRow
        title="Octave"
        labels={['Octave down', 'Octave up']}
        onStep={(direction) => offsetSelection({ semitones: direction * SEMITONES_PER_OCTAVE })}
      />
      <StepperRow
        title="Step"
        value={String(step)}
        labels={['Earlier', 'Later']}
        onStep={(stepCount) => offsetSelection({ stepCount })}
      />
      <StepperRow
        title="Length"
        value={length}
        labels={['Shorter', 'Longer']}
        onStep={(direction) =>
          commands.resizeNotes(
            track.id,
            selectedNotes,
            note.tick + note.durationTicks + direction * getStepTicks(project),
          )
        }
      />
      <StepperRow
        title="Velocity"
        value={String(note.velocity)}
        labels={['Softer', 'Louder']}
        onStep={(direction) => commands.offsetVelocity(track.id, selectedNotes, direction * VELOCITY_STEP)}
      />
      <ListRow title="Delete" titleColor="destructive" onPress={deleteSelection} />
    </ListSection>
  );
}

/** Selects the first note from `tick`, or else the last note. */
function selectNearestNote(editor: ProjectEditor, tick: number): void {
  const notes = getGridNotes(editor);
  const index = Math.min(findFirstNoteIndex(notes, tick), notes.length - 1);
  selectNotes(editor, notes.slice(index, index + 1));
}

/** Edits the selection, or one note after another, with buttons that also work with a screen reader or a keyboard. */
export function showNoteDialog(editor: ProjectEditor): void {
  if (getSelectedNotes(editor).length === 0) selectNearestNote(editor, getGridStore(editor).getState().scrollTick);
  updateGrid(editor, { tool: 'select' });
  showPanel('Edit notes', <NoteControls editor={editor} />);
}
