import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName, promptNumber } from '@/src/components/dialogs/prompts';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getTrackNotes } from '@/src/model/song';
import { formatCount } from '@/src/utils/text';

import { showCopyBarsDialog } from '../sequencer/CopyBarsDialog';
import { showTrackKit } from './TrackKitDialog';

/** Shows the menu of the selected track. */
export function showTrackMenu(editor: ProjectEditor): Promise<void> {
  const { commands } = editor;
  const getSong = editor.song.getState;
  const track = editor.getSelectedTrack();
  const { id } = track;
  const trackCount = getSong().tracks.length;
  const number = getSong().tracks.indexOf(track) + 1;
  const noteCount = getTrackNotes(getSong(), id).length;

  function moveToNumber(targetNumber: number | null) {
    if (targetNumber !== null) commands.moveTrack(id, targetNumber);
  }

  return showActionMenu(`${track.name} · ${formatCount(noteCount, 'note')}`, [
    {
      label: 'Rename',
      icon: 'edit',
      async onSelect() {
        const name = await promptName('Rename track', track.name);
        if (name !== null) commands.renameTrack(id, name);
      },
    },
    { label: 'Kit', icon: 'kits', onSelect: () => showTrackKit(editor, track) },
    {
      label: 'Copy to other bars',
      icon: 'loop',
      isDisabled: noteCount === 0,
      onSelect: () => showCopyBarsDialog(editor),
    },
    {
      label: 'Duplicate',
      icon: 'duplicate',
      onSelect: () => commands.duplicateTrack(id),
    },
    {
      label: 'Explode',
      icon: 'explode',
      isDisabled: noteCount === 0,
      onSelect() {
        commands.explodeTrack(id);
        showToast(`Added ${formatCount(getSong().tracks.length - trackCount, 'track')} and muted the original`);
      },
    },
    number > 1 && { label: 'Move up', icon: 'arrowUp', onSelect: () => moveToNumber(number - 1) },
    number < trackCount && { label: 'Move down', icon: 'arrowDown', onSelect: () => moveToNumber(number + 1) },
    trackCount > 3 && {
      label: 'Move to position',
      icon: 'normalize',
      onSelect: async () =>
        moveToNumber(await promptNumber({ title: 'Track position', value: number, min: 1, max: trackCount, step: 1 })),
    },
    {
      label: 'Clear notes',
      icon: 'erase',
      isDisabled: noteCount === 0,
      onSelect: () => commands.clearTrackNotes(id),
    },
    trackCount > 1 && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect() {
        commands.deleteTrack(id);
        showToast('Track deleted. Undo brings it back.');
      },
    },
  ]);
}
