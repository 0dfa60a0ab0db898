import { setPads } from '@/src/edits/songEdits';
import type { Pad } from '@/src/model/pad';
import { getKit, type Song } from '@/src/model/song';

export function updatePad(song: Song, kitId: string, padIndex: number, changes: Partial<Pad>): Song {
  return setPads(song, kitId, [{ ...getKit(song, kitId).pads[padIndex], ...changes, index: padIndex }]);
}
