import { useMemo } from 'react';

import { AppText } from '@/src/components/AppText';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { OptionGroup } from '@/src/components/OptionGroup';
import { RangeEditor } from '@/src/components/waveform-editor/RangeEditor';
import { RangeFields } from '@/src/components/waveform-editor/RangeFields';
import { createFullHeightEdit } from '@/src/components/waveform-editor/waveformData';
import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { getLoopPoints } from '@/src/edits/padEdits';
import { useSampleAudio } from '@/src/hooks/useSampleAudio';
import { MIN_LOOP_FRAMES } from '@/src/model/limits';
import { getFirstSample } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { formatMilliseconds } from './formatMilliseconds';
import type { PadEditing } from './usePadEditing';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'forward', label: 'Forward' },
  { value: 'reverse', label: 'Reverse' },
  { value: 'alternate', label: 'Alternate' },
] as const;
const MODE_DIRECTIONS = { forward: 'forward', reverse: 'backward', alternate: 'back and forth' };

/** Returns the props that the handles and the fields share. Moving a loop point turns the loop on. */
function getLoopRangeProps({ pad, samples, changePlayedFrames, endChange }: PadEditing) {
  const frameCount = getFirstSample(pad, samples)?.frames ?? pad.loopEnd;
  const { loopStart, loopEnd } = getLoopPoints(pad, frameCount);
  return {
    label: 'Loop',
    range: { start: loopStart, end: loopEnd },
    onChange: ({ start, end }: FrameRange) =>
      changePlayedFrames({
        loopStart: start,
        loopEnd: end,
        loopMode: pad.loopMode === 'off' ? 'forward' : pad.loopMode,
      }),
    onChangeEnd: endChange,
  };
}

/** The first layer's waveform with the loop points. The pad must have a layer. */
export function LoopWaveform(editing: PadEditing) {
  const { audio, error } = useSampleAudio(editing.pad.layers[0].sampleId);
  const edit = useMemo(() => audio && createFullHeightEdit(audio), [audio]);
  if (error !== undefined) return <EmptyState title="Can’t show this sound" message={getUserMessage(error)} />;
  if (!audio || !edit) return <LoadingState label="Opening sample" />;
  return (
    <RangeEditor
      {...getLoopRangeProps(editing)}
      audio={audio}
      edit={edit}
      minLength={MIN_LOOP_FRAMES}
      color={editing.color}
      style={layout.fill}
    />
  );
}

export function LoopPanel(editing: PadEditing) {
  const { pad, samples, commitChange } = editing;
  const sample = getFirstSample(pad, samples);
  const rangeProps = getLoopRangeProps(editing);
  const { range } = rangeProps;
  return (
    <>
      <OptionGroup
        label="Loop mode"
        options={MODE_OPTIONS}
        value={pad.loopMode}
        onChange={(loopMode) => commitChange({ loopMode, loopStart: range.start, loopEnd: range.end })}
        isStretched
      />
      {sample && (
        <>
          <RangeFields {...rangeProps} frameCount={sample.frames} />
          <AppText variant="footnote" color="secondaryText">
            {pad.loopMode === 'off'
              ? 'Choose a mode or drag a handle to make the pad repeat while you hold it.'
              : `Repeats ${formatMilliseconds((1000 * getRangeLength(range)) / sample.sampleRate)} ${MODE_DIRECTIONS[pad.loopMode]} while you hold the pad.`}
          </AppText>
        </>
      )}
    </>
  );
}
