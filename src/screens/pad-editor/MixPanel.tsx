import { AppText } from '@/src/components/AppText';
import { formatPadRanges } from '@/src/components/samples/formatPadRanges';
import { Slider } from '@/src/components/Slider';
import { GAIN_UNIT, PAN_UNIT } from '@/src/components/valueUnits';
import { splitTune } from '@/src/edits/padParameters';
import { useSelectedKit } from '@/src/hooks/useEditor';
import { MAX_MUTE_GROUP, MAX_TUNE_SEMITONES } from '@/src/model/limits';
import { getPadLabel, type Pad } from '@/src/model/pad';
import { formatGain, formatPan } from '@/src/utils/text';

import { LabeledOptions } from './LabeledOptions';
import type { PadEditing } from './usePadEditing';

const VOICE_MODE_OPTIONS = [
  { value: 'poly', label: 'Poly' },
  { value: 'mono', label: 'Mono' },
] as const;

const formatSigned = (value: number, unit: string) =>
  `${value < 0 ? '−' : value > 0 ? '+' : ''}${Math.abs(value)} ${unit}`;

function describeChokes(pad: Pad, pads: readonly Pad[]): string {
  const voiceText = pad.voiceMode === 'mono' ? 'Each hit cuts off the one before.' : 'Hits of this pad overlap.';
  if (pad.muteGroup === 0) return voiceText;
  const labels = pads
    .filter((other) => other.muteGroup === pad.muteGroup && other.index !== pad.index)
    .map((other) => getPadLabel(other.index));
  return `${voiceText}\n${labels.length > 0 ? `It also cuts off ${formatPadRanges(labels)}.` : 'No other pad is in this mute group.'}`;
}

export function MixPanel({ pad, scope, commands, setParameter, endGesture }: PadEditing) {
  const { pads } = useSelectedKit();
  const { semitones, cents } = splitTune(pad.tune);
  return (
    <>
      <Slider
        label="Level"
        value={pad.level}
        min={0}
        max={1}
        step={0.01}
        formatValue={formatGain}
        unit={GAIN_UNIT}
        defaultValue={1}
        onChange={(level) => setParameter('level', level)}
        onChangeEnd={endGesture}
      />
      <Slider
        label="Pan"
        value={pad.pan}
        min={-1}
        max={1}
        step={0.05}
        formatValue={formatPan}
        unit={PAN_UNIT}
        onChange={(pan) => setParameter('pan', pan)}
        onChangeEnd={endGesture}
      />
      <Slider
        label="Tune"
        snapValues={[-12, 0, 12]}
        value={semitones}
        min={-MAX_TUNE_SEMITONES}
        max={MAX_TUNE_SEMITONES}
        step={1}
        formatValue={(value) => formatSigned(value, 'st')}
        unit={{ symbol: 'st' }}
        hasStepButtons
        onChange={(value) => setParameter('semitones', value)}
        onChangeEnd={endGesture}
      />
      {/* +50 cents is −50 cents from the next semitone. */}
      <Slider
        label="Fine tune"
        value={cents}
        min={-50}
        max={49}
        step={1}
        formatValue={(value) => formatSigned(value, 'ct')}
        unit={{ symbol: 'ct' }}
        hasStepButtons
        onChange={(value) => setParameter('cents', value)}
        onChangeEnd={endGesture}
      />
      <Slider
        label="Mute group"
        value={pad.muteGroup}
        min={0}
        max={MAX_MUTE_GROUP}
        step={1}
        formatValue={(group) => (group === 0 ? 'None' : String(group))}
        defaultValue={0}
        hasStepButtons
        onChange={(muteGroup) => setParameter('muteGroup', muteGroup)}
        onChangeEnd={endGesture}
      />
      <LabeledOptions
        label="Voices"
        options={VOICE_MODE_OPTIONS}
        value={pad.voiceMode}
        onChange={(voiceMode) => commands.setVoiceMode(scope, voiceMode)}
      />
      <AppText variant="footnote" color="secondaryText">
        {describeChokes(pad, pads)}
      </AppText>
    </>
  );
}
