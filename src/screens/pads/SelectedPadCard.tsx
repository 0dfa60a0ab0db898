import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Pill } from '@/src/components/Pill';
import { Surface } from '@/src/components/Surface';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { Waveform } from '@/src/components/Waveform';
import { useSamples } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { useStore } from '@/src/hooks/useStore';
import type { Kit } from '@/src/model/kit';
import { getFirstSample, getPadLabel, getPadName } from '@/src/model/pad';
import { getSampleSeconds } from '@/src/model/sample';
import { getPadColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';
import { formatSeconds } from '@/src/utils/text';

import { usePadSources } from './usePadSources';

export function SelectedPadCard({ kit, padIndex, isMuteMode }: { kit: Kit; padIndex: number; isMuteMode: boolean }) {
  const colors = useColors();
  const { history, engine } = useEditor();
  const samples = useSamples();
  const { isLoading, error } = useStore(engine.loading);
  const { isKitEmpty, isLoadingStarterKit, importSounds, loadStarterKit } = usePadSources();
  const getProjectPath = useProjectPath();
  const pad = kit.pads[padIndex];
  const sample = getFirstSample(pad, samples);
  const name = getPadName(pad, samples);
  const peaks = useSampleOverview(sample);
  const status =
    isLoading && sample ? 'Loading sounds…' : sample ? `${name} · ${formatSeconds(getSampleSeconds(sample))}` : name;

  function renderBody() {
    const hint = isMuteMode ? 'Tap a pad to mute or unmute it.' : error === null ? null : getUserMessage(error);
    if (hint !== null)
      return (
        <AppText variant="footnote" color={isMuteMode ? 'secondaryText' : 'warning'} isCentered>
          {hint}
        </AppText>
      );
    if (isLoadingStarterKit)
      return <ActivityIndicator aria-label="Loading the starter kit" color={colors.secondaryText} />;
    if (sample) return <Waveform peaks={peaks} color={getPadColor(colors, name, padIndex)} style={styles.waveform} />;
    return (
      <View style={layout.row}>
        {isKitEmpty && <Pill icon="kits" label="Load starter kit" onPress={loadStarterKit} />}
        <Pill icon="import" label="Import sounds" onPress={() => importSounds(padIndex)} />
      </View>
    );
  }

  return (
    <Surface style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="captionStrong">{getPadLabel(padIndex)}</AppText>
        <AppText variant="footnote" color="secondaryText" numberOfLines={1} style={layout.fill}>
          {status}
        </AppText>
        <UndoRedoButtons history={history} />
        <Pill icon="sliders" label="Edit" onPress={() => router.navigate(getProjectPath('pad'))} />
      </View>
      <View style={[layout.fill, layout.center]}>{renderBody()}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 96, maxHeight: 220, paddingLeft: 12, paddingRight: 8, paddingBottom: 8 },
  header: { gap: 5, marginTop: 2 },
  waveform: { flex: 1, alignSelf: 'stretch', marginRight: 4 },
});
