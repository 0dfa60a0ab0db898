import { getFilterQ } from '@/src/audio/layerSound';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Slider } from '@/src/components/Slider';
import { getScalePosition, getScaleValue, type ValueScale } from '@/src/components/valueScale';
import { MAX_CUTOFF_HZ, MIN_CUTOFF_HZ } from '@/src/model/limits';
import type { Pad } from '@/src/model/pad';
import { convertGainToDecibels, roundToMultiple } from '@/src/utils/math';
import { formatPercent } from '@/src/utils/text';

import { CurveGraph, sampleCurve, type GraphPoint } from './CurveGraph';
import type { PadEditing } from './usePadEditing';

type Filter = Pad['filter'];

const TYPE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'lowpass', label: 'Low-pass' },
  { value: 'highpass', label: 'High-pass' },
  { value: 'bandpass', label: 'Band-pass' },
] as const;
/** A new pad's cutoff is fully open, at which a high-pass or band-pass filter would silence it. */
const INITIAL_CUTOFF_HZ = 1000;
const CUTOFF_SCALE: ValueScale = { min: MIN_CUTOFF_HZ, max: MAX_CUTOFF_HZ, scale: 'logarithmic' };
const DECIBEL_SCALE: ValueScale = { min: -36, max: 22 };
const getGainPosition = (gain: number) => getScalePosition(DECIBEL_SCALE, convertGainToDecibels(gain));
/** The handle sits at the gain that a low-pass filter has at its cutoff, which equals Q. */
const HANDLE_SCALE: ValueScale = { min: getGainPosition(getFilterQ(0)), max: getGainPosition(getFilterQ(1)) };
const GRID_LINES = [100, 1000, 10000].map((frequencyHz) => ({
  x: getScalePosition(CUTOFF_SCALE, frequencyHz),
  label: frequencyHz < 1000 ? String(frequencyHz) : `${frequencyHz / 1000}k`,
}));

const formatHertz = (frequencyHz: number) =>
  frequencyHz < 1000 ? `${Math.round(frequencyHz)} Hz` : `${(frequencyHz / 1000).toFixed(1)} kHz`;

/** Returns the magnitude response of the two-pole analog prototype of the pad's biquad. */
function getFilterGain({ type, cutoffHz, resonance }: Filter, frequencyHz: number): number {
  if (type === 'off') return 1;
  const ratio = frequencyHz / cutoffHz;
  const damping = ratio / getFilterQ(resonance);
  return { lowpass: 1, highpass: ratio ** 2, bandpass: damping }[type] / Math.hypot(1 - ratio ** 2, damping);
}

export function FilterPanel({ pad: { filter }, changePad, endChange, commitChange }: PadEditing) {
  /** Moving a control of a filter that is off turns it on. */
  const changeFilter = (changes: Partial<Filter>) =>
    changePad({ filter: { ...filter, type: filter.type === 'off' ? 'lowpass' : filter.type, ...changes } });
  const moveHandle = ({ x, y }: GraphPoint) =>
    changeFilter({
      cutoffHz: Math.round(getScaleValue(CUTOFF_SCALE, x)),
      resonance: roundToMultiple(getScalePosition(HANDLE_SCALE, y), 0.01),
    });

  function selectType(type: Filter['type']) {
    const isUnmodified = type !== 'off' && type !== filter.type && filter.cutoffHz === MAX_CUTOFF_HZ;
    commitChange({ filter: { ...filter, type, cutoffHz: isUnmodified ? INITIAL_CUTOFF_HZ : filter.cutoffHz } });
  }

  return (
    <>
      <CurveGraph
        label="Filter curve"
        points={sampleCurve(200, (x) => getGainPosition(getFilterGain(filter, getScaleValue(CUTOFF_SCALE, x))))}
        gridLines={GRID_LINES}
        handles={[
          {
            name: 'filter',
            x: getScalePosition(CUTOFF_SCALE, filter.cutoffHz),
            y: getScaleValue(HANDLE_SCALE, filter.resonance),
            onMove: moveHandle,
          },
        ]}
        isActive={filter.type !== 'off'}
        onMoveEnd={endChange}
      />
      <OptionGroup label="Filter type" options={TYPE_OPTIONS} value={filter.type} onChange={selectType} isStretched />
      <Slider
        {...CUTOFF_SCALE}
        label="Cutoff"
        value={filter.cutoffHz}
        step={1}
        formatValue={formatHertz}
        onChange={(cutoffHz) => changeFilter({ cutoffHz })}
        onChangeEnd={endChange}
      />
      <Slider
        label="Resonance"
        value={filter.resonance}
        min={0}
        max={1}
        step={0.01}
        formatValue={formatPercent}
        onChange={(resonance) => changeFilter({ resonance })}
        onChangeEnd={endChange}
      />
    </>
  );
}
