/** Neither Expo Go nor a browser receives the app's pushes, and the dev server only records them. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushAdapter, PushPermission } from '@/adapters/push';
import { generateId } from '@/lib/ids';

/** Store `requestable` or `denied` under this key to see those states. */
const PERMISSION_KEY = 'skarbik.dev.pushPermission';

const token = `dev-${generateId()}`;
const grantPermission = () => AsyncStorage.removeItem(PERMISSION_KEY);

export const devPush: PushAdapter = {
  getPermission: async () =>
    ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'granted') as PushPermission,
  requestPermission: grantPermission,
  openSettings: grantPermission,
  getToken: async () => ({ platform: 'android', token }),
  subscribeToTaps: () => () => undefined,
};
