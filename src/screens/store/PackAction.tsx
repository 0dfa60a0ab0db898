import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { DownloadProgress } from '@/src/components/packs/DownloadProgress';
import { usePackActions } from '@/src/components/packs/usePackActions';
import { Surface } from '@/src/components/Surface';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Pack } from '@/src/store/api/contract';
import { getOwnership } from '@/src/store/ownership';
import { layout } from '@/src/theme/layout';
import { formatByteCount } from '@/src/utils/text';

import { usePackStatus } from './usePackStatus';

/** The next step for a pack: buy, wait, download, update or play. */
export function PackAction({ pack }: { pack: Pack }) {
  const { storefront } = useApplication();
  const { buyPack, playPack } = usePackActions();
  const { ownership, price, isLoading, download, installation, hasUpdate } = usePackStatus(pack);
  const isBuying = useStore(storefront.purchases, (state) => state.buyingPackId === pack.id);
  const [isChecking, setIsChecking] = useState(false);
  const startDownload = () => storefront.downloads.startDownload(pack);

  async function checkPayment() {
    setIsChecking(true);
    await storefront.purchases.synchronizePurchases();
    setIsChecking(false);
    if (getOwnership(storefront.purchases.getState(), pack) === 'processing') showToast('Still processing');
  }

  if ((ownership === 'processing' || ownership === 'unknown') && !isBuying)
    return (
      <Button
        label={ownership === 'processing' ? 'Check payment' : 'Check my purchases'}
        icon="retry"
        variant="secondary"
        isBusy={isChecking || isLoading}
        onPress={checkPayment}
        style={layout.fill}
      />
    );
  if (ownership !== 'owned') {
    return (
      <>
        {installation && <Button label="Play" icon="pads" variant="secondary" onPress={() => playPack(installation)} />}
        <Button label={`Buy for ${price}`} isBusy={isBuying} onPress={() => buyPack(pack)} style={layout.fill} />
      </>
    );
  }
  if (download && download.state !== 'done') {
    return (
      <Surface style={styles.progress}>
        <DownloadProgress download={download} />
      </Surface>
    );
  }
  if (!installation) {
    return (
      <Button
        label={`Download · ${formatByteCount(pack.sizeBytes)}`}
        icon="download"
        onPress={startDownload}
        style={layout.fill}
      />
    );
  }
  const hasDeletedKits = installation.kitIds.length !== download?.installation?.kitIds.length;
  return (
    <>
      {(hasUpdate || hasDeletedKits) && (
        <Button label={hasUpdate ? 'Update' : 'Get all kits'} variant="secondary" onPress={startDownload} />
      )}
      <Button label="Play in a new project" icon="pads" onPress={() => playPack(installation)} style={layout.fill} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, flexDirection: 'row', paddingLeft: SCREEN_INSET } });
