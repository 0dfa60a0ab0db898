import { addTrack, clearSolo, updateTrack } from '@/src/edits/songEdits';
import { deleteTrack, duplicateTrack, explodeTrack, moveTrack, renameTrack, setTrackKit } from '@/src/edits/trackEdits';
import type { Song } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

import { bindEdit, type CommandContext } from './commandContext';

export function createTrackCommands({ history, selection, library }: CommandContext) {
  const changeTrack = bindEdit(history.applyEdit, updateTrack);
  const getTrackIndex = (trackId: string) => history.getState().tracks.findIndex(({ id }) => id === trackId);

  /** Applies `edit`, then selects the track at `trackIndex`, or the last track. */
  function editAndSelect(trackIndex: number, edit: (song: Song) => Song): void {
    history.applyEdit(edit);
    const { tracks } = history.getState();
    patchState(selection, { trackId: tracks[Math.min(trackIndex, tracks.length - 1)].id });
  }

  return {
    addTrack: () => editAndSelect(Infinity, addTrack),
    duplicateTrack: (trackId: string) =>
      editAndSelect(getTrackIndex(trackId) + 1, (song) => duplicateTrack(song, trackId)),
    explodeTrack: (trackId: string) =>
      editAndSelect(getTrackIndex(trackId) + 1, (song) =>
        explodeTrack(song, trackId, library.samples.getState().items),
      ),
    deleteTrack: (trackId: string) => editAndSelect(getTrackIndex(trackId), (song) => deleteTrack(song, trackId)),
    moveTrack: bindEdit(history.applyEdit, moveTrack),
    renameTrack: bindEdit(history.applyEdit, renameTrack),
    setTrackMuted: (trackId: string, muted: boolean) => changeTrack(trackId, { muted }),
    setTrackSolo: (trackId: string, solo: boolean) => changeTrack(trackId, { solo }),
    clearSolo: bindEdit(history.applyEdit, clearSolo),
    setTrackKit: bindEdit(history.applyEdit, setTrackKit),
  };
}
