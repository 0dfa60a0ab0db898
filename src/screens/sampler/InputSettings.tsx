import { View } from 'react-native';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Slider } from '@/src/components/Slider';
import { useStore } from '@/src/hooks/useStore';
import { MIN_INPUT_DECIBELS, type SamplerSession } from '@/src/recording/samplerSession';
import { layout } from '@/src/theme/layout';

const MAX_THRESHOLD_DECIBELS = -1;
const CHANNEL_OPTIONS = [
  { value: 1, label: 'Mono' },
  { value: 2, label: 'Stereo' },
] as const;

export function InputSettings({ session }: { session: SamplerSession }) {
  const { sources, activeSourceId } = useStore(session.input);
  const { channelCount, thresholdDecibels } = useStore(session.options);
  const isIdle = useStore(session.recorder, (state) => state.phase === 'idle');
  const canSelectSource = isIdle && sources.length > 1;

  const showSourceMenu = () =>
    showActionMenu(
      'Record from',
      sources.map(({ id, name }) => ({
        label: name,
        isChecked: id === activeSourceId,
        onSelect: () => session.updateOptions({ sourceId: id }),
      })),
    );

  return (
    <ListSection
      footer={
        thresholdDecibels > MIN_INPUT_DECIBELS
          ? 'Once armed, recording starts at this level.'
          : 'Set a threshold to start on the first sound.'
      }
    >
      <ListRow
        title="Input"
        value={sources.find(({ id }) => id === activeSourceId)?.name ?? 'Mic or plugged-in input'}
        hasChevron={canSelectSource}
        onPress={canSelectSource ? showSourceMenu : undefined}
      />
      {isIdle ? (
        <OptionRow
          label="Channels"
          options={CHANNEL_OPTIONS}
          value={channelCount}
          onChange={(value) => session.updateOptions({ channelCount: value })}
        />
      ) : (
        <ListRow title="Channels" value={CHANNEL_OPTIONS[channelCount - 1].label} />
      )}
      <View style={layout.inset}>
        <Slider
          label="Threshold"
          value={thresholdDecibels}
          min={MIN_INPUT_DECIBELS}
          max={MAX_THRESHOLD_DECIBELS}
          step={1}
          unit={{ symbol: 'dB' }}
          defaultValue={MIN_INPUT_DECIBELS}
          formatValue={(value) => (value > MIN_INPUT_DECIBELS ? `−${-value} dB` : 'Off')}
          onChange={(value) => session.updateOptions({ thresholdDecibels: value })}
        />
      </View>
    </ListSection>
  );
}
