import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { runAction } from '@/src/components/dialogs/dialogs';
import { Pill } from '@/src/components/Pill';
import { FrameSlider } from '@/src/components/samples/FrameSlider';
import { Slider } from '@/src/components/Slider';
import { RangeFields } from '@/src/components/waveform-editor/RangeFields';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import {
  measureSelectionPeak,
  normalizeDraft,
  NORMALIZED_PEAK,
  reverseDraft,
  trimDraft,
} from '@/src/library/samples/sampleDraft';
import { layout } from '@/src/theme/layout';
import { convertDecibelsToGain } from '@/src/utils/math';
import { formatGain } from '@/src/utils/text';

import type { DraftEditing } from './useSampleDraft';

const MAX_GAIN_DECIBELS = 24;
const MAX_FADE_SECONDS = 10;
const FADE_SLIDERS = [
  { label: 'Fade in', field: 'fadeInFrames' },
  { label: 'Fade out', field: 'fadeOutFrames' },
] as const;

function StatusLine({ text, isWarning }: { text: string; isWarning?: boolean }) {
  return (
    <View style={styles.status}>
      <AppText variant="caption" color={isWarning ? 'warning' : 'secondaryText'} isCentered>
        {text}
      </AppText>
    </View>
  );
}

function PeakStatus({ selectionPeak, visibleEdit: { gain } }: DraftEditing) {
  if (selectionPeak === undefined) return <StatusLine text="" />;
  if (selectionPeak === 0) return <StatusLine text="Silent" />;
  const isClipping = gain !== 1 && selectionPeak * gain > 1;
  return (
    <StatusLine
      text={`Peak ${formatGain(selectionPeak * gain)}${isClipping ? ' · Loud parts will clip' : ''}`}
      isWarning={isClipping}
    />
  );
}

export function TrimPanel(editing: DraftEditing) {
  const { history, draft, isLooping } = editing;
  const frameCount = getRangeLength(draft.range);
  return (
    <>
      <RangeFields
        label="Selection"
        range={draft.selection}
        frameCount={frameCount}
        sampleRate={editing.audio.sample.sampleRate}
        bpm={editing.tempo?.bpm}
        onChange={editing.moveEdge}
        onChangeEnd={history.endGesture}
      />
      <View style={styles.actions}>
        <Pill
          icon="loop"
          label="Loop"
          tone="highlight"
          isSelected={isLooping}
          onPress={() => editing.setIsLooping(!isLooping)}
        />
        <Pill
          label="Snap to zero"
          isSelected={editing.isSnapping}
          onPress={editing.toggleSnapping}
          style={layout.shrink}
        />
        <Pill
          icon="cut"
          label="Trim"
          aria-label="Trim to selection"
          disabled={getRangeLength(draft.selection) === frameCount}
          onPress={() => history.applyEdit(trimDraft)}
          style={styles.trim}
        />
      </View>
    </>
  );
}

export function FadePanel({ audio: { sample }, history, draft }: DraftEditing) {
  const maxFrames = Math.min(MAX_FADE_SECONDS * sample.sampleRate, getRangeLength(draft.selection));
  return FADE_SLIDERS.map(({ label, field }) => (
    <FrameSlider
      key={field}
      label={label}
      value={Math.min(draft[field], maxFrames)}
      max={maxFrames}
      sampleRate={sample.sampleRate}
      onChange={(frameCount) => history.applyGestureEdit((current) => ({ ...current, [field]: frameCount }))}
      onChangeEnd={history.endGesture}
    />
  ));
}

export function ReversePanel({ history, draft }: DraftEditing) {
  return (
    <>
      <StatusLine text={draft.isReversed ? 'Plays backward' : 'Plays forward'} />
      <Button label="Reverse" variant="secondary" onPress={() => history.applyEdit(reverseDraft)} />
    </>
  );
}

export function NormalizePanel(editing: DraftEditing) {
  const { audio, history, draft } = editing;

  async function normalizeSelection() {
    const peak = await runAction('Couldn’t normalize', () => measureSelectionPeak(audio, draft));
    if (peak !== undefined)
      await runAction('Nothing to normalize', () => history.applyEdit((current) => normalizeDraft(current, peak)));
  }

  const restoreLevel = () => history.applyEdit((current) => ({ ...current, isNormalized: false }));
  const isAtTarget = draft.isNormalized && draft.gainDecibels === 0;
  return (
    <>
      <PeakStatus {...editing} />
      <Button
        label={isAtTarget ? 'Restore the level' : `Normalize to ${formatGain(NORMALIZED_PEAK)}`}
        variant="secondary"
        onPress={isAtTarget ? restoreLevel : normalizeSelection}
      />
    </>
  );
}

export function GainPanel(editing: DraftEditing) {
  const { history, draft } = editing;
  return (
    <>
      <PeakStatus {...editing} />
      <Slider
        label="Gain"
        value={draft.gainDecibels}
        min={-MAX_GAIN_DECIBELS}
        max={MAX_GAIN_DECIBELS}
        step={0.5}
        unit={{ symbol: 'dB' }}
        formatValue={(decibels) => formatGain(convertDecibelsToGain(decibels))}
        onChange={(gainDecibels) => history.applyGestureEdit((current) => ({ ...current, gainDecibels }))}
        onChangeEnd={history.endGesture}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: 5 },
  trim: { marginLeft: 'auto' },
});
