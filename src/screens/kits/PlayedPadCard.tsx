import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText, CompactTextScope } from '@/src/components/AppText';
import { NameText } from '@/src/components/NameText';
import { Surface } from '@/src/components/Surface';
import { Waveform } from '@/src/components/Waveform';
import { useSamples } from '@/src/hooks/useApplication';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { getFirstSample, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import { getSampleSeconds } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';
import { formatSeconds } from '@/src/utils/text';

const MIN_HEIGHT_WITH_WAVEFORM = 68;

/** Shows the auditioned `pad` in the height that the grid leaves. `status` replaces the pad's length. */
export function PlayedPadCard({ pad, color, status }: { pad: Pad; color: string; status: string | null }) {
  const samples = useSamples();
  const sample = getFirstSample(pad, samples);
  const peaks = useSampleOverview(sample);
  const { height, onLayout } = useLayoutSize();
  const name = getPadName(pad, samples);
  const fitsWaveform = height >= MIN_HEIGHT_WITH_WAVEFORM;
  const details = [
    pad.muted && 'Muted',
    pad.layers.length > 1 && `${pad.layers.length} layers`,
    sample && formatSeconds(getSampleSeconds(sample)),
  ];
  return (
    <CompactTextScope>
      <Surface onLayout={onLayout} style={styles.card}>
        <View style={[layout.row, styles.heading, !fitsWaveform && layout.fill]}>
          <NameText name={`${getPadLabel(pad.index)} · ${name}`} variant="captionStrong" style={layout.fill} />
          <AppText variant="footnote" color="secondaryText" numberOfLines={1}>
            {status ?? details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {sample && fitsWaveform && <Waveform peaks={peaks} color={color} style={styles.waveform} />}
      </Surface>
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 2, minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  heading: { minHeight: TOUCH_TARGET },
  waveform: { position: 'absolute', top: TOUCH_TARGET, bottom: 12, left: 12, right: 12 },
});
