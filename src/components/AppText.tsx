import { createContext, memo, use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useColors } from '@/src/theme/useColors';

/** These variants sit in controls of a fixed size, so they follow the system text size only a little. */
const COMPACT_VARIANTS: TextVariant[] = ['pill', 'tool', 'readout', 'largeReadout', 'largeTitle'];

const CompactTextContext = createContext(false);

/** Limits every text in `children` to the scale of the compact variants, for a layout that cannot grow with its text. */
export function CompactTextScope({ children }: { children: ReactNode }) {
  return <CompactTextContext value>{children}</CompactTextContext>;
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const isCompact = use(CompactTextContext) || COMPACT_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
});
