import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { ListSection } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { LOW_STORAGE_BYTES } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';
import { formatPercent } from '@/src/utils/text';

import { CleanupSection } from './CleanupSection';
import { UsageCard } from './UsageCard';
import { useStorageReport } from './useStorageReport';

export function StorageScreen() {
  const { value: report, error, isPending, fraction, reloadValue } = useStorageReport();
  const { secondaryText } = useColors();
  const isTwoPane = useIsTwoPane();

  function renderContent() {
    if (!report && isPending) return <LoadingState label={`Measuring storage · ${formatPercent(fraction)}`} />;
    if (!report) {
      return (
        <EmptyState icon="error" title="Couldn’t measure the storage" message={getUserMessage(error)}>
          <Button label="Try again" onPress={reloadValue} />
        </EmptyState>
      );
    }
    return (
      <ScrollView contentContainerStyle={[layout.column, isTwoPane && styles.wideColumn]}>
        {report.freeByteCount < LOW_STORAGE_BYTES && (
          <Notice tone="warning" message="This device is almost full. Recordings and exports may not fit." />
        )}
        <View style={[styles.sections, isTwoPane && styles.panes]}>
          <View style={isTwoPane && layout.fill}>
            <ListSection title="Used by Chopwax">
              <UsageCard usage={report} />
            </ListSection>
          </View>
          <View style={isTwoPane && layout.fill}>
            <CleanupSection report={report} onChange={reloadValue} />
          </View>
        </View>
      </ScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Storage"
        onBack={() => navigateBack('/settings')}
        right={
          report &&
          isPending && <ActivityIndicator aria-label="Measuring storage" color={secondaryText} style={layout.fill} />
        }
      />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideColumn: { maxWidth: '100%' },
  sections: { gap: 16 },
  panes: { flexDirection: 'row' },
});
