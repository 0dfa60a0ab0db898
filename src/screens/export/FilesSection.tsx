import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SwitchRow } from '@/src/components/SwitchRow';
import { getMidiFileName } from '@/src/export/midiFile';
import type { ExportPlan } from '@/src/export/planExport';
import { formatByteCount, formatCount, formatSeconds } from '@/src/utils/text';

import type { ExportSetup } from './useExportSetup';

const MODE_OPTIONS = [
  { value: 'mix', label: 'Full mix' },
  { value: 'stems', label: 'Stems' },
] as const;
const GROUPING_OPTIONS = [
  { value: 'track', label: 'Track' },
  { value: 'pad', label: 'Pad' },
] as const;

export function describePlan({ outputs, options, estimatedFrameCount, estimatedByteCount }: ExportPlan): string {
  return [
    formatCount(outputs.length, 'file'),
    formatSeconds(estimatedFrameCount / options.sampleRate),
    formatByteCount(estimatedByteCount),
  ].join(' · ');
}

function showFileList(plan: ExportPlan): void {
  void presentDialog((close) => (
    <Dialog title="Files" message={describePlan(plan)} buttons={[{ label: 'Done', onPress: () => close(null) }]}>
      <ListSection>
        {plan.outputs.map(({ fileName, name }) => (
          <ListRow key={fileName} icon="waveform" title={name} subtitle={fileName} />
        ))}
        {plan.options.mode === 'stems' && plan.options.includeMidi && (
          <ListRow icon="midi" title="MIDI" subtitle={getMidiFileName(plan.song.project)} />
        )}
      </ListSection>
    </Dialog>
  ));
}

export function FilesSection({ setup: { options, plan, updatePreferences } }: { setup: ExportSetup }) {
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
      <SwitchRow
        title="Prevent clipping"
        subtitle="Turns everything down if it’s too loud"
        isOn={options.preventClipping}
        onChange={(preventClipping) => updatePreferences({ preventClipping })}
      />
      {plan && (
        <ListRow
          title="File names"
          value={formatCount(plan.outputs.length, 'file')}
          hasChevron
          onPress={() => showFileList(plan)}
        />
      )}
    </ListSection>
  );
}
