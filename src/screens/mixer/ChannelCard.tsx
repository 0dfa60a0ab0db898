import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Slider } from '@/src/components/Slider';
import { Surface } from '@/src/components/Surface';
import { useSelectedTrack } from '@/src/hooks/useEditor';
import type { MixerControl } from '@/src/model/mixer';
import { getLane } from '@/src/sequencing/automation';

import { AutomationDot } from './AutomationDot';
import { useTrackControl } from './useTrackControl';

const CONTROL_NAMES = ['pan', 'filter', 'reverbSend', 'delaySend'] as const;
/** Fits `LP 19.0 kHz`, so that the track keeps its length during a drag. */
const VALUE_WIDTH = 90;

interface ChannelSliderProps {
  trackId: string;
  name: MixerControl;
  isAutomated: boolean;
}

const ChannelSlider = memo(function ChannelSlider({ trackId, name, isAutomated }: ChannelSliderProps) {
  const sliderProps = useTrackControl(trackId, name);
  const labelView = (
    <View style={styles.label}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {sliderProps.label}
      </AppText>
      {isAutomated && <AutomationDot label={sliderProps.label} />}
    </View>
  );
  return <Slider {...sliderProps} labelView={labelView} valueWidth={VALUE_WIDTH} />;
});

/** Pan, filter and sends of the selected track. */
export function ChannelCard() {
  const track = useSelectedTrack();
  return (
    // The key ends a drag when another track is selected.
    <Surface key={track.id} role="group" aria-label={`${track.name} channel`} style={styles.card}>
      {CONTROL_NAMES.map((name) => (
        <ChannelSlider key={name} trackId={track.id} name={name} isAutomated={getLane(track, name) !== null} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12 },
  label: { minWidth: 62, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
