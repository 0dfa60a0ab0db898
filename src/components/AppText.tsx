import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useColors } from '@/src/theme/useColors';

/** These variants sit in controls of a fixed size, so they follow the system text size only a little. */
const COMPACT_VARIANTS: TextVariant[] = ['pill', 'tool', 'readout', 'largeReadout', 'largeTitle'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={COMPACT_VARIANTS.includes(variant) ? 1.15 : 1.6}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
