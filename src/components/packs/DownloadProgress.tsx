import { StyleSheet, View } from 'react-native';

import { useStorefront } from '@/src/hooks/useStorefront';
import { isDownloadActive, type Download } from '@/src/store/downloads/download';
import { layout } from '@/src/theme/layout';
import { formatByteCount } from '@/src/utils/text';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';

function formatStatus({ pack, state, bytesDone, error }: Download): string | undefined {
  const amount = `${formatByteCount(bytesDone)} of ${formatByteCount(pack.sizeBytes)}`;
  if (state === 'failed') return error;
  if (state === 'queued') return 'Waiting…';
  if (state === 'paused') return `Paused · ${amount}`;
  return bytesDone === pack.sizeBytes ? 'Unpacking…' : amount;
}

/** The state and controls of an unfinished download. */
export function DownloadProgress({ download }: { download: Download }) {
  const { downloads } = useStorefront();
  const { pack } = download;
  const hasFailed = download.state === 'failed';
  return (
    <View style={styles.row}>
      <View style={[layout.fill, styles.status]}>
        <AppText numberOfLines={1}>{pack.name}</AppText>
        {!hasFailed && (
          <ProgressBar label={`Download of ${pack.name}`} fraction={download.bytesDone / pack.sizeBytes} />
        )}
        <AppText
          variant="footnote"
          role={hasFailed ? 'alert' : undefined}
          color={hasFailed ? 'destructive' : 'secondaryText'}
        >
          {formatStatus(download)}
        </AppText>
      </View>
      {isDownloadActive(download) ? (
        <IconButton
          variant="plain"
          icon="pause"
          label={`Pause ${pack.name}`}
          onPress={() => downloads.pauseDownload(pack.id)}
        />
      ) : (
        <IconButton
          variant="plain"
          icon={hasFailed ? 'retry' : 'download'}
          label={`${hasFailed ? 'Retry' : 'Resume'} ${pack.name}`}
          onPress={() => downloads.startDownload(pack)}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        color="secondaryText"
        label={`Cancel download of ${pack.name}`}
        onPress={() => downloads.cancelDownload(pack.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  status: { gap: 4, paddingVertical: 8, marginRight: 4 },
});
