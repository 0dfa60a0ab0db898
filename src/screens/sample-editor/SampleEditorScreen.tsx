import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { describeSampleFormat, formatPreciseTime } from '@/src/components/samples/sampleText';
import { useAudition } from '@/src/components/samples/useAudition';
import { ScreenHeader } from '@/src/components/Screen';
import { formatTempo } from '@/src/components/tempo/formatTempo';
import { Touchable } from '@/src/components/Touchable';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { RangeEditor } from '@/src/components/waveform-editor/RangeEditor';
import { SampleScreen, type SampleContentProps } from '@/src/components/waveform-editor/SampleScreen';
import { applySampleEdit, getRangeLength } from '@/src/dsp/sampleEdit';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { getAudioColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { PlaybackNotice } from '../project/PlaybackNotice';
import { SampleTools } from './SampleTools';
import { useSampleDraft, type DraftEditing } from './useSampleDraft';
import { useSaveSample } from './useSaveSample';

interface SampleEditorHeaderProps extends Pick<SampleContentProps, 'onBack'> {
  editing: DraftEditing;
  onSave(): void;
}

/** Holds the state of saving, so that its changes do not render the waveform and the tools. */
function SampleEditorHeader({ editing, onBack, onSave }: SampleEditorHeaderProps) {
  const { hasUnsavedEdits, saveSample } = useSaveSample(editing, onBack);

  function handleSave() {
    onSave();
    void saveSample();
  }

  return (
    <ScreenHeader
      title={editing.audio.sample.name}
      subtitle={hasUnsavedEdits ? 'Sample Editor · Edited' : 'Sample Editor'}
      onBack={onBack}
      right={<IconButton icon="check" label="Save" variant="accent" onPress={handleSave} />}
    />
  );
}

/** The selection's length, over its tempo or else the sample's format. */
function SelectionReadout({ audio: { sample }, draft, tempo, correctTempo }: DraftEditing) {
  const lengthText = formatPreciseTime(getRangeLength(draft.selection) / sample.sampleRate, 3);
  const detailText = tempo ? formatTempo(tempo) : describeSampleFormat(sample);
  return (
    <Touchable aria-label={`${lengthText}, ${detailText}. Set the tempo`} onPress={correctTempo} style={styles.readout}>
      <AppText variant="readout" numberOfLines={1}>
        {lengthText}
      </AppText>
      <View style={styles.detail}>
        <AppText variant="tool" color={tempo ? 'accent' : 'secondaryText'} numberOfLines={1} style={layout.shrink}>
          {detailText}
        </AppText>
        <Icon name="chevronDown" size={12} color={tempo ? 'accent' : 'secondaryText'} />
      </View>
    </Touchable>
  );
}

function SampleEditor({ audio, onBack }: SampleContentProps) {
  const colors = useColors();
  const editing = useSampleDraft(audio);
  const { draft, visibleEdit, isLooping } = editing;
  const { selection } = draft;
  const source = useMemo(() => applySampleEdit(audio.source, visibleEdit), [audio, visibleEdit]);
  const { isPlaying, playheadFrame, playRange, stopAudition } = useAudition(source);

  const playSelection = () => playRange(selection, { isLooped: isLooping });
  const playFrom = (start: number) =>
    isLooping ? playSelection() : playRange({ start, end: start < selection.end ? selection.end : source.frameCount });
  const restartLoop = useStableCallback(() => isPlaying && playSelection());
  useEffect(() => {
    if (!isLooping) return;
    restartLoop();
    return stopAudition;
  }, [isLooping, source, selection, restartLoop, stopAudition]);

  return (
    <>
      <SampleEditorHeader editing={editing} onBack={onBack} onSave={stopAudition} />
      <RangeEditor
        label="Selection"
        audio={audio}
        edit={visibleEdit}
        range={selection}
        minLength={1}
        color={getAudioColor(colors, audio.sample.name)}
        playheadFrame={playheadFrame}
        onEdgeChange={editing.moveHandle}
        onTap={playFrom}
        style={layout.fill}
      />
      <View style={[layout.row, layout.inset, styles.transport]}>
        <SelectionReadout {...editing} />
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop selection' : 'Play selection'}
          variant="plain"
          color="text"
          size={40}
          onPress={isPlaying ? stopAudition : playSelection}
        />
        <View style={styles.history}>
          <UndoRedoButtons history={editing.history} />
        </View>
      </View>
      <PlaybackNotice />
      <SampleTools {...editing} />
    </>
  );
}

export function SampleEditorScreen({ sampleId }: { sampleId: string }) {
  return (
    <SampleScreen title="Sample Editor" sampleId={sampleId}>
      {(props) => <SampleEditor {...props} />}
    </SampleScreen>
  );
}

const styles = StyleSheet.create({
  transport: { paddingVertical: 8, gap: 2 },
  readout: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  history: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 5 },
});
