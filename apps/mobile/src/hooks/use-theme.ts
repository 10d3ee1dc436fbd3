import { appearanceInForce, DEFAULT_APPEARANCE, type Appearance } from '@holdwell/core';
import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { createTheme, type Theme } from '../constants/theme';
import { useAppStore } from '../store/app-store';

export const ThemeContext = createContext(createTheme(DEFAULT_APPEARANCE.themeColor, 'light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

function useAppearance<Key extends keyof Appearance>(key: Key): Appearance[Key] {
  return useAppStore(
    ({ snapshot }) => (snapshot ? appearanceInForce(snapshot.settings) : DEFAULT_APPEARANCE)[key],
  );
}

/** The theme that the settings, the tier and the system add up to. */
export function useThemeInForce(): Theme {
  const color = useAppearance('themeColor');
  const mode = useAppearance('darkMode');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? system : mode;
  return useMemo(() => createTheme(color, scheme), [color, scheme]);
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
