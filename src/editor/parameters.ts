import { updateProject, updateTrack } from '@/src/edits/songEdits';
import type { Song } from '@/src/model/song';

/** The value that a continuous control changes. */
export type ParameterTarget =
  | { scope: 'project'; name: 'bpm' | 'swing' | 'lengthBars' }
  | { scope: 'timeSignature'; name: 'num' }
  | { scope: 'track'; trackId: string; name: 'volume' };

export function applyParameter(song: Song, target: ParameterTarget, value: number): Song {
  const changes = { [target.name]: value };
  switch (target.scope) {
    case 'project':
      return updateProject(song, changes);
    case 'timeSignature':
      return updateProject(song, { timeSignature: { ...song.project.timeSignature, ...changes } });
    case 'track':
      return updateTrack(song, target.trackId, changes);
  }
}
