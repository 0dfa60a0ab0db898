import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptNumber } from '@/src/components/dialogs/prompts';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import { createNoteClip, getClipBars, getRepeatTick, type NoteClip } from '@/src/edits/noteClips';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_VELOCITY } from '@/src/model/limits';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { getStep } from '@/src/sequencing/gridSteps';
import { countBars, getBarNumber } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { formatCount } from '@/src/utils/text';

import { showCopyBarsDialog } from './CopyBarsDialog';
import { getGridStore, getViewBar, selectNotes, updateGrid } from './gridState';
import { showNoteDialog } from './NoteDialog';
import { showQuantizeDialog } from './QuantizeDialog';
import { useGridNotes } from './useGridNotes';

/** The pills of the Select tool. */
export function SelectionControls() {
  const editor = useEditor();
  const { song, commands, transport } = editor;
  const gridStore = getGridStore(editor);
  const clipboard = useStore(gridStore, (state) => state.clipboard);
  const { notes, selectedNotes } = useGridNotes(editor);
  const isEmpty = selectedNotes.length === 0;
  const getTrackId = () => editor.getSelectedTrack().id;
  const deleteSelection = () => commands.deleteNotes(getTrackId(), selectedNotes);
  const createClip = () => createNoteClip(song.getState().project, selectedNotes, gridStore.getState().selectedBars);

  /** A step that was marked before copying is forgotten, unless the playhead was set there. */
  function copySelection() {
    const { pasteTick } = gridStore.getState();
    updateGrid(editor, {
      clipboard: createClip(),
      pasteTick: pasteTick === transport.getStartTick() ? pasteTick : null,
    });
    showToast('Tap the ruler or an empty step, then Paste');
  }

  function insertCopies(clip: NoteClip, stepTick: number) {
    const copies = commands.pasteNotes(getTrackId(), clip, stepTick);
    const { project } = song.getState();
    const fromBar = getBarNumber(stepTick, project.timeSignature);
    const bars = { fromBar, toBar: fromBar + countBars(getClipBars(project, clip)) - 1 };
    selectNotes(editor, copies, clip.isWholeBars ? bars : null);
    updateGrid(editor, { pasteTick: null, requestedTick: stepTick });
  }

  /** The piano roll pastes the notes of one pad onto its own, and gives way to the step grid for several pads. */
  function pasteClip(clip: NoteClip) {
    if (
      clip.notes.some((note) => note.padIndex !== clip.notes[0].padIndex) &&
      gridStore.getState().viewMode === 'roll'
    ) {
      updateGrid(editor, { viewMode: 'steps' });
    }
    const { pasteTick, scrollTick, viewMode } = gridStore.getState();
    const { padIndex } = editor.selection.getState();
    const clipNotes = viewMode === 'roll' ? clip.notes.map((note) => ({ ...note, padIndex })) : clip.notes;
    insertCopies({ ...clip, notes: clipNotes }, pasteTick ?? getStep(song.getState().project, scrollTick).startTick);
  }

  async function editVelocity() {
    const value = selectedNotes[0].velocity;
    const velocity = await promptNumber({ title: 'Velocity', value, min: 1, max: MAX_VELOCITY, step: 1 });
    if (velocity !== null) commands.setVelocity(getTrackId(), selectedNotes, velocity);
  }

  function showSelectionMenu() {
    const { project } = song.getState();
    const bar = getViewBar(editor);
    const bars = { fromBar: bar, toBar: bar };
    void showActionMenu(`${formatCount(selectedNotes.length, 'note')} selected`, [
      {
        label: `Select bar ${bar}`,
        icon: 'select',
        onSelect: () => selectNotes(editor, getBarNotes(project, notes, bars), bars),
      },
      { label: 'Select all', icon: 'grid', onSelect: () => selectNotes(editor, notes) },
      {
        label: 'Duplicate',
        icon: 'duplicate',
        isDisabled: isEmpty,
        onSelect: () => insertCopies(createClip(), getRepeatTick(project, createClip())),
      },
      {
        label: 'Copy to other bars',
        icon: 'loop',
        onSelect: () => showCopyBarsDialog(editor, isEmpty ? undefined : getClipBars(project, createClip())),
      },
      {
        label: 'Transpose, move, resize',
        icon: 'normalize',
        isDisabled: notes.length === 0,
        onSelect: () => showNoteDialog(editor),
      },
      { label: 'Velocity', icon: 'volume', isDisabled: isEmpty, onSelect: editVelocity },
      { label: 'Quantize', icon: 'metronome', onSelect: () => showQuantizeDialog(editor) },
      {
        label: 'Cut',
        icon: 'cut',
        isDisabled: isEmpty,
        onSelect() {
          copySelection();
          deleteSelection();
        },
      },
    ]);
  }

  return (
    <>
      <Pill
        icon="more"
        label={isEmpty ? undefined : String(selectedNotes.length)}
        aria-label={`Selection: ${formatCount(selectedNotes.length, 'note')}`}
        onPress={showSelectionMenu}
        style={layout.shrink}
      />
      <Pill label="Copy" disabled={isEmpty} onPress={copySelection} />
      <Pill label="Paste" disabled={!clipboard} onPress={() => clipboard && pasteClip(clipboard)} />
      <Pill icon="delete" aria-label="Delete notes" disabled={isEmpty} onPress={deleteSelection} />
    </>
  );
}
