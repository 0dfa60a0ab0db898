import { replaceKit } from '@/src/edits/songEdits';
import { copyKitToTrack } from '@/src/edits/trackEdits';
import { findPadInUsedBank, getSampleIds, type Kit } from '@/src/model/kit';
import { getKit, type Song } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

import { getSelectedTrack } from '../selection';
import type { CommandContext } from './commandContext';

export function createKitCommands({ history, selection, library }: CommandContext) {
  /** Applies `edit`, which adds `kit` to the song, and shows a bank that holds sounds. */
  async function applyKitEdit(kit: Kit, edit: (song: Song) => Song): Promise<void> {
    await library.samples.loadItems(getSampleIds([kit]));
    history.applyEdit(edit);
    const song = history.getState();
    const { trackId, padIndex } = selection.getState();
    const selectedKit = getKit(song, getSelectedTrack(song, trackId).kitId);
    patchState(selection, { padIndex: findPadInUsedBank(selectedKit, padIndex) });
  }

  return {
    /** Replaces the song's kit `kitId` with a copy of `kit`. */
    loadKit: (kitId: string, kit: Kit) => applyKitEdit(kit, (song) => replaceKit(song, kitId, kit)),
    /** Adds a copy of `kit` to the song, for one track only. */
    loadKitForTrack: (trackId: string, kit: Kit) => applyKitEdit(kit, (song) => copyKitToTrack(song, trackId, kit)),
  };
}
