import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { DialogSurface } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import type { Sample } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';

import { useMediaPlayer } from '../useMediaPlayback';
import { SampleBrowser } from './SampleBrowser';
import { useSampleListing } from './useSampleListing';

/** Built on `DialogSurface`, because a virtualized list cannot be nested in the scroll view of `Dialog`. */
function SamplePickerDialog({ title, close }: { title: string; close(sample: Sample | null): void }) {
  const playback = useMediaPlayer();
  const { listing, importSounds } = useSampleListing();

  async function importAndPick() {
    playback.stopMedia();
    const samples = await importSounds();
    if (samples.length === 1) close(samples[0]);
  }

  return (
    <DialogSurface label={title} maxWidth={420}>
      <AppText role="heading" variant="header" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.browser}>
        <SampleBrowser isFullWidth listing={listing} playback={playback} onSelect={close} />
      </View>
      <CompactTextScope>
        <View style={[layout.row, styles.buttons]}>
          <Button label="Cancel" variant="secondary" onPress={() => close(null)} style={layout.fill} />
          <Button label="Import" icon="import" variant="secondary" onPress={importAndPick} style={layout.fill} />
        </View>
      </CompactTextScope>
    </DialogSurface>
  );
}

/** Resolves with a sample that the user chooses from the library or imports, or with null if the user cancels. */
export function pickSample(title: string): Promise<Sample | null> {
  return presentDialog<Sample>((close) => <SamplePickerDialog title={title} close={close} />);
}

const styles = StyleSheet.create({
  title: { marginHorizontal: SCREEN_INSET, marginTop: 20, marginBottom: 8, flexShrink: 0 },
  browser: { height: 420, flexShrink: 1 },
  buttons: { padding: SCREEN_INSET },
});
