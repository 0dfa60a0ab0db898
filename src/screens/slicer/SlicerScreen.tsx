import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { useAudition } from '@/src/components/samples/useAudition';
import { ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import { formatTempo } from '@/src/components/tempo/formatTempo';
import type { Marker } from '@/src/components/waveform-editor/MarkerView';
import { SampleScreen, type SampleContentProps } from '@/src/components/waveform-editor/SampleScreen';
import { createFullHeightEdit } from '@/src/components/waveform-editor/waveformData';
import { WaveformEditor } from '@/src/components/waveform-editor/WaveformEditor';
import type { FrameRange } from '@/src/dsp/sampleEdit';
import { findSliceIndex, normalizeCuts } from '@/src/dsp/slices';
import { findAppliedChops } from '@/src/edits/chopLayout';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { getUncutSample } from '@/src/model/chops';
import { getPadLabel } from '@/src/model/pad';
import { getSampleSeconds } from '@/src/model/sample';
import { getKit } from '@/src/model/song';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { formatSeconds } from '@/src/utils/text';

import { PlaybackNotice } from '../project/PlaybackNotice';
import { ChopOptions } from './ChopOptions';
import { SliceControls } from './SliceControls';
import { SliceGrid } from './SliceGrid';
import { useApplySlices } from './useApplySlices';
import { useChopPlan, type ChopPlanning, type SlicerOrigin } from './useChopPlan';
import { useSlicing } from './useSlicing';

/** In a shorter window the options scroll with the controls, because pinning them would crowd out the waveform. */
const TALL_WINDOW_HEIGHT = 740;

/** Returns a marker at the start of each slice. The first is fixed, so that the slices cover every frame. */
function createMarkers(slices: readonly FrameRange[]): Marker[] {
  return slices.map(({ start, end }, index) => ({
    kind: 'cut',
    label: `Marker ${index + 1}`,
    frame: start,
    minFrame: index === 0 ? 0 : slices[index - 1].start + 1,
    maxFrame: index === 0 ? 0 : end - 1,
  }));
}

/** Holds the state of applying, so that its changes do not render the waveform and the slices. */
function SlicerFooter({ planning, hasManualEdits }: { planning: ChopPlanning; hasManualEdits: boolean }) {
  const { isApplying, applySlices } = useApplySlices(planning, hasManualEdits);
  return (
    <ScreenFooter>
      <Button
        label={`Start pad: ${getPadLabel(planning.plan.startPadIndex)}`}
        variant="secondary"
        onPress={planning.chooseStartPad}
        style={layout.fill}
      />
      <Button label="Apply to pads" disabled={isApplying} onPress={applySlices} style={layout.fill} />
    </ScreenFooter>
  );
}

function Slicer({ audio, origin, onBack }: SampleContentProps & { origin: SlicerOrigin }) {
  const isTwoPane = useIsTwoPane();
  const hasPinnedOptions = useWindowDimensions().height >= TALL_WINDOW_HEIGHT && !isTwoPane;
  const styles = useStyles();
  const colors = useColors();
  const { sample } = audio;
  const edit = useMemo(() => createFullHeightEdit(audio), [audio]);
  const slicing = useSlicing(sample, origin.earlierChops?.cuts ?? normalizeCuts(sample.cutFrames ?? [], sample.frames));
  const { slices, selectedIndex } = slicing;
  const planning = useChopPlan(origin, slicing.cuts);
  const { isPlaying, playheadFrame, playRange, stopAudition } = useAudition(audio.source);

  const playSliceAt = useStableCallback((frame: number) => {
    playRange(slices[findSliceIndex(slices, frame)]);
    slicing.selectFrame(frame);
  });
  const sliceGrid = (
    <SliceGrid
      audio={audio}
      edit={edit}
      slices={slices}
      selectedIndex={selectedIndex}
      startPadIndex={planning.plan.startPadIndex}
      onPlay={playSliceAt}
    />
  );

  return (
    <>
      <ScreenHeader
        title={sample.name}
        subtitle={`Slicer · ${planning.tempo ? formatTempo(planning.tempo) : formatSeconds(getSampleSeconds(sample))}`}
        onTitlePress={planning.correctTempo}
        onBack={onBack}
        right={
          <IconButton
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop sample' : 'Play sample'}
            size={18}
            onPress={() => (isPlaying ? stopAudition() : playRange(edit.range))}
          />
        }
      />
      <WaveformEditor
        audio={audio}
        edit={edit}
        color={colors.audio.cyan}
        activeRange={slices[selectedIndex]}
        activeColor={colors.accent}
        activeStyle={styles.selectedSlice}
        markers={createMarkers(slices)}
        playheadFrame={playheadFrame}
        onMarkerChange={slicing.moveSliceStart}
        onTap={playSliceAt}
        style={styles.waveform}
      />
      <View style={styles.panels}>
        <ScrollView style={layout.fill} contentContainerStyle={styles.panelContent}>
          <SliceControls slicing={slicing} />
          {!hasPinnedOptions && <ChopOptions {...planning} />}
          {!isTwoPane && sliceGrid}
        </ScrollView>
        {isTwoPane && (
          <ScrollView style={layout.fill} contentContainerStyle={[styles.panelContent, styles.sideContent]}>
            {sliceGrid}
          </ScrollView>
        )}
      </View>
      <PlaybackNotice />
      {hasPinnedOptions && (
        <View style={[layout.column, styles.options]}>
          <ChopOptions {...planning} />
        </View>
      )}
      <SlicerFooter planning={planning} hasManualEdits={slicing.hasManualEdits} />
    </>
  );
}

interface SlicerScreenProps extends Pick<SlicerOrigin, 'initialBpm'> {
  sampleId: string;
  /** The pad that the Slicer was opened from. If it plays the chop `sampleId`, its source opens. */
  padIndex?: number;
}

export function SlicerScreen({ sampleId, padIndex, initialBpm }: SlicerScreenProps) {
  const { samples } = useApplication().library;
  const editor = useEditor();
  // A snapshot, so that applying the slices does not change the screen while it closes.
  const [{ song, kitId }] = useState({ song: editor.song.getState(), kitId: editor.getSelectedTrack().kitId });
  const kit = getKit(song, kitId);
  const sourcePad = kit.pads.find(({ index }) => index === padIndex);
  const uncutSampleId = useStore(samples, ({ items }) => getUncutSample(sampleId, items)?.id ?? sampleId);
  return (
    <SampleScreen title="Slicer" sampleId={sourcePad?.layers[0]?.sampleId === sampleId ? uncutSampleId : sampleId}>
      {(props) => {
        const source = props.audio.sample;
        const earlierChops = findAppliedChops(kit, source, samples.getState().items, padIndex);
        return <Slicer {...props} origin={{ song, kitId, source, sourcePad, earlierChops, initialBpm }} />;
      }}
    </SampleScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectedSlice: { backgroundColor: colors.accentTint },
  waveform: { flexGrow: 10, flexBasis: 200 },
  /** The basis fits the controls with either the options or two rows of slices. */
  panels: { flexDirection: 'row', minHeight: 0, flexGrow: 1, flexShrink: 1, flexBasis: 256 },
  sideContent: { paddingLeft: 0 },
  options: { paddingBottom: 0 },
  panelContent: { paddingHorizontal: SCREEN_INSET, paddingVertical: 4, gap: 4 },
}));
