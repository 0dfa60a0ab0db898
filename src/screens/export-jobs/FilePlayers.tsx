import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { NameText } from '@/src/components/NameText';
import { PlaybackWaveform } from '@/src/components/PlaybackWaveform';
import { Surface } from '@/src/components/Surface';
import { Touchable } from '@/src/components/Touchable';
import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { ExportedFile, FileLevels } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';
import { clamp, convertDecibelsToGain } from '@/src/utils/math';
import { formatClockTime, formatGain } from '@/src/utils/text';

import { getFileTitle, getQualifiedFileTitle } from './jobText';
import { useFileWaveform } from './useFileWaveform';

export interface FilePlayerProps {
  file: ExportedFile;
  durationSeconds: number;
  /** Null while the file is not playing. */
  positionSeconds: SharedValue<number> | null;
  onPlay(startSeconds: number): void;
  onStop(): void;
}

function LevelReadouts({ levels: { loudness, truePeak } }: { levels: FileLevels }) {
  const gains = { LUFS: convertDecibelsToGain(loudness ?? -Infinity), 'True peak': truePeak };
  return Object.entries(gains).map(([label, gain]) => {
    const value = formatGain(gain).replace(' dB', '');
    return (
      <View key={label} accessible role="img" aria-label={`${label}: ${value}`} style={styles.readout}>
        <AppText variant="captionStrong">{value}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
      </View>
    );
  });
}

export function FilePlayerCard({
  file,
  durationSeconds,
  positionSeconds,
  isMeasuring,
  onPlay,
  onStop,
}: FilePlayerProps & { isMeasuring: boolean }) {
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
      <CompactTextScope>
        <View style={layout.row}>
          <IconButton
            variant="accent"
            icon={isPlaying ? 'stop' : 'play'}
            label={`${isPlaying ? 'Stop' : 'Play'} ${file.name}`}
            onPress={() => (isPlaying ? onStop() : onPlay(0))}
          />
          <View style={layout.fill}>
            <NameText variant="captionStrong" name={getQualifiedFileTitle(file)} />
            <AppText
              variant="footnote"
              color="secondaryText"
            >{`${formatClockTime(elapsedSeconds)} / ${formatClockTime(durationSeconds)}`}</AppText>
          </View>
          {file.levels ? (
            <LevelReadouts levels={file.levels} />
          ) : (
            <AppText variant="footnote" color="secondaryText">
              {isMeasuring ? 'Measuring…' : 'Not measured'}
            </AppText>
          )}
        </View>
      </CompactTextScope>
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
  const isChanged = file.comparison === 'changed';
  const status = isChanged ? 'Changed' : file.peak === 0 ? 'Silent' : formatGain(file.peak);
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${getFileTitle(file)}, ${status}`}
      onPress={() => (isPlaying ? onStop() : onPlay(0))}
      style={[layout.row, styles.row]}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} size={16} />
      <CompactTextScope>
        <View style={styles.rowText}>
          <NameText variant="caption" name={getFileTitle(file)} />
          <AppText variant="footnote" color={isChanged ? 'accent' : file.peak > 1 ? 'warning' : 'secondaryText'}>
            {status}
          </AppText>
        </View>
      </CompactTextScope>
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
  readout: { alignItems: 'center', paddingLeft: 4 },
  row: { minHeight: 56, paddingHorizontal: 14 },
  rowText: { width: '32%' },
  rowWaveform: { flex: 1, height: 34 },
});
