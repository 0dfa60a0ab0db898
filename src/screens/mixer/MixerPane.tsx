import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { showError } from '@/src/components/dialogs/dialogs';
import { Pill } from '@/src/components/Pill';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { layout } from '@/src/theme/layout';

import { AddTrackRow } from '../tracks/AddTrackRow';
import { TrackScroller } from '../tracks/TrackScroller';
import { ChannelCard } from './ChannelCard';
import { showDelayDialog, showReverbDialog } from './EffectDialogs';
import { formatDecay, formatDelayTime } from './effectPresets';
import { FaderRow } from './FaderRow';
import { MeterFeedContext, useMeterClock } from './meterFeed';
import { OutputMeter } from './OutputMeter';

/** Below this window width the margins and the output meter's label give way to the faders and meters. */
const NARROW_WIDTH = 360;

function EffectButtons() {
  const editor = useEditor();
  const { reverb, delay } = useProject();
  return (
    <View style={styles.toolbar}>
      <Pill
        label={`Reverb · ${formatDecay(reverb.decaySeconds)}`}
        style={layout.fill}
        onPress={() => showReverbDialog(editor)}
      />
      <Pill
        label={`Delay · ${formatDelayTime(delay.timeTicks)}`}
        style={layout.fill}
        onPress={() => showDelayDialog(editor)}
      />
    </View>
  );
}

/** The output meter, the faders, the selected track's channel and the effects. It fills its parent. */
export function MixerPane() {
  const { history, controls } = useEditor();
  const { height, onLayout } = useLayoutSize();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  useEffect(
    () => controls.recordingErrors.addListener((error) => void showError('Recording stopped', error)),
    [controls],
  );
  return (
    <MeterFeedContext value={useMeterClock()}>
      <View style={[layout.fill, isNarrow ? styles.narrowInset : layout.inset]}>
        <View style={styles.toolbar}>
          <OutputMeter hasLabel={!isNarrow} />
          <UndoRedoButtons history={history} />
        </View>
        <View onLayout={onLayout} style={styles.faders}>
          {height > 0 && <TrackScroller height={height} Row={FaderRow} footer={<AddTrackRow />} />}
        </View>
        <ChannelCard />
        <EffectButtons />
      </View>
    </MeterFeedContext>
  );
}

const styles = StyleSheet.create({
  narrowInset: { paddingHorizontal: 8 },
  toolbar: { flexDirection: 'row', gap: 5 },
  faders: { flex: 1, minHeight: 0, marginVertical: 6 },
});
