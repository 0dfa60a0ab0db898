import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenHeader } from '@/src/components/Screen';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useStore } from '@/src/hooks/useStore';
import { useWakeLock } from '@/src/hooks/useWakeLock';
import { RECORDING_BIT_DEPTH } from '@/src/recording/recorder';
import { useCloseProject } from '@/src/screens/project/useCloseProject';
import { layout } from '@/src/theme/layout';
import { formatSampleRate } from '@/src/utils/text';

import { InputCard } from './InputCard';
import { InputProblem } from './InputProblem';
import { InputSettings } from './InputSettings';
import { RecentRecordings } from './RecentRecordings';
import { RecoveredTakeNotice } from './RecoveredTakeNotice';
import { SamplerControls } from './SamplerControls';
import { useSamplerSession } from './useSamplerSession';

/** In a shorter window the last recording would leave too little room for the waveform. */
const TALL_WINDOW_HEIGHT = 760;

export function SamplerScreen() {
  const session = useSamplerSession();
  const closeProject = useCloseProject();
  const isTwoPane = useIsTwoPane();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const status = useStore(session.input, (state) => state.status);
  const sampleRate = useStore(session.monitor, (state) => state.sampleRate);
  const isBusy = useStore(session.recorder, (state) => state.phase !== 'idle');
  useWakeLock(isBusy);

  const hasInput = status === 'opening' || status === 'listening';
  const panel = (
    <>
      <InputSettings session={session} />
      {(isTwoPane || isTall) && <RecentRecordings maxCount={isTwoPane ? 6 : 1} isDisabled={isBusy} />}
    </>
  );

  return (
    <>
      <ScreenHeader
        title="Sampler"
        subtitle={`${RECORDING_BIT_DEPTH}-bit WAV${sampleRate === null ? '' : ` · ${formatSampleRate(sampleRate)}`}`}
        onBack={closeProject}
      />
      {!isBusy && <RecoveredTakeNotice />}
      <View style={layout.panes}>
        <View style={layout.fill}>
          {hasInput ? (
            <ScrollView contentContainerStyle={[layout.column, styles.content]}>
              <InputCard session={session} />
              {!isTwoPane && panel}
            </ScrollView>
          ) : (
            <InputProblem status={status} onRetry={session.reopenInput} />
          )}
          <SamplerControls session={session} />
        </View>
        {isTwoPane && hasInput && (
          <View style={styles.sidePane}>
            <ScrollView contentContainerStyle={[layout.column, styles.sideContent]}>{panel}</ScrollView>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, maxWidth: '100%', gap: 12, paddingBottom: 8 },
  sidePane: { width: 380 },
  sideContent: { paddingLeft: 0 },
});
