import { View } from 'react-native';

import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { MixerControl } from '@/src/model/mixer';
import { getLane } from '@/src/sequencing/automation';
import { createStylesHook } from '@/src/theme/useColors';

/** Marks the control `label` if it has a lane. */
export function AutomationDot({ trackId, name, label }: { trackId: string; name: MixerControl; label: string }) {
  const styles = useStyles();
  const hasLane = useStore(useEditor().song, ({ tracks }) =>
    tracks.some((track) => track.id === trackId && getLane(track, name)),
  );
  return hasLane && <View accessible role="img" aria-label={`${label} is automated`} style={styles.dot} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.record },
}));
