import { editPads, type PadScope } from '@/src/edits/padEdits';
import {
  setLayerParameter,
  setPadParameter,
  type LayerParameterName,
  type PadParameterName,
} from '@/src/edits/padParameters';
import { updateProject } from '@/src/edits/songEdits';
import type { Song } from '@/src/model/song';

/** The value that a continuous control changes. The controls of a track are `ControlTarget`s. */
export type ParameterTarget =
  | { scope: 'project'; name: 'bpm' | 'swing' | 'lengthBars' }
  | { scope: 'timeSignature'; name: 'num' }
  | (PadScope & { scope: 'pad'; name: PadParameterName })
  | (PadScope & { scope: 'layer'; layerIndex: number; name: LayerParameterName })
  | { scope: 'reverb'; name: 'decaySeconds' }
  | { scope: 'delay'; name: 'feedback' };

export function applyParameter(song: Song, target: ParameterTarget, value: number): Song {
  const changes = { [target.name]: value };
  switch (target.scope) {
    case 'project':
      return updateProject(song, changes);
    case 'timeSignature':
    case 'reverb':
    case 'delay':
      return updateProject(song, { [target.scope]: { ...song.project[target.scope], ...changes } });
    case 'pad':
      return editPads(song, target, (pad) => setPadParameter(pad, target.name, value));
    case 'layer':
      return editPads(song, target, (pad) => setLayerParameter(pad, target.layerIndex, target.name, value));
  }
}
