import { AppText } from '@/src/components/AppText';
import { formatMilliseconds } from '@/src/components/samples/formatMilliseconds';
import { Slider } from '@/src/components/Slider';
import { getScalePosition, getScaleValue, type ValueScale } from '@/src/components/valueScale';
import { MILLISECONDS_UNIT } from '@/src/components/valueUnits';
import { MAX_ENVELOPE_MS } from '@/src/model/limits';
import { isGated, type Pad } from '@/src/model/pad';

import { CurveGraph, type GraphPoint } from './CurveGraph';
import { LabeledOptions } from './LabeledOptions';
import type { PadEditing } from './usePadEditing';

const TIME_SCALE: ValueScale = { min: 0, max: MAX_ENVELOPE_MS, scale: 'cubic' };
/** The part of the graph's width that the longest attack, and the longest release, takes. */
const STAGE_WIDTH = 0.42;
const NOTE_OFF_X = 1 - STAGE_WIDTH;
const PLAY_MODE_OPTIONS = [
  { value: 'oneShot', label: 'One-shot' },
  { value: 'gate', label: 'Gate' },
] as const;

const getStageMs = (width: number) => Math.round(getScaleValue(TIME_SCALE, width / STAGE_WIDTH));

function describePlayMode(pad: Pad): string {
  if (pad.loopMode !== 'off') return 'A looped pad always fades out when you let go.';
  return pad.playMode === 'gate'
    ? 'Plays while you hold the pad, then fades out.'
    : 'Plays to the end, however briefly you tap.';
}

export function EnvelopePanel({ pad, scope, commands, setParameter, endGesture }: PadEditing) {
  const attackEnd = { x: STAGE_WIDTH * getScalePosition(TIME_SCALE, pad.attackMs), y: 1 };
  const releaseEnd = { x: NOTE_OFF_X + STAGE_WIDTH * getScalePosition(TIME_SCALE, pad.releaseMs), y: 0 };
  const releasePoints = isGated(pad) ? [{ x: NOTE_OFF_X, y: 1 }, releaseEnd, { x: 1, y: 0 }] : [{ x: 1, y: 1 }];
  const changeAttack = (attackMs: number) => setParameter('attackMs', attackMs);
  const changeRelease = (releaseMs: number) => setParameter('releaseMs', releaseMs);
  const sliderProps = {
    ...TIME_SCALE,
    step: 1,
    defaultValue: 0,
    unit: MILLISECONDS_UNIT,
    formatValue: formatMilliseconds,
    onChangeEnd: endGesture,
  };
  return (
    <>
      <CurveGraph
        label="Envelope curve"
        points={[{ x: 0, y: 0 }, attackEnd, ...releasePoints]}
        gridLines={[{ x: NOTE_OFF_X, label: 'Pad released' }]}
        handles={[
          { name: 'attack', ...attackEnd, onMove: ({ x }: GraphPoint) => changeAttack(getStageMs(x)) },
          { name: 'release', ...releaseEnd, onMove: ({ x }: GraphPoint) => changeRelease(getStageMs(x - NOTE_OFF_X)) },
        ]}
        isActive
        onMoveEnd={endGesture}
      />
      <Slider {...sliderProps} label="Attack" value={pad.attackMs} onChange={changeAttack} />
      <Slider {...sliderProps} label="Release" value={pad.releaseMs} onChange={changeRelease} />
      <LabeledOptions
        label="Play mode"
        options={PLAY_MODE_OPTIONS}
        value={pad.playMode}
        onChange={(playMode) => commands.setPlayMode(scope, playMode)}
      />
      <AppText variant="footnote" color="secondaryText">
        {describePlayMode(pad)}
      </AppText>
    </>
  );
}
