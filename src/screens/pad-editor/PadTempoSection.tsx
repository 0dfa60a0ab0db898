import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { formatTempo } from '@/src/components/tempo/formatTempo';
import { showTempoDialog } from '@/src/components/tempo/showTempoDialog';
import { TempoFitRow } from '@/src/components/tempo/TempoFitRow';
import { useEditor } from '@/src/hooks/useEditor';
import { useSampleTempo } from '@/src/hooks/useSampleTempo';
import { useStore } from '@/src/hooks/useStore';
import { getUncutSample } from '@/src/model/chops';
import { getSampleSeconds } from '@/src/model/sample';

import { runPadChange, type PadEditing } from './usePadEditing';

/** The bars of a chop are counted over its whole source. */
export function showPadTempoDialog(
  { editor, pad, samples, scope, commands }: PadEditing,
  initialBpm = pad.sourceBpm,
): void {
  const sample = getUncutSample(pad.layers[0].sampleId, samples);
  if (!sample) return;
  showTempoDialog({
    editor,
    seconds: getSampleSeconds(sample),
    initialBpm,
    onChange: (sourceBpm) => runPadChange(() => commands.setTempoFit(scope, { sourceBpm })),
  });
}

/** The tempo of the pad's audio and how it fits the project. Renders nothing for a one-shot. The pad must have a layer. */
export function PadTempoSection(editing: PadEditing) {
  const { pad, samples, scope, commands } = editing;
  const tempo = useSampleTempo(getUncutSample(pad.layers[0].sampleId, samples), { bpm: pad.sourceBpm });
  const isStretching = useStore(useEditor().engine.loading, (state) => state.isStretching);
  if (!tempo) return null;
  return (
    <ListSection>
      <ListRow
        title={isStretching && pad.tempoMode === 'stretch' ? 'Stretching…' : 'Tempo'}
        value={formatTempo(tempo)}
        hasChevron
        onPress={() => showPadTempoDialog(editing, tempo.bpm)}
      />
      <TempoFitRow
        value={pad.tempoMode}
        onChange={(tempoMode) => runPadChange(() => commands.setTempoFit(scope, { sourceBpm: tempo.bpm, tempoMode }))}
      />
    </ListSection>
  );
}
