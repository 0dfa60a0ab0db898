import { CompactTextScope } from '@/src/components/AppText';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { TempoFitRow } from '@/src/components/tempo/TempoFitRow';
import { useProject } from '@/src/hooks/useEditor';
import { formatCount } from '@/src/utils/text';

import type { ChopPlanning } from './useChopPlan';

export function ChopOptions({ plan, pattern, tempo, setTempoMode, setWritesPattern }: ChopPlanning) {
  const trackText = pattern.track ? `Rewrites “${pattern.track.name}”` : 'Plays the chops in order on a new track';
  const changesLength = pattern.lengthBars !== useProject().lengthBars;
  return (
    <CompactTextScope>
      <ListSection>
        {tempo && <TempoFitRow value={plan.tempoMode} onChange={setTempoMode} />}
        <SwitchRow
          title="Write the pattern"
          subtitle={
            changesLength ? `${trackText} and makes the song ${formatCount(pattern.lengthBars, 'bar')} long` : trackText
          }
          isOn={plan.writesPattern}
          onChange={setWritesPattern}
        />
      </ListSection>
    </CompactTextScope>
  );
}
