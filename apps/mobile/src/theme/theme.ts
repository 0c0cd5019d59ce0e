import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: COLORS.dark },
  light: { colorScheme: 'light', colors: COLORS.light },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
    light: StyleSheet.create(defineStyles(THEMES.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
