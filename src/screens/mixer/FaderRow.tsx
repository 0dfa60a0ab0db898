import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/src/components/Slider';
import { getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { formatGain } from '@/src/utils/text';

import { CompactTrackName } from '../tracks/CompactTrackName';
import { TrackButton, TrackRowFrame } from '../tracks/TrackRowFrame';
import { TRACK_ROW_HEIGHT, type TrackRowProps } from '../tracks/TrackScroller';
import { AutomationDot } from './AutomationDot';
import { CONTROL_SLIDERS } from './controlSliders';
import { MeterBar } from './MeterBar';
import type { PeakReader } from './meterFeed';
import { useTrackControl } from './useTrackControl';

const formatDecibels = (gain: number) => formatGain(gain).replace(' dB', '');

const TrackMeter = memo(function TrackMeter({ trackId, color }: { trackId: string; color: string }) {
  const readPeak = useCallback<PeakReader>(({ mixer }) => mixer?.readTrackPeak(trackId) ?? 0, [trackId]);
  return (
    <MeterBar readPeak={readPeak} scale={CONTROL_SLIDERS.volume}>
      <View style={[layout.fill, { backgroundColor: color }]} />
    </MeterBar>
  );
});

const TrackName = memo(function TrackName({ track, isSelected, isAudible }: TrackRowProps) {
  return (
    <TrackButton track={track} isSelected={isSelected} style={styles.name}>
      <View style={styles.dotColumn}>
        <AutomationDot trackId={track.id} name="volume" label={`${track.name} volume`} />
      </View>
      <CompactTrackName name={track.name} color={isAudible ? 'text' : 'secondaryText'} />
    </TrackButton>
  );
});

function Fader(props: TrackRowProps) {
  const { track } = props;
  const color = getTrackColor(useColors(), track);
  return (
    <Slider
      {...useTrackControl(track.id, 'volume')}
      isCompact
      label={`${track.name} volume`}
      formatValue={formatDecibels}
      labelView={<TrackName {...props} />}
      meter={<TrackMeter trackId={track.id} color={color} />}
    />
  );
}

/** A track's name, its fader in decibels over its meter, and mute and solo. */
export function FaderRow(props: TrackRowProps) {
  return (
    <TrackRowFrame {...props}>
      <View style={layout.fill}>
        <Fader {...props} />
      </View>
    </TrackRowFrame>
  );
}

const styles = StyleSheet.create({
  name: {
    width: '30%',
    minWidth: 64,
    maxWidth: 150,
    height: TRACK_ROW_HEIGHT,
    marginRight: -5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  dotColumn: { width: 13, alignItems: 'center' },
});
