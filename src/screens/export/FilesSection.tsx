import { OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';

import type { ExportSetup } from './useExportSetup';

const MODE_OPTIONS = [
  { value: 'mix', label: 'Full mix' },
  { value: 'stems', label: 'Stems' },
] as const;
const GROUPING_OPTIONS = [
  { value: 'track', label: 'Track' },
  { value: 'pad', label: 'Pad' },
] as const;

export function FilesSection({ setup: { options, updatePreferences } }: { setup: ExportSetup }) {
  const hasStems = options.mode === 'stems';
  return (
    <ListSection title="Files">
      <OptionRow
        label="Export"
        options={MODE_OPTIONS}
        value={options.mode}
        onChange={(mode) => updatePreferences({ mode })}
      />
      {hasStems && (
        <OptionRow
          label="One stem per"
          options={GROUPING_OPTIONS}
          value={options.stemGrouping}
          onChange={(stemGrouping) => updatePreferences({ stemGrouping })}
        />
      )}
      {hasStems && (
        <SwitchRow
          title="Include full mix"
          isOn={options.includeMix}
          onChange={(includeMix) => updatePreferences({ includeMix })}
        />
      )}
      {hasStems && (
        <SwitchRow
          title="Include MIDI"
          isOn={options.includeMidi}
          onChange={(includeMidi) => updatePreferences({ includeMidi })}
        />
      )}
      {hasStems && (
        <SwitchRow
          title="Skip silent stems"
          isOn={options.skipSilentStems}
          onChange={(skipSilentStems) => updatePreferences({ skipSilentStems })}
        />
      )}
    </ListSection>
  );
}
