import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, SCREEN_INSET } from '@/constants/dimensions';

/** Layout styles that do not depend on the color scheme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  center: { alignItems: 'center', justifyContent: 'center' },
  inset: { paddingHorizontal: SCREEN_INSET },
  panes: { flex: 1, minHeight: 0, flexDirection: 'row' },
  /** Content container of a scrolling column of sections. */
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_INSET,
    paddingTop: 4,
    paddingBottom: SCREEN_INSET,
    gap: 16,
  },
  /** Covers the parent without receiving touches. */
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
