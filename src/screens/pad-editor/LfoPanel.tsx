import { useMemo } from 'react';

import { getLfoRateHz } from '@/src/audio/layerSound';
import { AppText } from '@/src/components/AppText';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { formatMilliseconds } from '@/src/components/samples/formatMilliseconds';
import { Slider } from '@/src/components/Slider';
import { getScalePosition, getScaleValue, type ValueScale } from '@/src/components/valueScale';
import { HERTZ_UNIT, PERCENT_UNIT } from '@/src/components/valueUnits';
import { createLfoTable, LFO_CYCLE_FRAMES } from '@/src/dsp/lfo';
import { useProject } from '@/src/hooks/useEditor';
import { MAX_LFO_RATE_HZ, MIN_LFO_RATE_HZ } from '@/src/model/limits';
import { LFO_SYNC_VALUES, type Pad } from '@/src/model/pad';
import { roundToMultiple } from '@/src/utils/math';
import { formatPercent } from '@/src/utils/text';

import { CurveGraph, sampleCurve, type GraphPoint } from './CurveGraph';
import { LabeledOptions } from './LabeledOptions';
import type { PadEditing } from './usePadEditing';

type Lfo = Pad['lfo'];

const SHAPE_OPTIONS = [
  { value: 'sine', label: 'Sine' },
  { value: 'triangle', label: 'Triangle' },
  { value: 'square', label: 'Square' },
  { value: 'saw', label: 'Saw' },
  { value: 'random', label: 'Random' },
] as const;
const TARGET_OPTIONS = [
  { value: 'pitch', label: 'Pitch' },
  { value: 'cutoff', label: 'Cutoff' },
  { value: 'level', label: 'Level' },
] as const;
const DRAWN_CYCLES_SCALE: ValueScale = { min: 1.25, max: 12, scale: 'logarithmic' };
const CREST_SCALE: ValueScale = { min: 0.5, max: 1 };
/** At depth 0 the shape is still drawn, small and gray. */
const INACTIVE_DRAWN_DEPTH = 0.15;

/** Describes the rate as one number: hertz, or an index into `LFO_SYNC_VALUES` when synced. */
function getRateControl({ sync, rateHz }: Lfo) {
  return sync
    ? {
        scale: { min: 0, max: LFO_SYNC_VALUES.length - 1 },
        step: 1,
        value: LFO_SYNC_VALUES.indexOf(sync),
        formatValue: (index: number) => LFO_SYNC_VALUES[index],
        defaultValue: LFO_SYNC_VALUES.indexOf('1/4'),
        unit: null,
        parameterName: 'lfoSyncIndex' as const,
      }
    : {
        scale: { min: MIN_LFO_RATE_HZ, max: MAX_LFO_RATE_HZ, scale: 'logarithmic' } as const,
        step: 0.01,
        value: rateHz,
        formatValue: (value: number) => `${value.toFixed(value < 10 ? 2 : 1)} Hz`,
        defaultValue: 1,
        unit: HERTZ_UNIT,
        parameterName: 'lfoRateHz' as const,
      };
}

export function LfoPanel({ pad, scope, commands, setParameter, endGesture }: PadEditing) {
  const { lfo } = pad;
  const { bpm } = useProject();
  const table = useMemo(() => createLfoTable(lfo.shape, pad.index), [lfo.shape, pad.index]);
  const { scale: rateScale, parameterName, ...rate } = getRateControl(lfo);
  const ratePosition = getScalePosition(rateScale, rate.value);
  const cycleCount = getScaleValue(DRAWN_CYCLES_SCALE, ratePosition);
  const drawnDepth = lfo.depth || INACTIVE_DRAWN_DEPTH;

  function moveHandle({ x, y }: GraphPoint) {
    setParameter(parameterName, roundToMultiple(getScaleValue(rateScale, x), rate.step));
    setParameter('lfoDepth', roundToMultiple(getScalePosition(CREST_SCALE, y), 0.01));
  }

  return (
    <>
      <CurveGraph
        label="LFO wave"
        points={sampleCurve(
          360,
          (x) => (1 + drawnDepth * table[Math.floor(x * cycleCount * LFO_CYCLE_FRAMES) % table.length]) / 2,
        )}
        gridLines={[{ x: 1 / cycleCount, label: formatMilliseconds(1000 / getLfoRateHz(lfo, bpm)) }]}
        handles={[{ name: 'lfo', x: ratePosition, y: getScaleValue(CREST_SCALE, lfo.depth), onMove: moveHandle }]}
        isActive={lfo.depth > 0}
        onMoveEnd={endGesture}
      />
      <OptionGroup
        label="Shape"
        options={SHAPE_OPTIONS}
        value={lfo.shape}
        onChange={(shape) => commands.setLfoOptions(scope, { shape })}
        isStretched
      />

      <Slider
        {...rateScale}
        {...rate}
        label="Rate"
        onChange={(value) => setParameter(parameterName, value)}
        onChangeEnd={endGesture}
        labelAccessory={
          <Pill
            label="Sync"
            aria-label="Sync to tempo"
            isSelected={Boolean(lfo.sync)}
            onPress={() => commands.setLfoOptions(scope, { sync: lfo.sync ? null : '1/4' })}
          />
        }
      />
      <Slider
        label="Depth"
        value={lfo.depth}
        min={0}
        max={1}
        step={0.01}
        formatValue={formatPercent}
        unit={PERCENT_UNIT}
        defaultValue={0}
        onChange={(depth) => setParameter('lfoDepth', depth)}
        onChangeEnd={endGesture}
      />
      <LabeledOptions
        label="Target"
        options={TARGET_OPTIONS}
        value={lfo.target}
        onChange={(target) => commands.setLfoOptions(scope, { target })}
      />
      {lfo.target === 'cutoff' && pad.filter.type === 'off' && (
        <AppText variant="footnote" color="warning">
          Turn the filter on to hear the cutoff move.
        </AppText>
      )}
    </>
  );
}
