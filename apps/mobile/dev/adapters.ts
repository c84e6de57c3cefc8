/** Each real adapter that runs here, and a stand-in where none can. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Appearance, Platform } from 'react-native';

import { NativeDatePicker } from '@/adapters/date-picker';
import { nativeDialogs } from '@/adapters/dialogs';
import { nativeSecureStorage } from '@/adapters/secure-storage';
import { nativeSharing } from '@/adapters/sharing';
import type { Adapters } from '@/adapters/types';

import { BrowserDatePicker } from './browser-date-picker';
import { browserSharing } from './browser-sharing';
import { devCalendar } from './device-calendar';
import { devMedia } from './media';
import { devPush } from './push';
import { SheetHost, sheetDialogs } from './sheets';
import { testIdentity } from './test-identity';

declare global {
  /** Set by the browser tests, whose server listens on a port of its own. */
  var skarbikApiUrl: string | undefined;
}

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle, so a phone on its network reaches both. */
function getApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export const devAdapters: Adapters = {
  apiUrl: globalThis.skarbikApiUrl ?? getApiUrl(),
  DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
  dialogs: isBrowser ? sheetDialogs : nativeDialogs,
  identity: testIdentity,
  Overlay: SheetHost,
  media: devMedia,
  calendar: devCalendar,
  push: devPush,
  secureStorage: isBrowser ? AsyncStorage : nativeSecureStorage,
  setColorScheme: isBrowser ? () => undefined : Appearance.setColorScheme,
  sharing: isBrowser ? browserSharing : nativeSharing,
};
