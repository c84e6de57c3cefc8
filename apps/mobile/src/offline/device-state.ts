import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tell TanStack Query about the network and the foreground, until the returned function runs. */
export function watchDeviceState(): () => void {
  // NetInfo would otherwise poll a Google address, and the app's own requests say as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
