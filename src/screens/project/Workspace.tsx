import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { layout } from '@/src/theme/layout';

import { MixerPane } from '../mixer/MixerPane';
import { PadsPane } from '../pads/PadsPane';
import { SectionStrip } from '../sections/SectionStrip';
import { SequencerPane } from '../sequencer/SequencerPane';
import { TransportBar } from './TransportBar';

/** The body of Pads, Sequencer and Mixer: sections, `pane` (beside the pads on a wide screen) and the transport. */
export function Workspace({ pane }: { pane: 'pads' | 'sequencer' | 'mixer' }) {
  const isTwoPane = useIsTwoPane();
  return (
    <>
      {(isTwoPane || pane !== 'mixer') && <SectionStrip />}
      <View style={layout.panes}>
        {(isTwoPane || pane === 'pads') && (
          <View style={[layout.fill, isTwoPane && styles.sidePane]}>
            <PadsPane />
          </View>
        )}
        {pane === 'mixer' ? <MixerPane /> : (isTwoPane || pane === 'sequencer') && <SequencerPane />}
      </View>
      <TransportBar />
    </>
  );
}

const styles = StyleSheet.create({
  sidePane: { maxWidth: 440, marginRight: -SCREEN_INSET / 2 },
});
