import { useMemo } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { useAudition } from '@/src/components/samples/useAudition';
import { ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import type { Marker } from '@/src/components/waveform-editor/MarkerView';
import { SampleScreen, type SampleContentProps } from '@/src/components/waveform-editor/SampleScreen';
import { createFullHeightEdit } from '@/src/components/waveform-editor/waveformData';
import { WaveformEditor } from '@/src/components/waveform-editor/WaveformEditor';
import type { FrameRange } from '@/src/dsp/sampleEdit';
import { findSliceIndex } from '@/src/dsp/slices';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { getPadLabel } from '@/src/model/pad';
import { getSampleSeconds } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { formatSeconds } from '@/src/utils/text';

import { SliceControls } from './SliceControls';
import { SliceGrid } from './SliceGrid';
import { useApplySlices } from './useApplySlices';
import { useSlicing } from './useSlicing';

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

function Slicer({ audio, onBack }: SampleContentProps) {
  const styles = useStyles();
  const colors = useColors();
  const { sample } = audio;
  const edit = useMemo(() => createFullHeightEdit(audio), [audio]);
  const slicing = useSlicing(sample);
  const { slices, selectedIndex } = slicing;
  const { startPadIndex, isApplying, chooseStartPad, applySlices } = useApplySlices(
    sample,
    slices,
    slicing.hasManualEdits,
  );
  const { isPlaying, playheadFrame, playRange, stopAudition } = useAudition(audio.source);

  const playSliceAt = useStableCallback((frame: number) => {
    playRange(slices[findSliceIndex(slices, frame)]);
    slicing.selectFrame(frame);
  });

  return (
    <>
      <ScreenHeader
        title={sample.name}
        subtitle={`Slicer · ${formatSeconds(getSampleSeconds(sample))}`}
        onBack={onBack}
        right={
          <IconButton
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop' : 'Play sample'}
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
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <SliceControls slicing={slicing} />
        <SliceGrid
          audio={audio}
          edit={edit}
          slices={slices}
          selectedIndex={selectedIndex}
          startPadIndex={startPadIndex}
          onPlay={playSliceAt}
        />
      </ScrollView>
      <ScreenFooter>
        <Button
          label={`Start pad: ${getPadLabel(startPadIndex)}`}
          variant="secondary"
          onPress={chooseStartPad}
          style={layout.fill}
        />
        <Button label="Apply to pads" disabled={isApplying} onPress={applySlices} style={layout.fill} />
      </ScreenFooter>
    </>
  );
}

export function SlicerScreen({ sampleId }: { sampleId: string }) {
  return <SampleScreen title="Slicer" sampleId={sampleId} Content={Slicer} />;
}

const useStyles = createStylesHook((colors) => ({
  selectedSlice: { backgroundColor: colors.accentTint },
  waveform: { flexGrow: 4, flexBasis: 200 },
  /** The basis fits the controls and two rows of slices. */
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 296 },
  panelContent: { paddingHorizontal: SCREEN_INSET, paddingVertical: 4, gap: 4 },
}));
