import { findPadInUsedBank } from '@/src/model/kit';
import type { Track } from '@/src/model/project';
import { getKit, type Song } from '@/src/model/song';

/** What the screens of a project have in common. It is neither stored nor undoable. */
export interface Selection {
  /** May name a deleted track; resolve it with `getSelectedTrack`. */
  trackId: string;
  /** Also determines the visible bank. */
  padIndex: number;
}

export function createInitialSelection(song: Song): Selection {
  const [{ id: trackId, kitId }] = song.tracks;
  return { trackId, padIndex: findPadInUsedBank(getKit(song, kitId), 0) };
}

export function getSelectedTrack(song: Song, trackId: string): Track {
  return song.tracks.find((track) => track.id === trackId) ?? song.tracks[song.tracks.length - 1];
}
