import { useMemo } from 'react';

import { AppText } from '@/src/components/AppText';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { OptionGroup } from '@/src/components/OptionGroup';
import { formatMilliseconds } from '@/src/components/samples/formatMilliseconds';
import { RangeEditor } from '@/src/components/waveform-editor/RangeEditor';
import { RangeFields } from '@/src/components/waveform-editor/RangeFields';
import { createFullHeightEdit } from '@/src/components/waveform-editor/waveformData';
import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { useProject } from '@/src/hooks/useEditor';
import { useSampleAudio } from '@/src/hooks/useSampleAudio';
import { MIN_LOOP_FRAMES } from '@/src/model/limits';
import { getFirstSample, getLoopPoints, getPadSpeed } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { runPadChange, type PadEditing } from './usePadEditing';

const MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'forward', label: 'Forward' },
  { value: 'reverse', label: 'Reverse' },
  { value: 'alternate', label: 'Alternate' },
] as const;
const MODE_DIRECTIONS = { forward: 'forward', reverse: 'backward', alternate: 'back and forth' };
const EDGE_PARAMETERS = { start: 'loopStart', end: 'loopEnd' } as const;

/** Loop points are frames of one sample, so they change on this pad only. */
function getLoopEditing({ pad, samples, setParameter }: PadEditing) {
  const { loopStart, loopEnd } = getLoopPoints(pad, getFirstSample(pad, samples)?.frames ?? pad.loopEnd);
  return {
    range: { start: loopStart, end: loopEnd },
    moveEdge(edge: keyof FrameRange, frame: number) {
      // An imported pad that never looped may store other points than those shown.
      if (loopEnd !== pad.loopEnd) setParameter('loopEnd', loopEnd, [pad.index]);
      setParameter(EDGE_PARAMETERS[edge], frame, [pad.index]);
    },
  };
}

/** The first layer's waveform with the loop points. The pad must have a layer. */
export function LoopWaveform(editing: PadEditing) {
  const { audio, error } = useSampleAudio(editing.pad.layers[0].sampleId);
  const edit = useMemo(() => audio && createFullHeightEdit(audio), [audio]);
  if (error !== undefined) return <EmptyState title="Can’t show this sound" message={getUserMessage(error)} />;
  if (!audio || !edit) return <LoadingState label="Opening sample" />;
  const { range, moveEdge } = getLoopEditing(editing);
  return (
    <RangeEditor
      label="Loop"
      range={range}
      onEdgeDrag={moveEdge}
      onEdgeChange={editing.endGesture}
      audio={audio}
      edit={edit}
      minLength={MIN_LOOP_FRAMES}
      color={editing.color}
      style={layout.fill}
    />
  );
}

export function LoopPanel(editing: PadEditing) {
  const { pad, samples, scope, commands } = editing;
  const speed = getPadSpeed(pad, useProject().bpm);
  const sample = getFirstSample(pad, samples);
  const { range, moveEdge } = getLoopEditing(editing);
  return (
    <>
      <OptionGroup
        label="Loop mode"
        options={MODE_OPTIONS}
        value={pad.loopMode}
        onChange={(loopMode) => runPadChange(() => commands.setLoopMode(scope, loopMode))}
        isStretched
      />
      {sample && (
        <>
          <RangeFields
            label="Loop"
            range={range}
            frameCount={sample.frames}
            sampleRate={sample.sampleRate}
            bpm={editing.tempo?.bpm}
            onChange={moveEdge}
            onChangeEnd={editing.endGesture}
          />
          <AppText variant="footnote" color="secondaryText">
            {pad.loopMode === 'off'
              ? 'Choose a mode or drag a handle to make the pad repeat while you hold it.'
              : `Repeats ${formatMilliseconds((1000 * getRangeLength(range)) / sample.sampleRate / speed)} ${MODE_DIRECTIONS[pad.loopMode]} while you hold the pad.`}
          </AppText>
        </>
      )}
    </>
  );
}
