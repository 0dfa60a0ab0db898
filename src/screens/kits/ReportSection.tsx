import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { Separator } from '@/src/components/ListSection';
import { Pill } from '@/src/components/Pill';
import { formatPadRanges } from '@/src/components/samples/formatPadRanges';
import type { PadIssue, ParameterReport } from '@/src/model/kitReport';
import { layout } from '@/src/theme/layout';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 64;
const HEADING_ICON_SIZE = 18;

interface ReportSectionProps {
  title: string;
  icon: IconName;
  color?: ColorName;
  explanation?: string;
  rows: readonly { text: string; detail?: string }[];
}

/** One kind of finding in an import or export report. Renders nothing without rows. */
export function ReportSection({ title, icon, color = 'accent', explanation, rows }: ReportSectionProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Separator />
      <View style={[layout.inset, styles.section]}>
        <View style={layout.row}>
          <Icon name={icon} size={HEADING_ICON_SIZE} color={color} />
          <AppText variant="captionStrong" style={layout.fill}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {rows.length}
          </AppText>
        </View>
        <View style={[styles.rows, styles.indent]}>
          {explanation !== undefined && (
            <AppText variant="footnote" color="secondaryText">
              {explanation}
            </AppText>
          )}
          <View role="list" style={styles.rows}>
            {rows.slice(0, visibleCount).map(({ text, detail }, index) => (
              <View key={index} role="listitem" style={styles.row}>
                <AppText variant="caption" style={layout.shrink}>
                  {text}
                </AppText>
                {!!detail && (
                  <AppText variant="footnote" color="secondaryText" style={layout.shrink}>
                    {detail}
                  </AppText>
                )}
              </View>
            ))}
          </View>
          {rows.length > visibleCount && (
            <Pill
              label={`Show ${Math.min(ROW_COUNT_INCREMENT, rows.length - visibleCount)} more`}
              onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
              style={styles.moreButton}
            />
          )}
        </View>
      </View>
    </View>
  );
}

export function ParameterSections({ report }: { report: ParameterReport }) {
  const createRow = ({ description, padLabels }: PadIssue) => ({
    text: description,
    detail: formatPadRanges(padLabels),
  });
  return (
    <>
      <ReportSection
        title="Not supported"
        icon="remove"
        explanation="These settings were left out."
        rows={report.unsupportedParameters.map(createRow)}
      />
      <ReportSection title="Adjusted" icon="sliders" rows={report.adjustedParameters.map(createRow)} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 12, gap: 6 },
  indent: { marginLeft: HEADING_ICON_SIZE + 8 },
  rows: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  moreButton: { alignSelf: 'flex-start' },
});
