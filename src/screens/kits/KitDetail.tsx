import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { BankSelector } from '@/src/components/pads/BankSelector';
import { PadGrid } from '@/src/components/pads/PadGrid';
import { ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { Kit } from '@/src/model/kit';
import { readImportReport } from '@/src/storage/importReports';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { describeKit, listUsedBanks, summarizeImportReport } from './kitText';
import { LoadKitFooter } from './LoadKitFooter';
import { showImportReport } from './showImportReport';
import { useKitActions } from './useKitActions';
import { useKitAudition } from './useKitAudition';

const MAX_GRID_ASPECT_RATIO = 1.3;

interface KitDetailProps {
  kit: Kit;
  /** Absent when the detail is a pane beside the list. */
  onClose?(): void;
}

export function KitDetail({ kit, onClose }: KitDetailProps) {
  const { fileSystem } = useApplication().library;
  const { showKitMenu } = useKitActions();
  const [bankIndex, setBankIndex] = useState(listUsedBanks(kit)[0] ?? 0);
  const { triggerPad, isLoading, error } = useKitAudition(kit.pads, bankIndex);
  const { value: report } = useAsyncValue(
    useCallback(() => readImportReport(fileSystem, kit.id), [fileSystem, kit.id]),
  );
  const { width, onLayout } = useLayoutSize();
  const hint = listUsedBanks(kit).includes(bankIndex) ? 'Tap a pad to hear it.' : 'This bank is empty.';

  return (
    <>
      <ScreenHeader
        title={kit.name}
        subtitle={describeKit(kit)}
        left={onClose ? undefined : <View />}
        onBack={onClose}
        right={<IconButton icon="more" label="Kit options" onPress={() => showKitMenu(kit, onClose)} />}
      />
      <View onLayout={onLayout} style={[layout.fill, layout.column, styles.content]}>
        {error !== undefined ? (
          <Notice tone="error" message={getUserMessage(error)} />
        ) : (
          report && (
            <Notice
              {...summarizeImportReport(report)}
              action={{ label: 'Import report', onPress: () => showImportReport([{ kit, report }]) }}
            />
          )
        )}
        <BankSelector value={bankIndex} onChange={setBankIndex} />
        <PadGrid
          pads={kit.pads}
          bankIndex={bankIndex}
          onPadDown={triggerPad}
          style={[layout.fill, width > 0 && { maxHeight: (width - 2 * SCREEN_INSET) * MAX_GRID_ASPECT_RATIO }]}
        />
        <AppText variant="footnote" color="secondaryText" isCentered style={styles.hint}>
          {isLoading ? 'Loading sounds…' : hint}
        </AppText>
      </View>
      <LoadKitFooter kit={kit} />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 4, paddingBottom: 0 }, hint: { marginTop: 4 } });
