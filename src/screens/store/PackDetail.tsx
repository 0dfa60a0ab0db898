import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { PackArtwork } from '@/src/components/packs/PackArtwork';
import { RefreshErrorNotice } from '@/src/components/packs/RefreshErrorNotice';
import { PlaybackWaveform } from '@/src/components/PlaybackWaveform';
import { ScreenFooter } from '@/src/components/Screen';
import { useMediaPlayback } from '@/src/components/useMediaPlayback';
import { Waveform } from '@/src/components/Waveform';
import { useStorefront } from '@/src/hooks/useStorefront';
import type { Pack, PackWaveform } from '@/src/store/api/contract';
import { getAudioColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { formatByteCount, formatClockTime, formatCount, formatSeconds } from '@/src/utils/text';

import { PackAction } from './PackAction';
import { PackBadge } from './PackBadge';
import { usePackStatus } from './usePackStatus';

const usePeaks = ({ peaks }: PackWaveform) => useMemo(() => peaks.map((percent) => percent / 100), [peaks]);

function PreviewPlayer({ pack }: { pack: Pack }) {
  const { api } = useStorefront();
  const { activeLocation, positionSeconds, toggleMedia } = useMediaPlayback();
  const isPlaying = activeLocation !== null;
  return (
    <View style={[layout.row, styles.player]}>
      <IconButton
        variant="accent"
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop preview' : 'Play preview'}
        onPress={() => toggleMedia({ url: api.getPreviewUrl(pack.id) })}
      />
      <PlaybackWaveform
        peaks={usePeaks(pack.preview)}
        color={useColors().audio[pack.artwork.hue]}
        positionSeconds={isPlaying ? positionSeconds : null}
        durationSeconds={pack.preview.seconds}
        style={styles.previewWaveform}
      />
    </View>
  );
}

function SoundRow({ sound, index }: { sound: Pack['sounds'][number]; index: number }) {
  const waveform = (
    <Waveform
      peaks={usePeaks(sound)}
      color={getAudioColor(useColors(), sound.name, index)}
      style={styles.soundWaveform}
    />
  );
  return <ListRow title={sound.name} value={formatSeconds(sound.seconds)} leading={waveform} />;
}

export function PackDetail({ pack }: { pack: Pack }) {
  const { ownership } = usePackStatus(pack);
  return (
    <View style={layout.fill}>
      <ScrollView contentContainerStyle={layout.column}>
        <View style={[layout.row, styles.summary]}>
          <PackArtwork artwork={pack.artwork} size={128} cornerRadius={CARD_RADIUS} />
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {pack.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {`${pack.genre}\n${formatCount(pack.sampleCount, 'sample')} · ${formatByteCount(pack.sizeBytes)}`}
            </AppText>
            <PackBadge pack={pack} />
          </View>
        </View>
        <RefreshErrorNotice />
        {ownership === 'processing' && (
          <Notice tone="info" message="You can download this pack once the payment is confirmed." />
        )}
        {ownership === 'refunded' && (
          <Notice tone="info" message="This purchase was refunded. Anything you downloaded stays on this device." />
        )}
        <AppText variant="caption">{pack.description}</AppText>
        <ListSection title={`Preview · ${formatClockTime(pack.preview.seconds)}`}>
          <PreviewPlayer pack={pack} />
        </ListSection>
        <ListSection title="Sounds">
          {pack.sounds.map((sound, index) => (
            <SoundRow key={index} sound={sound} index={index} />
          ))}
        </ListSection>
      </ScrollView>
      <ScreenFooter>
        <PackAction pack={pack} />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, marginTop: 2 },
  titles: { flex: 1, gap: 4 },
  player: { padding: 12, gap: 12 },
  previewWaveform: { flex: 1, height: 52 },
  soundWaveform: { width: 56, height: 26 },
});
