import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { NameText } from '@/src/components/NameText';
import { Touchable } from '@/src/components/Touchable';
import type { BarRange } from '@/src/model/project';

import { getZoomRange } from './songAxis';
import { useSongLayout } from './songViewState';

export const HEADING_HEIGHT = TOUCH_TARGET;

interface PartHeadingsProps {
  zoomedRanges: readonly BarRange[];
  onZoom(zoomedRanges: readonly BarRange[]): void;
}

/** The names of the columns. A tap zooms into one, and the corner zooms back out. */
export function PartHeadings({ zoomedRanges, onZoom }: PartHeadingsProps) {
  const { axis, labelWidth } = useSongLayout();
  return (
    <View style={styles.row}>
      <View style={{ width: labelWidth }}>
        {zoomedRanges.length > 0 && (
          <Touchable aria-label="Zoom out" style={styles.zoomOut} onPress={() => onZoom(zoomedRanges.slice(0, -1))}>
            <Icon name="zoomOut" size={18} color="accent" />
            <AppText variant="pill" color="accent">
              Out
            </AppText>
          </Touchable>
        )}
      </View>
      {axis.columns.map(({ fromBar, name, heading, width }, index) => (
        <Touchable
          key={fromBar}
          aria-label={`Zoom to ${name}`}
          style={[styles.heading, { width }]}
          onPress={() => axis.columns.length > 1 && onZoom([...zoomedRanges, getZoomRange(axis, index)])}
        >
          <NameText name={heading} variant="tool" color="secondaryText" lineCount={2} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HEADING_HEIGHT, flexDirection: 'row' },
  zoomOut: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 8, paddingTop: 4 },
  heading: { justifyContent: 'center', paddingLeft: 1, paddingRight: 2, paddingTop: 4 },
});
