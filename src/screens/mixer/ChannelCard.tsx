import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Slider } from '@/src/components/Slider';
import { Surface } from '@/src/components/Surface';
import { useSelectedTrack } from '@/src/hooks/useEditor';
import type { MixerControl } from '@/src/model/mixer';

import { AutomationDot } from './AutomationDot';
import { CONTROL_SLIDERS } from './controlSliders';
import { useTrackControl } from './useTrackControl';

const CONTROL_NAMES = ['pan', 'filter', 'reverbSend', 'delaySend'] as const;
/** Fits `LP 19.0 kHz`, so that the track keeps its length during a drag. */
const VALUE_WIDTH = 90;

interface ControlProps {
  trackId: string;
  name: MixerControl;
}

const ControlLabel = memo(function ControlLabel(props: ControlProps) {
  const { label } = CONTROL_SLIDERS[props.name];
  return (
    <View style={styles.label}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AutomationDot {...props} label={label} />
    </View>
  );
});

function ChannelSlider(props: ControlProps) {
  const sliderProps = useTrackControl(props.trackId, props.name);
  return <Slider {...sliderProps} labelView={<ControlLabel {...props} />} valueWidth={VALUE_WIDTH} />;
}

const Channel = memo(function Channel({ trackId, trackName }: { trackId: string; trackName: string }) {
  return (
    <Surface role="group" aria-label={`${trackName} channel`} style={styles.card}>
      {CONTROL_NAMES.map((name) => (
        <ChannelSlider key={name} trackId={trackId} name={name} />
      ))}
    </Surface>
  );
});

/** Pan, filter and sends of the selected track. */
export function ChannelCard() {
  const { id, name } = useSelectedTrack();
  // The key ends a drag when another track is selected.
  return <Channel key={id} trackId={id} trackName={name} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12 },
  label: { minWidth: 62, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
