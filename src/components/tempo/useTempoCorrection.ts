import { useState } from 'react';

import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useSampleTempo } from '@/src/hooks/useSampleTempo';
import { useStore } from '@/src/hooks/useStore';
import { updateSample } from '@/src/library/samples/updateSample';
import type { Sample } from '@/src/model/sample';

import { runAction } from '../dialogs/dialogs';
import { showTempoDialog } from './showTempoDialog';

/**
 * The tempo of `range` of a sample, and the dialog that stores a correction with the sample. `padBpm` takes precedence
 * over the sample's tempo until the first correction. `chosenBpm` is the latest of the two, and never an estimate.
 * `fallbackBpm` is used in place of an estimate.
 */
export function useTempoCorrection(
  { id, sampleRate }: Sample,
  range: FrameRange,
  padBpm?: number,
  fallbackBpm?: number,
) {
  const { samples } = useApplication().library;
  const editor = useEditor();
  const [chosenBpm, setChosenBpm] = useState(padBpm);
  const sample = useStore(samples, ({ items }) => items.get(id));
  const tempo = useSampleTempo(sample, { range, bpm: chosenBpm ?? (sample?.isOneShot ? undefined : fallbackBpm) });

  function saveTempo(nextBpm?: number) {
    setChosenBpm(nextBpm);
    void runAction('Couldn’t save the tempo', () => {
      editor.commands.correctUnfittedPads(id, nextBpm);
      return updateSample(samples, id, { bpm: nextBpm, isOneShot: nextBpm === undefined });
    });
  }

  const correctTempo = () =>
    showTempoDialog({
      editor,
      seconds: getRangeLength(range) / sampleRate,
      initialBpm: tempo?.bpm,
      onChange: saveTempo,
      onClear: saveTempo,
    });
  return { tempo, chosenBpm, correctTempo };
}
