import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, SCREEN_INSET } from '@/constants/dimensions';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { layout } from '@/src/theme/layout';

import { PadsPane } from '../pads/PadsPane';
import { SectionStrip } from '../sections/SectionStrip';
import { SequencerPane } from '../sequencer/SequencerPane';
import { TransportBar } from './TransportBar';

/** The body of Pads and Sequencer: sections, `pane` or on a wide screen both panes, and the transport. */
export function Workspace({ pane }: { pane: 'pads' | 'sequencer' }) {
  const isTwoPane = useIsTwoPane();
  return (
    <>
      <SectionStrip />
      <View style={layout.panes}>
        {(isTwoPane || pane === 'pads') && (
          <View style={[layout.fill, isTwoPane && styles.sidePane]}>
            <PadsPane />
          </View>
        )}
        {(isTwoPane || pane === 'sequencer') && <SequencerPane />}
      </View>
      <View style={styles.transport}>
        <TransportBar />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sidePane: { maxWidth: 440, marginRight: -SCREEN_INSET / 2 },
  transport: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
