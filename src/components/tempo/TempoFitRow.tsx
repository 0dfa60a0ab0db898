import { useProject } from '@/src/hooks/useEditor';
import type { Pad } from '@/src/model/pad';

import { OptionRow } from '../ListRow';
import type { OptionGroupProps } from '../OptionGroup';
import { formatBpm } from './formatTempo';

const TEMPO_MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'repitch', label: 'Repitch' },
  { value: 'stretch', label: 'Keep pitch' },
] as const;

export function TempoFitRow(props: Pick<OptionGroupProps<Pad['tempoMode']>, 'value' | 'onChange'>) {
  return <OptionRow {...props} label={`Fit ${formatBpm(useProject().bpm)}`} options={TEMPO_MODE_OPTIONS} />;
}
