import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { isFloatFormat, LOUDNESS_TARGETS, type ExportOptions } from '@/src/model/exportJob';

import { formatLoudness } from '../export-jobs/jobText';
import type { ExportSetup } from './useExportSetup';

const LOUDNESS_OPTIONS = [
  { value: null, label: 'Off' },
  { value: LOUDNESS_TARGETS.streaming, label: 'Streaming' },
  { value: LOUDNESS_TARGETS.loud, label: 'Loud' },
];

function describeLoudness({ loudnessTarget }: ExportOptions): string | undefined {
  if (loudnessTarget === null) return undefined;
  const use = loudnessTarget > LOUDNESS_TARGETS.streaming ? 'with heavy limiting' : 'the level of most playlists';
  return `${formatLoudness(loudnessTarget)}, ${use}.`;
}

export function LevelSection({ setup: { options, updatePreferences } }: { setup: ExportSetup }) {
  return (
    <ListSection title="Level" footer={describeLoudness(options)}>
      {options.mode === 'mix' && (
        <OptionRow
          label="Loudness"
          options={LOUDNESS_OPTIONS}
          value={options.loudnessTarget}
          onChange={(loudnessTarget) => updatePreferences({ loudnessTarget })}
        />
      )}
      {options.loudnessTarget === null &&
        (isFloatFormat(options) ? (
          <ListRow title="Exactly as mixed" subtitle="32-bit float can’t clip, so nothing is turned down" />
        ) : (
          <SwitchRow
            title="Prevent clipping"
            subtitle="Turns everything down if it’s too loud"
            isOn={options.preventClipping}
            onChange={(preventClipping) => updatePreferences({ preventClipping })}
          />
        ))}
    </ListSection>
  );
}
