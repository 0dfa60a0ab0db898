import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName, promptNumber } from '@/src/components/dialogs/prompts';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { setTrackNotes } from '@/src/edits/notes';
import { updateTrack } from '@/src/edits/songEdits';
import { deleteTrack, duplicateTrack, explodeTrack, moveTrack } from '@/src/edits/trackEdits';
import { getTrackNotes } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { patchState } from '@/src/utils/store';
import { formatCount } from '@/src/utils/text';

import { showTrackSound } from './TrackSoundDialog';

/** Shows the menu of the selected track. */
export function showTrackMenu(editor: ProjectEditor, library: Library): Promise<void> {
  const { applyEdit, getState: getSong } = editor.song;
  const track = editor.getSelectedTrack();
  const { id } = track;
  const trackCount = getSong().tracks.length;
  const number = getSong().tracks.indexOf(track) + 1;
  const noteCount = getTrackNotes(getSong(), id).length;

  function selectTrack(trackNumber: number) {
    const { tracks } = getSong();
    patchState(editor.selection, { trackId: tracks[Math.min(trackNumber, tracks.length) - 1].id });
  }

  function moveToNumber(targetNumber: number | null) {
    if (targetNumber !== null) applyEdit((song) => moveTrack(song, id, targetNumber));
  }

  return showActionMenu(`${track.name} · ${formatCount(noteCount, 'note')}`, [
    {
      label: 'Rename',
      icon: 'edit',
      async onSelect() {
        const name = await promptName('Rename track', track.name);
        if (name !== null) applyEdit((song) => updateTrack(song, id, { name }));
      },
    },
    { label: 'Volume and kit', icon: 'volume', onSelect: () => showTrackSound(editor, track) },
    {
      label: 'Duplicate',
      icon: 'duplicate',
      onSelect() {
        applyEdit((song) => duplicateTrack(song, id));
        selectTrack(number + 1);
      },
    },
    {
      label: 'Explode',
      icon: 'explode',
      isDisabled: noteCount === 0,
      onSelect() {
        applyEdit((song) => explodeTrack(song, id, library.samples.getState().items));
        selectTrack(number + 1);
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
      onSelect: () => applyEdit((song) => setTrackNotes(song, id, [])),
    },
    trackCount > 1 && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect() {
        applyEdit((song) => deleteTrack(song, id));
        selectTrack(number);
        showToast('Track deleted. Undo brings it back.');
      },
    },
  ]);
}
