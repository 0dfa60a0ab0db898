import { useEffect, useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { showTempoDialog } from '@/src/components/tempo/showTempoDialog';
import type { LoopTempo } from '@/src/dsp/tempo';
import type { ParameterTarget } from '@/src/editor/parameters';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { createScreenHistory, type ScreenHistory } from '@/src/editor/screenHistory';
import type { PadScope } from '@/src/edits/padEdits';
import type { LayerParameterName, PadParameterName } from '@/src/edits/padParameters';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { usePadColors } from '@/src/hooks/usePadColors';
import { usePadSamples } from '@/src/hooks/usePadSamples';
import { useSampleTempo } from '@/src/hooks/useSampleTempo';
import { useStore } from '@/src/hooks/useStore';
import { getPadChop, getUncutSample, listChopPads } from '@/src/model/chops';
import type { Pad } from '@/src/model/pad';
import { getSampleSeconds, type SampleMap } from '@/src/model/sample';
import { createStore, patchState } from '@/src/utils/store';

export type ToolId = 'layers' | 'mix' | 'envelope' | 'filter' | 'lfo' | 'loop';

interface PadEditorView {
  toolId: ToolId;
  /** The selected layer; −1 for an empty pad. */
  layerIndex: number;
  editsAllChops: boolean;
}

/** The props of every panel. */
export interface PadEditing extends PadEditorView, Pick<ProjectEditor, 'commands' | 'endGesture'> {
  kitId: string;
  pad: Pad;
  samples: SampleMap;
  color: string;
  /** The number of pads that play chops of this pad's source; 0 if it plays no chop. */
  chopCount: number;
  /** This pad, or all chops of its source. */
  scope: PadScope;
  history: ScreenHistory;
  /** Null for a one-shot. The bars of a chop are counted over its whole source. */
  tempo: LoopTempo | null;
  correctTempo(): void;
  changeView(changes: Partial<PadEditorView>): void;
  /** Applies to `scope` unless `padIndexes` is given. An invalid value is shown to the user. */
  setParameter(name: PadParameterName, value: number, padIndexes?: readonly number[]): void;
  /** Applies to the selected layer of this pad. */
  setLayerParameter(name: LayerParameterName, value: number): void;
}

/** Runs a change that the editor may reject, as for a loop that is too short or sounds that exceed the memory budget. */
export function runPadChange(change: () => void): void {
  void runAction('Can’t make this change', change);
}

/** Edits the selected pad. */
export function usePadEditing(): PadEditing {
  const editor = useEditor();
  const { id: kitId, pads } = useSelectedKit();
  const samples = usePadSamples(pads);
  const pad = pads[useSelectedPadIndex()];
  const [viewStore] = useState(() =>
    createStore<PadEditorView>({ toolId: 'layers', layerIndex: 0, editsAllChops: false }),
  );
  const [history] = useState(() =>
    createScreenHistory(editor.song, editor.history, {
      getView: () => ({ view: viewStore.getState(), padIndex: editor.selection.getState().padIndex }),
      showView({ view, padIndex }) {
        viewStore.setState(view);
        patchState(editor.selection, { padIndex });
      },
    }),
  );
  useEffect(() => history.trackEdits(), [history]);

  const view = useStore(viewStore);
  const layerIndex = Math.min(view.layerIndex, pad.layers.length - 1);
  const chop = getPadChop(pad, samples);
  const chopPads = chop ? listChopPads(pads, chop.sourceId, samples) : [];
  const scope = { kitId, padIndexes: (chop && view.editsAllChops ? chopPads : [pad]).map(({ index }) => index) };
  const applyValue = (target: ParameterTarget, value: number) => runPadChange(() => editor.setParameter(target, value));
  const uncutSample = pad.layers.length > 0 ? getUncutSample(pad.layers[0].sampleId, samples) : undefined;
  const tempo = useSampleTempo(uncutSample, { bpm: pad.sourceBpm });

  function correctTempo() {
    if (!uncutSample) return;
    showTempoDialog({
      editor,
      seconds: getSampleSeconds(uncutSample),
      initialBpm: tempo?.bpm,
      onChange: (sourceBpm) => runPadChange(() => editor.commands.setTempoFit(scope, { sourceBpm })),
    });
  }

  return {
    ...view,
    layerIndex,
    kitId,
    pad,
    samples,
    color: usePadColors(pads)[pad.index],
    chopCount: chopPads.length,
    scope,
    history,
    tempo,
    correctTempo,
    commands: editor.commands,
    endGesture: editor.endGesture,
    changeView: (changes) => patchState(viewStore, changes),
    setParameter: (name, value, padIndexes = scope.padIndexes) =>
      applyValue({ scope: 'pad', kitId, padIndexes, name }, value),
    setLayerParameter: (name, value) =>
      applyValue({ scope: 'layer', kitId, padIndexes: [pad.index], layerIndex, name }, value),
  };
}
