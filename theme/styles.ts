import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that returns the current theme's sheet. Each sheet is built once for the whole app. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Sheet {
  const sheets: Partial<Record<Theme['scheme'], Sheet>> = {};
  const sheetFor = (theme: Theme): Sheet => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
