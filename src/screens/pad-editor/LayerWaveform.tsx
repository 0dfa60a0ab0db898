import { View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Waveform } from '@/src/components/Waveform';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import type { PadEditing } from './usePadEditing';

/** The selected layer's sample, dimmed before its start offset. The pad must have a layer. */
export function LayerWaveform({ pad, layerIndex, samples, color }: PadEditing) {
  const styles = useStyles();
  const { sampleId, offsetSamples } = pad.layers[layerIndex];
  const sample = samples.get(sampleId);
  const peaks = useSampleOverview(sample);
  return (
    <View style={styles.canvas}>
      <View style={layout.fill}>
        <Waveform peaks={peaks} color={color} style={styles.waveform} />
        {sample && offsetSamples > 0 && (
          <View style={[styles.skipped, { width: `${Math.min(100, (100 * offsetSamples) / sample.frames)}%` }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, paddingHorizontal: SCREEN_INSET, backgroundColor: colors.card },
  waveform: { flex: 1, marginVertical: 10 },
  skipped: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    opacity: 0.8,
    borderRightWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.card,
  },
}));
