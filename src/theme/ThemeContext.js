import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const THEMES = {
  light: {scheme: 'light', colors: LIGHT_COLORS},
  dark: {scheme: 'dark', colors: DARK_COLORS},
};

const ThemeContext = createContext(THEMES.light);

/** Sets the color scheme of a subtree. Hero cards and the entry screens are always dark. */
export function ThemeScope({scheme, children}) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useSystemScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme and returns the hook that selects between them. */
export function createStyleHook(createStyles) {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
