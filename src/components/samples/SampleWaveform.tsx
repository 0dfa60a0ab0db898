import type { StyleProp, ViewStyle } from 'react-native';

import { PlaybackWaveform } from '@/src/components/PlaybackWaveform';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { getSampleSeconds, type Sample } from '@/src/model/sample';
import { getAudioColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

import type { MediaPlayback } from '../useMediaPlayback';

interface SampleWaveformProps {
  sample: Sample;
  /** Null while `sample` is not playing. */
  positionSeconds: MediaPlayback['positionSeconds'] | null;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

export function SampleWaveform({ sample, ...props }: SampleWaveformProps) {
  return (
    <PlaybackWaveform
      {...props}
      peaks={useSampleOverview(sample)}
      color={getAudioColor(useColors(), sample.name)}
      durationSeconds={getSampleSeconds(sample)}
    />
  );
}
