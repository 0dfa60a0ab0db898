import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { formatTempo } from '@/src/components/tempo/formatTempo';
import { TempoFitRow } from '@/src/components/tempo/TempoFitRow';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';

import { runPadChange, type PadEditing } from './usePadEditing';

/** The tempo of the pad's audio and how it fits the project. Renders nothing for a one-shot. */
export function PadTempoSection({ pad, scope, commands, tempo, correctTempo }: PadEditing) {
  const isStretching = useStore(useEditor().engine.loading, (state) => state.isStretching);
  if (!tempo) return null;
  return (
    <ListSection>
      <ListRow
        title={isStretching && pad.tempoMode === 'stretch' ? 'Stretching…' : 'Tempo'}
        value={formatTempo(tempo)}
        hasChevron
        onPress={correctTempo}
      />
      <TempoFitRow
        value={pad.tempoMode}
        onChange={(tempoMode) => runPadChange(() => commands.setTempoFit(scope, { sourceBpm: tempo.bpm, tempoMode }))}
      />
    </ListSection>
  );
}
