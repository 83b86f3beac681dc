import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

import { mixColors } from './mix-colors';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export type Theme = {
  isDark: boolean;
  colors: Colors;
  /** Returns the opaque background for a block or chip in `categoryColor`. */
  getTint: (categoryColor: string) => string;
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  getTint: (categoryColor) => mixColors(categoryColor, LIGHT_COLORS.surface, 0.13),
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  getTint: (categoryColor) => mixColors(categoryColor, DARK_COLORS.surface, 0.24),
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Follows the system's appearance. Components read the result through `useTheme`. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once for each theme, and returns a hook that selects the current ones. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
