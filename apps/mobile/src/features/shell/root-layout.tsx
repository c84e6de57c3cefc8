import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ToastProvider } from '@/components/toast';
import { NameScreen } from '@/features/auth/name-screen';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { LiveUpdates } from '@/realtime/live-updates';
import { useAdapters, useServices } from '@/services/provider';
import { fontAssets } from '@/theme/fonts';
import { SchemeContext } from '@/theme/use-theme';

import { useStackOptions } from './use-stack-options';

void SplashScreen.preventAutoHideAsync();

function useIsReady(): boolean {
  const { start, restoreState } = useServices();
  const [isFontLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const stop = start();
    void restoreState().finally(() => setIsRestored(true));
    return stop;
  }, [start, restoreState]);
  return isRestored && (isFontLoaded || !!fontError);
}

/** Sign-in stands in for the navigator, so a link opened while signed out resumes afterwards. */
function SessionGate() {
  const user = useStore(useServices().session, (state) => state.session?.user);
  const stackOptions = useStackOptions();
  if (!user) return <SignInScreen />;
  if (!user.displayName) return <NameScreen />;
  return (
    <Stack
      screenOptions={stackOptions}
      // Inside the navigator, a tapped push can see whether a form has unsaved input.
      layout={({ children }) => (
        <>
          {children}
          <LiveUpdates />
        </>
      )}
    />
  );
}

export function RootLayout() {
  const isReady = useIsReady();
  const { Overlay } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useStore(useServices().preferences, (state) => state.theme);
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SchemeContext value={scheme}>
      <KeyboardProvider>
        <ToastProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <SessionGate />
          {Overlay && <Overlay />}
        </ToastProvider>
      </KeyboardProvider>
    </SchemeContext>
  );
}
