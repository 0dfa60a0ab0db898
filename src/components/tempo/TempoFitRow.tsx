import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { useProject } from '@/src/hooks/useEditor';
import type { Pad } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';

import { AppText, CompactTextScope } from '../AppText';
import { OptionGroup, type OptionGroupProps } from '../OptionGroup';
import { formatBpm } from './formatTempo';

/** In a narrower window the tempo is set small, under the word "Fit", so that the options stay on the same row. */
const WIDE_WINDOW_WIDTH = 390;
const TEMPO_MODE_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'repitch', label: 'Repitch' },
  { value: 'stretch', label: 'Keep pitch' },
] as const;

export function TempoFitRow(props: Pick<OptionGroupProps<Pad['tempoMode']>, 'value' | 'onChange'>) {
  const bpmText = formatBpm(useProject().bpm);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  return (
    <View style={[layout.row, styles.row]}>
      <CompactTextScope>
        <View aria-hidden style={layout.fill}>
          <AppText>{isWide ? `Fit ${bpmText}` : 'Fit'}</AppText>
          {!isWide && (
            <AppText variant="tool" color="secondaryText">
              {bpmText}
            </AppText>
          )}
        </View>
      </CompactTextScope>
      <OptionGroup {...props} label={`Fit ${bpmText}`} options={TEMPO_MODE_OPTIONS} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingLeft: SCREEN_INSET, paddingRight: 10, paddingVertical: 2 } });
