import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptNumber } from '@/src/components/dialogs/prompts';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import { getRepeatTick } from '@/src/edits/noteEdits';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_VELOCITY } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';
import { getStep } from '@/src/sequencing/gridSteps';
import { getNotesInRange } from '@/src/sequencing/notes';
import { getBarNumber, getTickRange } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { formatCount } from '@/src/utils/text';

import { getGridStore, selectNotes, updateGrid } from './gridState';
import { showQuantizeDialog } from './QuantizeDialog';
import { useGridNotes } from './useGridNotes';

/** The pills of the Select tool. */
export function SelectionControls() {
  const editor = useEditor();
  const { song, commands } = editor;
  const gridStore = getGridStore(editor);
  const clipboard = useStore(gridStore, (state) => state.clipboard);
  const { notes, selectedNotes } = useGridNotes(editor);
  const isEmpty = selectedNotes.length === 0;
  const getTrackId = () => editor.getSelectedTrack().id;
  const deleteSelection = () => commands.deleteNotes(getTrackId(), selectedNotes);

  function copySelection() {
    updateGrid(editor, { clipboard: selectedNotes, pasteTick: null });
    showToast('Tap an empty step, then Paste');
  }

  function insertCopies(sourceNotes: readonly NoteEvent[], stepTick: number) {
    selectNotes(editor, commands.pasteNotes(getTrackId(), sourceNotes, stepTick));
    updateGrid(editor, { pasteTick: null, requestedTick: stepTick });
  }

  function pasteClipboard() {
    const { pasteTick, scrollTick } = gridStore.getState();
    insertCopies(clipboard, pasteTick ?? getStep(song.getState().project, scrollTick).startTick);
  }

  async function editVelocity() {
    const value = selectedNotes[0].velocity;
    const velocity = await promptNumber({ title: 'Velocity', value, min: 1, max: MAX_VELOCITY, step: 1 });
    if (velocity !== null) commands.setVelocity(getTrackId(), selectedNotes, velocity);
  }

  function showSelectionMenu() {
    const { project } = song.getState();
    const bar = getBarNumber(gridStore.getState().scrollTick, project.timeSignature);
    const barRange = getTickRange({ fromBar: bar, toBar: bar }, project.timeSignature);
    void showActionMenu(`${formatCount(selectedNotes.length, 'note')} selected`, [
      {
        label: `Select bar ${bar}`,
        icon: 'select',
        onSelect: () => selectNotes(editor, getNotesInRange(notes, barRange)),
      },
      { label: 'Select all', icon: 'grid', onSelect: () => selectNotes(editor, notes) },
      {
        label: 'Duplicate',
        icon: 'duplicate',
        isDisabled: isEmpty,
        onSelect: () => insertCopies(selectedNotes, getRepeatTick(project, selectedNotes)),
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
      <Pill label="Paste" disabled={clipboard.length === 0} onPress={pasteClipboard} />
      <Pill icon="delete" aria-label="Delete notes" disabled={isEmpty} onPress={deleteSelection} />
    </>
  );
}
