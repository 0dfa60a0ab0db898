import { getFilterQ } from '@/src/audio/layerSound';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Slider } from '@/src/components/Slider';
import { getScalePosition, getScaleValue, type ValueScale } from '@/src/components/valueScale';
import { HERTZ_UNIT, PERCENT_UNIT } from '@/src/components/valueUnits';
import { INITIAL_CUTOFF_HZ } from '@/src/edits/padEdits';
import { MAX_CUTOFF_HZ, MIN_CUTOFF_HZ } from '@/src/model/limits';
import type { Pad } from '@/src/model/pad';
import { convertGainToDecibels, roundToMultiple } from '@/src/utils/math';
import { formatHertz, formatPercent } from '@/src/utils/text';

import { CurveGraph, sampleCurve, type GraphPoint } from './CurveGraph';
import type { PadEditing } from './usePadEditing';

type Filter = Pad['filter'];

const TYPE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'lowpass', label: 'Low-pass' },
  { value: 'highpass', label: 'High-pass' },
  { value: 'bandpass', label: 'Band-pass' },
] as const;
const CUTOFF_SCALE: ValueScale = { min: MIN_CUTOFF_HZ, max: MAX_CUTOFF_HZ, scale: 'logarithmic' };
const DECIBEL_SCALE: ValueScale = { min: -36, max: 22 };
const getGainPosition = (gain: number) => getScalePosition(DECIBEL_SCALE, convertGainToDecibels(gain));
/** The handle sits at the gain that a low-pass filter has at its cutoff, which equals Q. */
const HANDLE_SCALE: ValueScale = { min: getGainPosition(getFilterQ(0)), max: getGainPosition(getFilterQ(1)) };
const GRID_LINES = [100, 1000, 10000].map((frequencyHz) => ({
  x: getScalePosition(CUTOFF_SCALE, frequencyHz),
  label: frequencyHz < 1000 ? String(frequencyHz) : `${frequencyHz / 1000}k`,
}));

/** Returns the magnitude response of the two-pole analog prototype of the pad's biquad. */
function getFilterGain({ type, cutoffHz, resonance }: Filter, frequencyHz: number): number {
  if (type === 'off') return 1;
  const ratio = frequencyHz / cutoffHz;
  const damping = ratio / getFilterQ(resonance);
  return { lowpass: 1, highpass: ratio ** 2, bandpass: damping }[type] / Math.hypot(1 - ratio ** 2, damping);
}

export function FilterPanel({ pad: { filter }, scope, commands, setParameter, endGesture }: PadEditing) {
  function moveHandle({ x, y }: GraphPoint) {
    setParameter('cutoffHz', Math.round(getScaleValue(CUTOFF_SCALE, x)));
    setParameter('resonance', roundToMultiple(getScalePosition(HANDLE_SCALE, y), 0.01));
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
        onMoveEnd={endGesture}
      />
      <OptionGroup
        label="Filter type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => commands.setFilterType(scope, type)}
        isStretched
      />
      <Slider
        {...CUTOFF_SCALE}
        label="Cutoff"
        value={filter.cutoffHz}
        step={1}
        formatValue={formatHertz}
        unit={HERTZ_UNIT}
        defaultValue={filter.type === 'off' ? MAX_CUTOFF_HZ : INITIAL_CUTOFF_HZ}
        onChange={(cutoffHz) => setParameter('cutoffHz', cutoffHz)}
        onChangeEnd={endGesture}
      />
      <Slider
        label="Resonance"
        value={filter.resonance}
        min={0}
        max={1}
        step={0.01}
        formatValue={formatPercent}
        unit={PERCENT_UNIT}
        defaultValue={0}
        onChange={(resonance) => setParameter('resonance', resonance)}
        onChangeEnd={endGesture}
      />
    </>
  );
}
