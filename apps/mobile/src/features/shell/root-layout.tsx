import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ToastProvider } from '@/components/toast';
import { NameScreen } from '@/features/auth/name-screen';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { LiveUpdates } from '@/realtime/live-updates';
import { useAdapters, useServices } from '@/services/provider';
import { fontAssets } from '@/theme/fonts';

import { SchemeProvider } from './scheme-provider';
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

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SchemeProvider>
      <KeyboardProvider>
        <ToastProvider>
          <SessionGate />
          {Overlay && <Overlay />}
        </ToastProvider>
      </KeyboardProvider>
    </SchemeProvider>
  );
}
