import { useMemo, useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import type { PadEditSession } from '@/src/editor/padEditSession';
import { useSamples } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { getPadName, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getPadColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

/** The props of every panel. A refused change is shown to the user. */
export interface PadEditing extends Omit<PadEditSession, 'deferredChanges'> {
  pad: Pad;
  samples: SampleMap;
  color: string;
  /** The selected layer; −1 for an empty pad. */
  layerIndex: number;
  selectLayer(layerIndex: number): void;
}

function showErrorsOf<Parameters extends unknown[]>(operation: (...parameters: Parameters) => void) {
  return (...parameters: Parameters) => void runAction('Can’t make this change', () => operation(...parameters));
}

/** Edits the selected pad. */
export function usePadEditing(): PadEditing {
  const editor = useEditor();
  const colors = useColors();
  const samples = useSamples();
  const kit = useSelectedKit();
  const padIndex = useSelectedPadIndex();
  const session = useMemo(() => editor.createPadEditSession(kit.id, padIndex), [editor, kit.id, padIndex]);
  const pad = { ...kit.pads[padIndex], ...useStore(session.deferredChanges) };
  const isSilent = pad.muted || pad.layers.length === 0;
  const [layerIndex, selectLayer] = useState(0);
  return {
    pad,
    layerIndex: Math.min(layerIndex, pad.layers.length - 1),
    selectLayer,
    samples,
    color: isSilent ? colors.inactiveWaveform : getPadColor(colors, getPadName(pad, samples), padIndex),
    changePad: showErrorsOf(session.changePad),
    changePlayedFrames: showErrorsOf(session.changePlayedFrames),
    endChange: showErrorsOf(session.endChange),
    commitChange: showErrorsOf(session.commitChange),
  };
}
