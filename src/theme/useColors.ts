import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';

/** A context, so that the app has one subscription to the color scheme instead of one per text and icon. */
export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** Returns the value for `ColorsContext`. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Creates one style sheet per color scheme and returns the hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
