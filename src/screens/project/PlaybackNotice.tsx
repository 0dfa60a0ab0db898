import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';

/** For a tab without the transport bar: it offers Stop while the song plays. */
export function PlaybackNotice() {
  const { transport } = useEditor();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  if (!isPlaying) return null;
  return (
    <View style={[layout.column, styles.notice]}>
      <Notice tone="info" message="The song is playing." action={{ label: 'Stop', onPress: transport.stopPlayback }} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 6, paddingBottom: 6 } });
