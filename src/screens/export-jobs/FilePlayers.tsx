import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { PlaybackWaveform } from '@/src/components/PlaybackWaveform';
import { Surface } from '@/src/components/Surface';
import { Touchable } from '@/src/components/Touchable';
import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { ExportedFile } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';
import { formatClockTime, formatGain } from '@/src/utils/text';

import { getFileTitle } from './jobText';
import { useFileWaveform } from './useFileWaveform';

export interface FilePlayerProps {
  file: ExportedFile;
  durationSeconds: number;
  /** Null while the file is not playing. */
  positionSeconds: SharedValue<number> | null;
  onPlay(startSeconds: number): void;
  onStop(): void;
}

export function FilePlayerCard({ file, durationSeconds, positionSeconds, onPlay, onStop }: FilePlayerProps) {
  const waveformProps = useFileWaveform(file);
  const waveformHeight = useIsTwoPane() ? 180 : 72;
  const { width, onLayout } = useLayoutSize();
  const [wholeSeconds, setWholeSeconds] = useState(0);
  const isPlaying = positionSeconds !== null;
  const elapsedSeconds = isPlaying ? wholeSeconds : 0;
  useAnimationFrames(isPlaying, () => setWholeSeconds(Math.floor(positionSeconds?.get() ?? 0)));

  const seekTo = (seconds: number) => onPlay(clamp(seconds, 0, durationSeconds));
  const seekGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => seekTo((x / width) * durationSeconds));
  const seekProps = getAdjustableProps({
    label: 'Playback position',
    value: elapsedSeconds,
    min: 0,
    max: durationSeconds,
    valueText: formatClockTime(elapsedSeconds),
    onStep: (direction) => seekTo(elapsedSeconds + (direction * durationSeconds) / 10),
  });
  return (
    <Surface style={styles.card}>
      <View style={layout.row}>
        <IconButton
          variant="accent"
          icon={isPlaying ? 'stop' : 'play'}
          label={`${isPlaying ? 'Stop' : 'Play'} ${file.name}`}
          onPress={() => (isPlaying ? onStop() : onPlay(0))}
        />
        <View style={layout.fill}>
          <AppText variant="captionStrong">{file.name}</AppText>
          <AppText
            variant="footnote"
            color="secondaryText"
          >{`${formatClockTime(elapsedSeconds)} / ${formatClockTime(durationSeconds)} · Peak ${formatGain(file.peak)}`}</AppText>
        </View>
      </View>
      <GestureDetector gesture={seekGesture} touchAction="pan-y">
        <View {...seekProps} onLayout={onLayout}>
          <PlaybackWaveform
            {...waveformProps}
            positionSeconds={positionSeconds}
            durationSeconds={durationSeconds}
            style={{ height: waveformHeight }}
          />
        </View>
      </GestureDetector>
    </Surface>
  );
}

export function StemRow({ file, durationSeconds, positionSeconds, onPlay, onStop }: FilePlayerProps) {
  const waveformProps = useFileWaveform(file);
  const isPlaying = positionSeconds !== null;
  const level = file.peak === 0 ? 'Silent' : formatGain(file.peak);
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${getFileTitle(file)}, ${level}`}
      onPress={() => (isPlaying ? onStop() : onPlay(0))}
      style={[layout.row, styles.row]}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} size={16} />
      <View style={styles.rowText}>
        <AppText variant="caption" numberOfLines={1}>
          {getFileTitle(file)}
        </AppText>
        <AppText variant="footnote" color={file.peak > 1 ? 'warning' : 'secondaryText'}>
          {level}
        </AppText>
      </View>
      <PlaybackWaveform
        {...waveformProps}
        positionSeconds={positionSeconds}
        durationSeconds={durationSeconds}
        style={styles.rowWaveform}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },

  row: { minHeight: 60, paddingHorizontal: 14 },
  rowText: { width: '30%' },
  rowWaveform: { flex: 1, height: 34 },
});
