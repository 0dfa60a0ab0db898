import { View } from 'react-native';

import type { AudioHue } from '@/constants/colors';
import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import type { StorageKind, StorageUsage } from '@/src/library/storage/measureStorage';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { sumBy } from '@/src/utils/math';
import { formatByteCount } from '@/src/utils/text';

const LEGEND: { kind: StorageKind; label: string; hue?: AudioHue }[] = [
  { kind: 'recordings', label: 'Recordings and bounces', hue: 'red' },
  { kind: 'sounds', label: 'Other sounds', hue: 'cyan' },
  { kind: 'exports', label: 'Exports', hue: 'purple' },
  { kind: 'caches', label: 'Caches', hue: 'orange' },
  { kind: 'projects', label: 'Projects and kits', hue: 'green' },
  { kind: 'temporary', label: 'Temporary files' },
];

/** The space that the app takes, as a total, a stacked bar and a legend. */
export function UsageCard({ usage: { byteCounts, freeByteCount } }: { usage: StorageUsage }) {
  const styles = useStyles();
  const colors = useColors();
  const entries = LEGEND.map(({ kind, label, hue }) => ({
    label,
    byteCount: byteCounts[kind],
    backgroundColor: hue ? colors.audio[hue] : colors.inactiveWaveform,
  }));
  const totalByteCount = sumBy(entries, (entry) => entry.byteCount);
  return (
    <View style={styles.card}>
      <View style={styles.totals}>
        <AppText variant="largeTitle">{formatByteCount(totalByteCount)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatByteCount(freeByteCount)} free
        </AppText>
      </View>
      <View aria-hidden style={[styles.bar, totalByteCount === 0 && styles.emptyBar]}>
        {entries.map(
          ({ label, byteCount, backgroundColor }) =>
            byteCount > 0 && <View key={label} style={[styles.segment, { flexGrow: byteCount, backgroundColor }]} />,
        )}
      </View>
      {entries.map(({ label, byteCount, backgroundColor }) => (
        <View key={label} accessible style={layout.row}>
          <View style={[styles.dot, { backgroundColor }]} />
          <AppText variant="caption" style={layout.fill}>
            {label}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatByteCount(byteCount)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SCREEN_INSET, paddingTop: 12, gap: 10 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  bar: { height: 20, flexDirection: 'row', gap: 2, marginBottom: 4, borderRadius: 6, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.controlFill },
  segment: { flexBasis: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));
