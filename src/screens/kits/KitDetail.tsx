import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { BankSelector } from '@/src/components/pads/BankSelector';
import { PadGrid } from '@/src/components/pads/PadGrid';
import { ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePadColors } from '@/src/hooks/usePadColors';
import { listUsedBanks, type Kit } from '@/src/model/kit';
import { getBankIndex } from '@/src/model/pad';
import { readImportReport } from '@/src/storage/importReports';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { describeKit, summarizeImportReport } from './kitText';
import { LoadKitFooter } from './LoadKitFooter';
import { PlayedPadCard } from './PlayedPadCard';
import { showImportReport } from './showImportReport';
import { useKitActions } from './useKitActions';
import { useKitAudition } from './useKitAudition';

interface KitDetailProps {
  kit: Kit;
  /** Absent when the detail is a pane beside the list. */
  onClose?(): void;
}

export function KitDetail({ kit, onClose }: KitDetailProps) {
  const { fileSystem } = useApplication().library;
  const { showKitMenu } = useKitActions();
  const [bankIndex, setBankIndex] = useState(listUsedBanks(kit)[0] ?? 0);
  const { triggerPad, isLoading, error, reloadSounds } = useKitAudition(kit.pads, bankIndex);
  const { value: report } = useAsyncValue(
    useCallback(() => readImportReport(fileSystem, kit.id), [fileSystem, kit.id]),
  );
  const { width, onLayout } = useLayoutSize();
  const [playedIndex, setPlayedIndex] = useState<number>();
  const bankPads = kit.pads.filter((pad) => getBankIndex(pad.index) === bankIndex);
  const shownPad = bankPads.find((pad) => pad.index === playedIndex) ?? bankPads.find((pad) => pad.layers.length > 0);
  const cardPad = shownPad ?? bankPads[0];
  const padColors = usePadColors(kit.pads);
  const hint = !shownPad ? 'This bank is empty' : playedIndex === undefined ? 'Tap a pad to hear it' : null;

  function handlePadDown(padIndex: number, velocity: number) {
    const releasePad = triggerPad(padIndex, velocity);
    setPlayedIndex(padIndex);
    return releasePad;
  }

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
          <Notice tone="error" message={getUserMessage(error)} action={{ label: 'Try again', onPress: reloadSounds }} />
        ) : (
          report && (
            <Notice
              {...summarizeImportReport(report)}
              action={{ label: 'Import report', onPress: () => showImportReport([{ kit, report }]) }}
            />
          )
        )}
        <PlayedPadCard pad={cardPad} color={padColors[cardPad.index]} status={isLoading ? 'Loading sounds…' : hint} />
        <BankSelector kit={kit} style={styles.banks} value={bankIndex} onChange={setBankIndex} />
        <PadGrid
          pads={kit.pads}
          bankIndex={bankIndex}
          isPadSelected={(index) => index === playedIndex}
          onPadDown={handlePadDown}
          style={[styles.grid, { flexBasis: Math.max(0, width - 2 * SCREEN_INSET) }]}
        />
      </View>
      <LoadKitFooter kit={kit} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 2 },
  banks: { marginVertical: -6 },
  grid: { flexGrow: 1, flexShrink: 1, minHeight: 0 },
});
