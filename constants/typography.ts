import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  header: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  caption: { fontSize: 15 },
  captionStrong: { fontSize: 15, fontWeight: '600' },
  footnote: { fontSize: 13 },
  pill: { fontSize: 13, fontWeight: '500' },
  tool: { fontSize: 11 },
  readout: { fontSize: 24, fontWeight: '300', fontVariant: ['tabular-nums'] },
  largeReadout: { fontSize: 64, fontWeight: '200', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest factor by which the system text size scales a text. */
export const MAX_FONT_SCALE = 1.6;
/** The same limit for text in a control or layout of a fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
