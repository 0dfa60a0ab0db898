import type { SliderProps } from '@/src/components/Slider';
import { GAIN_UNIT, HERTZ_UNIT, PAN_UNIT, PERCENT_UNIT } from '@/src/components/valueUnits';
import { CONTROL_RANGES, type MixerControl } from '@/src/model/mixer';
import { formatGain, formatPan, formatPercent } from '@/src/utils/text';

import { FILTER_NOTATION } from './filterNotation';

const PERCENT_PROPS = { step: 0.01, defaultValue: 0, unit: PERCENT_UNIT, formatValue: formatPercent };

export const CONTROL_SLIDERS: Record<MixerControl, Omit<SliderProps, 'value' | 'onChange'>> = {
  volume: {
    ...CONTROL_RANGES.volume,
    label: 'Volume',
    scale: 'cubic',
    step: 0.0001,
    defaultValue: 1,
    unit: GAIN_UNIT,
    formatValue: formatGain,
  },
  pan: { ...CONTROL_RANGES.pan, ...PERCENT_PROPS, label: 'Pan', unit: PAN_UNIT, formatValue: formatPan },
  filter: {
    ...CONTROL_RANGES.filter,
    ...PERCENT_PROPS,
    label: 'Filter',
    unit: { ...HERTZ_UNIT, notation: FILTER_NOTATION },
    formatValue: FILTER_NOTATION.formatValue,
  },
  reverbSend: { ...CONTROL_RANGES.reverbSend, ...PERCENT_PROPS, label: 'Reverb' },
  delaySend: { ...CONTROL_RANGES.delaySend, ...PERCENT_PROPS, label: 'Delay' },
};
