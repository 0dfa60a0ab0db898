import { View } from 'react-native';

import { OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Slider } from '@/src/components/Slider';
import { SECONDS_UNIT } from '@/src/components/valueUnits';
import { DEFAULT_TAIL_SECONDS, EXPORT_BIT_DEPTHS, EXPORT_SAMPLE_RATES, MP3_BITRATES } from '@/src/model/exportJob';
import { MAX_TAIL_SECONDS } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';
import { formatSampleRate } from '@/src/utils/text';

import type { ExportSetup } from './useExportSetup';

const FORMAT_OPTIONS = [
  { value: 'wav', label: 'WAV' },
  { value: 'mp3', label: 'MP3' },
] as const;
const TAIL_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'fixed', label: 'Fixed' },
  { value: 'wrap', label: 'Loop' },
] as const;
const BIT_DEPTH_OPTIONS = EXPORT_BIT_DEPTHS.map((value) => ({
  value,
  label: value === 32 ? '32 float' : `${value}-bit`,
}));
const BITRATE_OPTIONS = MP3_BITRATES.map((value) => ({ value, label: String(value) }));
const SAMPLE_RATE_OPTIONS = EXPORT_SAMPLE_RATES.map((value) => ({ value, label: formatSampleRate(value) }));

const TAIL_DESCRIPTIONS = {
  auto: 'The file ends when the last sound has rung out.',
  fixed: 'The file runs on for this long after the last bar.',
  wrap: 'Sounds that ring past the end wrap around to the start.',
};

export function FormatSection({ setup: { options, updatePreferences } }: { setup: ExportSetup }) {
  return (
    <ListSection title="Format" footer={TAIL_DESCRIPTIONS[options.tailMode]}>
      <OptionRow
        label="File type"
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={(format) => updatePreferences({ format })}
      />
      {options.format === 'wav' ? (
        <OptionRow
          label="Bit depth"
          options={BIT_DEPTH_OPTIONS}
          value={options.bitDepth}
          onChange={(bitDepth) => updatePreferences({ bitDepth })}
        />
      ) : (
        <OptionRow
          label="Bitrate"
          options={BITRATE_OPTIONS}
          value={options.bitrate}
          onChange={(bitrate) => updatePreferences({ bitrate })}
        />
      )}
      <OptionRow
        label="Sample rate"
        options={SAMPLE_RATE_OPTIONS}
        value={options.sampleRate}
        onChange={(sampleRate) => updatePreferences({ sampleRate })}
      />
      <OptionRow
        label="Tail"
        options={TAIL_OPTIONS}
        value={options.tailMode}
        onChange={(tailMode) => updatePreferences({ tailMode })}
      />
      {options.tailMode === 'fixed' && (
        <View style={layout.inset}>
          <Slider
            label="Tail length"
            value={options.tailSeconds}
            min={0}
            max={MAX_TAIL_SECONDS}
            step={0.5}
            unit={SECONDS_UNIT}
            defaultValue={DEFAULT_TAIL_SECONDS}
            formatValue={(seconds) => `${seconds.toFixed(1)} s`}
            onChange={(tailSeconds) => updatePreferences({ tailSeconds })}
          />
        </View>
      )}
    </ListSection>
  );
}
