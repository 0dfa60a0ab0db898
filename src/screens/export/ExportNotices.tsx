import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Notice } from '@/src/components/Notice';
import { useEditor } from '@/src/hooks/useEditor';
import { getSoloedTracks } from '@/src/model/song';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';
import { formatByteCount } from '@/src/utils/text';

import { describePlan } from './FilesSection';
import type { ExportSetup } from './useExportSetup';

/** What the Export button will produce, with any warning or error. It stays visible above the button. */
export function ExportNotices({ setup: { song, plan, planningError } }: { setup: ExportSetup }) {
  const styles = useStyles();
  const editor = useEditor();
  const soloedTracks = getSoloedTracks(song.tracks);
  const soloSubject = soloedTracks.length === 1 ? `“${soloedTracks[0].name}” is` : `${soloedTracks.length} tracks are`;
  return (
    <View style={styles.container}>
      <View style={[layout.column, styles.notices]}>
        {soloedTracks.length > 0 && (
          <Notice
            tone="warning"
            message={`${soloSubject} soloed, so the other tracks are left out.`}
            action={{ label: 'Export all', onPress: editor.commands.clearSolo }}
          />
        )}
        {planningError !== undefined && <Notice tone="error" message={getUserMessage(planningError)} />}
        {plan?.isStorageLow && (
          <Notice tone="warning" message={`Storage is almost full: ${formatByteCount(plan.freeByteCount)} free.`} />
        )}
        {planningError === undefined && (
          <AppText variant="footnote" color="secondaryText" isCentered>
            {plan ? describePlan(plan) : 'Measuring…'}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  notices: { gap: 6, paddingTop: 8, paddingBottom: 0 },
}));
