import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Schemas } from '@/api/types';

/** `requestable` means that the system's prompt can still be shown. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** `channelName` labels the app's notifications in Android's settings. */
  getToken(channelName: string): Promise<Schemas['PushTokenRequest']>;
  /** Also reports a tap made earlier: one that launched the app, or came while signed out. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

/** The `defaultChannel` of the expo-notifications plugin in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativePush: PushAdapter = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async getToken(channelName) {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    if (platform === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return { platform, token: (await Notifications.getDevicePushTokenAsync()).data };
  },

  subscribeToTaps(listener) {
    function consumeResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    consumeResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    return () => subscription.remove();
  },
};
