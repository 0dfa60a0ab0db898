import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { describeSampleFormat, formatPreciseTime } from '@/src/components/samples/sampleText';
import { useAudition } from '@/src/components/samples/useAudition';
import { ScreenHeader } from '@/src/components/Screen';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { RangeEditor } from '@/src/components/waveform-editor/RangeEditor';
import { SampleScreen, type SampleContentProps } from '@/src/components/waveform-editor/SampleScreen';
import { applySampleEdit, getRangeLength } from '@/src/dsp/sampleEdit';
import { createEditHistory } from '@/src/editor/editHistory';
import { useStore } from '@/src/hooks/useStore';
import { createDraft, getSelectedEdit, getVisibleEdit } from '@/src/library/samples/sampleDraft';
import { getAudioColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { SampleTools } from './SampleTools';
import { useSaveSample } from './useSaveSample';

function SampleEditor({ audio, onBack }: SampleContentProps) {
  const colors = useColors();
  const { sample } = audio;
  const [history] = useState(() => createEditHistory(createDraft(sample.frames)));
  const draft = useStore(history);
  const { selection } = draft;
  const { range, isReversed, gain } = getVisibleEdit(draft);
  const edit = useMemo(() => ({ range, isReversed, gain }), [range, isReversed, gain]);
  const { isPlaying, playheadFrame, playRange, stopAudition } = useAudition(
    useMemo(() => applySampleEdit(audio.source, edit), [audio, edit]),
  );
  const { hasUnsavedEdits, saveSample } = useSaveSample(sample, getSelectedEdit(draft), onBack);

  const playFrom = (start: number) =>
    playRange({ start, end: start < selection.end ? selection.end : getRangeLength(range) });

  function handleSave() {
    stopAudition();
    void saveSample();
  }

  return (
    <>
      <ScreenHeader
        title={sample.name}
        subtitle={hasUnsavedEdits ? 'Sample Editor · Edited' : 'Sample Editor'}
        onBack={onBack}
        right={<IconButton icon="check" label="Save" variant="accent" onPress={handleSave} />}
      />
      <RangeEditor
        label="Selection"
        audio={audio}
        edit={edit}
        range={selection}
        minLength={1}
        color={getAudioColor(colors, sample.name)}
        playheadFrame={playheadFrame}
        onChange={(nextRange) => history.applyGestureEdit((current) => ({ ...current, selection: nextRange }))}
        onChangeEnd={history.endGesture}
        onTap={playFrom}
        style={layout.fill}
      />
      <View style={[layout.row, layout.inset, styles.transport]}>
        <View style={layout.fill}>
          <AppText variant="readout" numberOfLines={1}>
            {formatPreciseTime(getRangeLength(selection) / sample.sampleRate, 3)}
          </AppText>
          <AppText variant="tool" color="secondaryText" numberOfLines={1}>
            {describeSampleFormat(sample)}
          </AppText>
        </View>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop' : 'Play selection'}
          variant="plain"
          color="text"
          size={40}
          onPress={() => (isPlaying ? stopAudition() : playFrom(selection.start))}
        />
        <View style={styles.history}>
          <UndoRedoButtons history={history} />
        </View>
      </View>
      <SampleTools audio={audio} history={history} draft={draft} />
    </>
  );
}

export function SampleEditorScreen({ sampleId }: { sampleId: string }) {
  return <SampleScreen title="Sample Editor" sampleId={sampleId} Content={SampleEditor} />;
}

const styles = StyleSheet.create({
  transport: { paddingVertical: 14 },
  history: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 5 },
});
