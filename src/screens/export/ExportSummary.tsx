import { StyleSheet, View } from 'react-native';

import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Notice } from '@/src/components/Notice';
import { Pill } from '@/src/components/Pill';
import type { ExportPlan } from '@/src/export/planExport';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { bounceToSample } from '@/src/library/samples/bounceToSample';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';
import { formatByteCount, formatSeconds } from '@/src/utils/text';

import { formatFileCount } from '../export-jobs/jobText';
import { SkippedBarsNotice } from './SkippedBarsNotice';
import { getSoloWarning } from './soloWarning';
import { useBounceToPad } from './useBounceToPad';
import type { ExportSetup } from './useExportSetup';

function describePlan({ outputs, options, estimatedFrameCount, estimatedByteCount }: ExportPlan): string {
  return [
    formatFileCount(outputs.length, options),
    formatSeconds(estimatedFrameCount / options.sampleRate),
    formatByteCount(estimatedByteCount),
  ].join(' · ');
}

/** What the Export button will produce, any warning or error, and Bounce to pad. It stays visible above the button. */
export function ExportSummary({ setup: { song, options, plan, planningError } }: { setup: ExportSetup }) {
  const styles = useStyles();
  const { library } = useApplication();
  const editor = useEditor();
  const bounceToPad = useBounceToPad();
  const soloWarning = getSoloWarning(song);
  return (
    <CompactTextScope>
      <View style={styles.container}>
        <View style={[layout.column, styles.notices]}>
          {soloWarning !== null && (
            <Notice
              tone="warning"
              message={soloWarning}
              action={{ label: 'Export all', onPress: editor.commands.clearSolo }}
            />
          )}
          {planningError === undefined && <SkippedBarsNotice project={song.project} options={options} />}
          {planningError !== undefined && <Notice tone="error" message={getUserMessage(planningError)} />}
          {plan?.isStorageLow && (
            <Notice tone="warning" message={`Storage is almost full: ${formatByteCount(plan.freeByteCount)} free.`} />
          )}
          {planningError === undefined && (
            <View style={[layout.row, styles.summary]}>
              <AppText variant="footnote" color="secondaryText" style={layout.fill}>
                {plan ? describePlan(plan) : 'Measuring…'}
              </AppText>
              <Pill
                icon="pads"
                label="Bounce to pad"
                onPress={() =>
                  bounceToPad((task) => bounceToSample(library, editor.layerRenderer, song, options, task))
                }
              />
            </View>
          )}
        </View>
      </View>
    </CompactTextScope>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  notices: { gap: 6, paddingTop: 8, paddingBottom: 0 },
  summary: { marginTop: -6, marginBottom: -8 },
}));
