import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { formatTempo } from '@/src/components/tempo/formatTempo';
import { showTempoDialog } from '@/src/components/tempo/showTempoDialog';
import { TempoFitRow } from '@/src/components/tempo/TempoFitRow';
import { useSampleTempo } from '@/src/hooks/useSampleTempo';
import { getUncutSample } from '@/src/model/chops';
import { getSampleSeconds } from '@/src/model/sample';

import type { PadEditing } from './usePadEditing';

/** The bars of a chop are counted over its whole source. */
export function showPadTempoDialog({ pad, samples, scope, commands }: PadEditing, initialBpm = pad.sourceBpm): void {
  const sample = getUncutSample(pad.layers[0].sampleId, samples);
  if (!sample) return;
  showTempoDialog({
    seconds: getSampleSeconds(sample),
    initialBpm,
    onChange: (sourceBpm) => commands.setTempoFit(scope, { sourceBpm }),
  });
}

/** The tempo of the pad's audio and how it fits the project. Renders nothing for a one-shot. The pad must have a layer. */
export function PadTempoSection(editing: PadEditing) {
  const { pad, samples, scope, commands } = editing;
  const tempo = useSampleTempo(getUncutSample(pad.layers[0].sampleId, samples), { bpm: pad.sourceBpm });
  if (!tempo) return null;
  return (
    <ListSection>
      <ListRow
        title="Tempo"
        value={formatTempo(tempo)}
        hasChevron
        onPress={() => showPadTempoDialog(editing, tempo.bpm)}
      />
      <TempoFitRow
        value={pad.tempoMode}
        onChange={(tempoMode) => commands.setTempoFit(scope, { sourceBpm: tempo.bpm, tempoMode })}
      />
    </ListSection>
  );
}
