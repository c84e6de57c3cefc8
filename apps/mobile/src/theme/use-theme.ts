import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

export type Scheme = 'light' | 'dark';

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: scheme === 'dark' ? darkColors : lightColors };
}

/** Build a style sheet for each scheme once, and return the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
