import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { RefreshErrorNotice } from '@/src/components/packs/RefreshErrorNotice';
import { navigateBack, Screen } from '@/src/components/Screen';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { layout } from '@/src/theme/layout';

import { CatalogLoader } from './CatalogLoader';
import { PackDetail } from './PackDetail';
import { PackGrid } from './PackGrid';

export function StoreScreen() {
  const isTwoPane = useIsTwoPane();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <Screen>
      <View style={[layout.inset, styles.header]}>
        <View style={layout.row}>
          <IconButton icon="chevronLeft" label="Back" onPress={() => navigateBack()} />
          <View style={layout.fill} />
          <IconButton icon="download" label="Downloads" onPress={() => router.navigate('/downloads')} />
          <IconButton icon="account" label="Account" onPress={() => router.navigate('/account')} />
        </View>
        <AppText role="heading" variant="largeTitle">
          Store
        </AppText>
      </View>
      <CatalogLoader>
        {(packs) => {
          if (!isTwoPane) {
            return (
              <>
                <View style={layout.inset}>
                  <RefreshErrorNotice />
                </View>
                <PackGrid packs={packs} onSelect={(packId) => router.navigate(`/store/${packId}`)} />
              </>
            );
          }
          const selectedPack = packs.find((pack) => pack.id === selectedId) ?? packs[0];
          return (
            <View style={layout.panes}>
              <View style={styles.gridPane}>
                <PackGrid packs={packs} selectedId={selectedPack.id} onSelect={setSelectedId} />
              </View>
              <PackDetail key={selectedPack.id} pack={selectedPack} />
            </View>
          );
        }}
      </CatalogLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 6 }, gridPane: { width: '43%' } });
