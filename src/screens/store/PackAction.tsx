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
import { findInstallation } from '@/src/store/downloads/download';
import { getOwnership } from '@/src/store/ownership';
import { layout } from '@/src/theme/layout';
import { formatByteCount } from '@/src/utils/text';

import { usePackStatus } from './usePackStatus';

/** The next step for a pack: buy, wait, download, update or play. */
export function PackAction({ pack }: { pack: Pack }) {
  const { library, storefront } = useApplication();
  const { buyPack, playPack } = usePackActions();
  const { ownership, price } = usePackStatus(pack);
  const isBuying = useStore(storefront.purchases, (state) => state.buyingPackId === pack.id);
  const download = useStore(storefront.downloads, (downloads) => downloads.get(pack.id));
  const installation = useStore(library.kits, ({ items }) => findInstallation(download, items));
  const [isChecking, setIsChecking] = useState(false);
  const startDownload = () => storefront.downloads.startDownload(pack);

  async function checkPayment() {
    setIsChecking(true);
    await storefront.purchases.synchronizePurchases();
    setIsChecking(false);
    if (getOwnership(storefront.purchases.getState(), pack) === 'processing') showToast('Still processing');
  }

  if (ownership === 'processing' && !isBuying)
    return (
      <Button
        label="Check payment"
        icon="retry"
        variant="secondary"
        isBusy={isChecking}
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
  return (
    <>
      {installation.pack.version < pack.version && (
        <Button label="Update" variant="secondary" onPress={startDownload} />
      )}
      <Button label="Play in a new project" icon="pads" onPress={() => playPack(installation)} style={layout.fill} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, flexDirection: 'row', paddingLeft: SCREEN_INSET } });
