import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { AppText } from '@/src/components/AppText';
import { Pill } from '@/src/components/Pill';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { Pad } from '@/src/model/pad';
import { isUnavailableError } from '@/src/storage/manifests';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { getUserMessage } from '@/src/utils/errors';

import { useUnloadedPads } from '../project/useUnloadedPads';
import { RepeatRates } from './RepeatRates';
import { usePadSources } from './usePadSources';

function Hint({ text, color = 'secondaryText' }: { text: string; color?: ColorName }) {
  return (
    <AppText aria-live="polite" variant="footnote" color={color} isCentered style={styles.hint}>
      {text}
    </AppText>
  );
}

/** Returns the row that the card of the selected `pad` shows for the current mode or state, or null. */
export function useCardPanel(pad: Pad): ReactNode {
  const colors = useColors();
  const { engine, transport, padPlayer } = useEditor();
  const padAction = useStore(padPlayer.modes, (modes) => modes.padAction);
  const isRecording = useStore(transport, (state) => state.recordMode !== 'off');
  const error = useStore(engine.loading, (state) => state.error);
  const { unloadedPads, showExplanation } = useUnloadedPads();
  const { isKitEmpty, isLoadingStarterKit, importSounds, loadStarterKit } = usePadSources();

  if (padAction === 'mute') return <Hint text="Tap a pad to mute or unmute it." />;
  if (padAction === 'repeat') return <RepeatRates />;
  if (padAction === 'erase') {
    return (
      <Hint
        text={
          isRecording
            ? 'Hold a pad to erase its notes on this track.'
            : 'Start Dub, then hold a pad to erase its notes.'
        }
      />
    );
  }
  if (unloadedPads.has(pad)) {
    return <Pill isDense icon="warning" label="Not loaded. Why?" onPress={showExplanation} style={layout.fill} />;
  }
  if (error !== null) {
    return (
      <>
        <Hint text={getUserMessage(error)} color="warning" />
        {isUnavailableError(error) && (
          <Pill icon="retry" aria-label="Try again" isDebounced onPress={engine.updateSounds} />
        )}
      </>
    );
  }
  if (isLoadingStarterKit) {
    return <ActivityIndicator aria-label="Loading the starter kit" color={colors.secondaryText} style={layout.fill} />;
  }
  if (pad.layers.length > 0) return null;
  return (
    <>
      {isKitEmpty && <Pill isDense icon="kits" label="Load starter kit" onPress={loadStarterKit} />}
      <Pill isDense icon="import" label="Import sounds" onPress={() => importSounds(pad.index)} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1, paddingHorizontal: 4 } });
