import { replaceLayerSample } from '@/src/edits/padEdits';
import { setPads, updatePad } from '@/src/edits/songEdits';
import { createSamplePad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { getKit } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

import { bindEdit, type CommandContext } from './commandContext';

export function createPadCommands({ history, selection, library }: CommandContext) {
  const replacePads = bindEdit(history.applyEdit, setPads);
  return {
    replacePads,
    /** Puts `sample` on a pad with default settings and selects that pad. */
    assignSample(kitId: string, padIndex: number, sample: Sample): void {
      replacePads(kitId, [createSamplePad(padIndex, sample)]);
      patchState(selection, { padIndex });
    },
    replaceLayerSample: (kitId: string, padIndex: number, layerIndex: number, sampleId: string) =>
      history.applyEdit((song) => {
        const pad = getKit(song, kitId).pads[padIndex];
        return setPads(song, kitId, [replaceLayerSample(pad, layerIndex, sampleId, library.samples.getState().items)]);
      }),
    setPadMuted: (kitId: string, padIndex: number, muted: boolean) =>
      history.applyEdit((song) => updatePad(song, kitId, padIndex, { muted })),
  };
}
