import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Screen, ScreenHeader } from '@/src/components/Screen';
import { Slider } from '@/src/components/Slider';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useSetting } from '@/src/components/useSetting';
import { MILLISECONDS_UNIT } from '@/src/components/valueUnits';
import { MAX_LATENCY_OFFSET_MS } from '@/src/settings/settingsStore';
import { layout } from '@/src/theme/layout';

import { CountInRow, MetronomeRow } from './RecordingSettingRows';

export function SettingsScreen() {
  const [latencyOffsetMs, setLatencyOffsetMs] = useSetting('latencyOffsetMs');
  const [isHapticsEnabled, setIsHapticsEnabled] = useSetting('isHapticsEnabled');
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={layout.column}>
        <ListSection title="Recording">
          <MetronomeRow />
          <CountInRow />
        </ListSection>
        <ListSection
          title="Latency"
          footer="Recorded hits move earlier by this much. If they land late, raise it: Bluetooth headphones often need 150 to 250 ms."
        >
          <View style={layout.inset}>
            <Slider
              label="Offset"
              value={latencyOffsetMs}
              min={0}
              max={MAX_LATENCY_OFFSET_MS}
              step={5}
              unit={MILLISECONDS_UNIT}
              defaultValue={0}
              hasStepButtons
              isCompact
              formatValue={(value) => `${value} ms`}
              onChange={setLatencyOffsetMs}
            />
          </View>
        </ListSection>
        <ListSection>
          <SwitchRow
            title="Haptics"
            subtitle="Feel pads and controls as you touch them"
            isOn={isHapticsEnabled}
            onChange={setIsHapticsEnabled}
          />
        </ListSection>
        <ListSection title="Storage">
          <ListRow
            title="Manage storage"
            subtitle="Caches, past exports and unused sounds"
            hasChevron
            onPress={() => router.push('/storage')}
          />
        </ListSection>
        <ListSection>
          <ListRow title="About Chopwax" hasChevron onPress={() => router.push('/about')} />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}
