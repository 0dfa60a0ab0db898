import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { useImportSounds } from '@/src/components/samples/useImportSounds';
import { Surface } from '@/src/components/Surface';
import { Touchable, type TouchableProps } from '@/src/components/Touchable';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import type { SamplerSession } from '@/src/recording/samplerSession';
import { layout } from '@/src/theme/layout';

import { ArmButton } from './ArmButton';

function SideButton({ icon, label, ...props }: TouchableProps & { icon: IconName; label: string }) {
  return (
    <Touchable aria-label={label} {...props} style={styles.sideButton}>
      <Surface isFloating style={[layout.center, styles.circle]}>
        <Icon name={icon} color="accent" />
      </Surface>
      <AppText variant="pill" color="secondaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

export function SamplerControls({ session }: { session: SamplerSession }) {
  const getProjectPath = useProjectPath();
  const importSounds = useImportSounds();
  const isBusy = useStore(session.recorder, (state) => state.phase !== 'idle');

  async function importAndOpen() {
    const samples = await importSounds();
    if (samples.length > 0)
      router.push(getProjectPath(samples.length === 1 ? `samples/${samples[0].id}/edit` : 'samples'));
  }

  return (
    <View style={styles.controls}>
      <SideButton
        icon="import"
        label="File or video"
        aria-label="Import a file or video"
        disabled={isBusy}
        onPress={importAndOpen}
      />
      <ArmButton session={session} />
      <SideButton
        icon="waveform"
        label="Library"
        disabled={isBusy}
        onPress={() => router.push(getProjectPath('samples'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 24,
    paddingTop: 4,
    paddingBottom: 10,
  },
  sideButton: { width: 96, alignItems: 'center', gap: 11 },
  circle: { width: 50, height: 50, borderRadius: 25 },
});
