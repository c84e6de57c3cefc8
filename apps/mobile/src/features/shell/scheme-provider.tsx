import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/provider';
import { SchemeContext } from '@/theme/use-theme';

/** Applies the user's choice of theme, or the phone's, to its children and the status bar. */
export function SchemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useStore(useServices().preferences, (state) => state.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
