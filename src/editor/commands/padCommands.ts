import type { SampleEdit } from '@/src/dsp/sampleEdit';
import { applyChops } from '@/src/edits/chopEdits';
import type { ChopPlan } from '@/src/edits/chopLayout';
import {
  addLayer,
  assignEditedSample,
  correctUnfittedPads,
  editPads,
  removeLayer,
  replaceLayerSample,
  setFilterType,
  setLoopMode,
  type PadScope,
} from '@/src/edits/padEdits';
import { setPads } from '@/src/edits/songEdits';
import { withStoredChops } from '@/src/library/samples/applySlices';
import { createEmptyPad, createSamplePad, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { patchState } from '@/src/utils/store';
import type { TaskOptions } from '@/src/utils/tasks';

import { bindEdit, type CommandContext } from './commandContext';

export function createPadCommands({ history, selection, library }: CommandContext) {
  const getSamples = () => library.samples.getState().items;
  const replacePads = bindEdit(history.applyEdit, setPads);
  const changePads = bindEdit(history.applyEdit, editPads);
  const changePad = (kitId: string, padIndex: number, editPad: (pad: Pad) => Pad) =>
    changePads({ kitId, padIndexes: [padIndex] }, editPad);
  const updatePads = (scope: PadScope, changes: Partial<Pad>) => changePads(scope, (pad) => ({ ...pad, ...changes }));

  return {
    replacePads,
    /** Puts `sample` on a pad with default settings and selects that pad. */
    assignSample(kitId: string, padIndex: number, sample: Sample): void {
      replacePads(kitId, [createSamplePad(padIndex, sample)]);
      patchState(selection, { padIndex });
    },
    /** Stores the slices of `plan`, puts them on their pads and selects the first. */
    applySlices: (plan: ChopPlan, task: TaskOptions = {}) =>
      withStoredChops(library, plan, task, (chops, samples) => {
        history.applyEdit((song) => applyChops(song, plan, chops, samples));
        patchState(selection, { padIndex: plan.startPadIndex });
      }),
    renamePad: (kitId: string, padIndex: number, name: string) =>
      changePad(kitId, padIndex, (pad) => ({ ...pad, name })),
    pastePad: (kitId: string, padIndex: number, copiedPad: Pad) => changePad(kitId, padIndex, () => copiedPad),
    setPadMuted: (kitId: string, padIndex: number, muted: boolean) =>
      updatePads({ kitId, padIndexes: [padIndex] }, { muted }),

    addLayer: (kitId: string, padIndex: number, sample: Sample) =>
      changePad(kitId, padIndex, (pad) => addLayer(pad, sample)),
    removeLayer: (kitId: string, padIndex: number, layerIndex: number) =>
      changePad(kitId, padIndex, (pad) => removeLayer(pad, layerIndex, getSamples())),
    replaceLayerSample: (kitId: string, padIndex: number, layerIndex: number, sampleId: string) =>
      changePad(kitId, padIndex, (pad) => replaceLayerSample(pad, layerIndex, sampleId, getSamples())),
    assignEditedSample: (
      kitId: string,
      padIndex: number,
      layerIndex: number,
      sample: Sample,
      edit: SampleEdit,
      sourceBpm: number | undefined,
    ) => changePad(kitId, padIndex, (pad) => assignEditedSample(pad, layerIndex, sample, edit, sourceBpm)),

    clearPads: (scope: PadScope) => changePads(scope, ({ index }) => createEmptyPad(index)),
    setPadsMuted: (scope: PadScope, muted: boolean) => updatePads(scope, { muted }),
    setVoiceMode: (scope: PadScope, voiceMode: Pad['voiceMode']) => updatePads(scope, { voiceMode }),
    setPlayMode: (scope: PadScope, playMode: Pad['playMode']) => updatePads(scope, { playMode }),
    setTempoFit: (scope: PadScope, fit: { sourceBpm: number; tempoMode?: Pad['tempoMode'] }) => updatePads(scope, fit),
    correctUnfittedPads: bindEdit(history.applyEdit, correctUnfittedPads),
    setLoopMode: (scope: PadScope, loopMode: Pad['loopMode']) =>
      changePads(scope, (pad) => setLoopMode(pad, loopMode, getSamples())),
    setFilterType: (scope: PadScope, type: Pad['filter']['type']) =>
      changePads(scope, (pad) => setFilterType(pad, type)),
    setLfoOptions: (scope: PadScope, options: Partial<Pick<Pad['lfo'], 'shape' | 'target' | 'sync'>>) =>
      changePads(scope, (pad) => ({ ...pad, lfo: { ...pad.lfo, ...options } })),
  };
}
