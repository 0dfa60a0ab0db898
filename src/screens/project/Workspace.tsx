import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { CompactTextScope } from '@/src/components/AppText';
import { useEditor } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';

import { MixerPane } from '../mixer/MixerPane';
import { PadsPane } from '../pads/PadsPane';
import { SectionStrip } from '../sections/SectionStrip';
import { getGridStore } from '../sequencer/gridState';
import { SequencerPane } from '../sequencer/SequencerPane';
import { TransportBar } from './TransportBar';

/** In a lower window, the Mixer and the Song view need the height of the section strip for their tracks. */
const TALL_WINDOW_HEIGHT = 720;

/** The body of Pads, Sequencer and Mixer: sections, `pane` (beside the pads on a wide screen) and the transport. */
export const Workspace = memo(function Workspace({ pane }: { pane: 'pads' | 'sequencer' | 'mixer' }) {
  const isTwoPane = useIsTwoPane();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const isSongView = useStore(getGridStore(useEditor()), (state) => pane === 'sequencer' && state.pane === 'song');
  return (
    <CompactTextScope>
      {(isTwoPane || isTall || (pane !== 'mixer' && !isSongView)) && <SectionStrip />}
      <View style={layout.panes}>
        {(isTwoPane || pane === 'pads') && (
          <View style={[layout.fill, isTwoPane && styles.sidePane]}>
            <PadsPane />
          </View>
        )}
        {pane === 'mixer' ? <MixerPane /> : (isTwoPane || pane === 'sequencer') && <SequencerPane />}
      </View>
      <TransportBar />
    </CompactTextScope>
  );
});

const styles = StyleSheet.create({
  sidePane: { maxWidth: 440, marginRight: -SCREEN_INSET / 2 },
});
