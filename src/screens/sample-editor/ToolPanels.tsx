import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { runAction } from '@/src/components/dialogs/dialogs';
import { Slider } from '@/src/components/Slider';
import { RangeFields } from '@/src/components/waveform-editor/RangeFields';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import type { EditHistory } from '@/src/editor/editHistory';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { measureRangePeak, type SampleAudio } from '@/src/library/samples/sampleAudio';
import {
  getSelectedEdit,
  normalizeDraft,
  NORMALIZED_PEAK,
  reverseDraft,
  trimDraft,
  type SampleDraft,
} from '@/src/library/samples/sampleDraft';
import { convertDecibelsToGain } from '@/src/utils/math';
import { formatGain } from '@/src/utils/text';

const MAX_GAIN_DECIBELS = 24;

export interface ToolPanelProps {
  audio: SampleAudio;
  history: EditHistory<SampleDraft>;
  draft: SampleDraft;
}

function StatusLine({ text, isWarning }: { text: string; isWarning?: boolean }) {
  return (
    <View style={styles.status}>
      <AppText variant="caption" color={isWarning ? 'warning' : 'secondaryText'} isCentered>
        {text}
      </AppText>
    </View>
  );
}

function PeakStatus({ audio, draft }: Omit<ToolPanelProps, 'history'>) {
  const {
    range: { start, end },
    gain,
  } = getSelectedEdit(draft);
  const { value } = useAsyncValue(useCallback(() => measureRangePeak(audio, { start, end }), [audio, start, end]));
  if (value === undefined) return <StatusLine text="" />;
  if (value === 0) return <StatusLine text="Silent" />;
  const isClipping = gain !== 1 && value * gain > 1;
  return (
    <StatusLine
      text={`Peak ${formatGain(value * gain)}${isClipping ? ' · Loud parts will clip' : ''}`}
      isWarning={isClipping}
    />
  );
}

export function TrimPanel({ history, draft }: ToolPanelProps) {
  const frameCount = getRangeLength(draft.range);
  return (
    <>
      <RangeFields
        label="Selection"
        range={draft.selection}
        frameCount={frameCount}
        onChange={(selection) => history.applyGestureEdit((current) => ({ ...current, selection }))}
        onChangeEnd={history.endGesture}
      />
      <Button
        label="Trim to selection"
        variant="secondary"
        disabled={getRangeLength(draft.selection) === frameCount}
        onPress={() => history.applyEdit(trimDraft)}
      />
    </>
  );
}

export function ReversePanel({ history, draft }: ToolPanelProps) {
  return (
    <>
      <StatusLine text={draft.isReversed ? 'Plays backward' : 'Plays forward'} />
      <Button label="Reverse" variant="secondary" onPress={() => history.applyEdit(reverseDraft)} />
    </>
  );
}

export function NormalizePanel({ audio, history, draft }: ToolPanelProps) {
  async function normalizeSelection() {
    const peak = await runAction('Couldn’t normalize', () => measureRangePeak(audio, getSelectedEdit(draft).range));
    if (peak !== undefined)
      await runAction('Nothing to normalize', () => history.applyEdit((current) => normalizeDraft(current, peak)));
  }
  return (
    <>
      <PeakStatus audio={audio} draft={draft} />
      <Button label={`Normalize to ${formatGain(NORMALIZED_PEAK)}`} variant="secondary" onPress={normalizeSelection} />
    </>
  );
}

export function GainPanel({ audio, history, draft }: ToolPanelProps) {
  return (
    <>
      <PeakStatus audio={audio} draft={draft} />
      <Slider
        label="Gain"
        value={draft.gainDecibels}
        min={-MAX_GAIN_DECIBELS}
        max={MAX_GAIN_DECIBELS}
        step={0.5}
        formatValue={(decibels) => formatGain(convertDecibelsToGain(decibels))}
        onChange={(gainDecibels) => history.applyGestureEdit((current) => ({ ...current, gainDecibels }))}
        onChangeEnd={history.endGesture}
      />
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
