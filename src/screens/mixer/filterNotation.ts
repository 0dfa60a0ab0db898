import { FILTER_RANGES, getCutoffHz, getFilterValue } from '@/src/audio/mixer/stripParameters';
import { HERTZ_UNIT, parseTypedValue, type ValueNotation } from '@/src/components/valueUnits';
import { formatHertz } from '@/src/utils/text';

/** A track's filter is typed as it is shown: `LP 800 Hz`, `HP 1.2 kHz` or `Open`. */
export const FILTER_NOTATION: ValueNotation = {
  hint: 'For example LP 800, HP 1.2k or Open',

  formatValue: (value) =>
    Math.abs(value) < 0.005 ? 'Open' : `${value < 0 ? 'LP' : 'HP'} ${formatHertz(getCutoffHz(value))}`,

  parseText(text) {
    const normalizedText = text.normalize('NFKC').toLowerCase().trim();
    if (['open', 'off', '0'].includes(normalizedText)) return { value: 0 };
    const match = /^([lh])pf?(.*)$/.exec(normalizedText);
    if (!match) return { error: 'Start with LP to cut the highs, or with HP to cut the lows.' };
    const type = match[1] === 'l' ? 'lowpass' : 'highpass';
    const { openHz, closedHz } = FILTER_RANGES[type];
    const range = { min: Math.min(openHz, closedHz), max: Math.max(openHz, closedHz), step: 1, unit: HERTZ_UNIT };
    const result = parseTypedValue(match[2], range);
    return 'value' in result ? { value: getFilterValue(type, result.value) } : result;
  },
};
