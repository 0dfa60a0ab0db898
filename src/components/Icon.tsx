import { SymbolView } from 'expo-symbols';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { DEFAULT_ICON_SIZE } from '@/constants/dimensions';
import { useColors } from '@/src/theme/useColors';

import { ICON_PATHS, ICON_SYMBOLS } from './iconSymbols';

export type IconName = keyof typeof ICON_SYMBOLS | keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const isPathIcon = (name: IconName): name is keyof typeof ICON_PATHS => name in ICON_PATHS;

/** A decorative icon; the control around it carries the label. */
export const Icon = memo(function Icon({ name, color = 'text', size = DEFAULT_ICON_SIZE }: IconProps) {
  const tintColor = useColors()[color];
  // Android draws a symbol as text, which the system text size would scale out of its box.
  const fontScale = PixelRatio.getFontScale();
  return (
    <View aria-hidden>
      {isPathIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={ICON_PATHS[name]} fill={tintColor} />
        </Svg>
      ) : (
        <SymbolView
          name={{ ios: ICON_SYMBOLS[name][0], android: ICON_SYMBOLS[name][1], web: ICON_SYMBOLS[name][1] }}
          size={size / fontScale}
          style={{ width: size, height: size }}
          tintColor={tintColor}
        />
      )}
    </View>
  );
});
