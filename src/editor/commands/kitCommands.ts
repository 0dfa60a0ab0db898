import { replaceKit } from '@/src/edits/songEdits';
import { copyKitToTrack } from '@/src/edits/trackEdits';
import { getSampleIds, type Kit } from '@/src/model/kit';

import type { CommandContext } from './commandContext';

export function createKitCommands({ history, library }: CommandContext) {
  return {
    /** Replaces the song's kit `kitId` with a copy of `kit`. */
    async loadKit(kitId: string, kit: Kit): Promise<void> {
      await library.samples.loadItems(getSampleIds([kit]));
      history.applyEdit((song) => replaceKit(song, kitId, kit));
    },
    /** Adds a copy of `kit` to the song, for one track only. */
    async loadKitForTrack(trackId: string, kit: Kit): Promise<void> {
      await library.samples.loadItems(getSampleIds([kit]));
      history.applyEdit((song) => copyKitToTrack(song, trackId, kit));
    },
  };
}
