import { Appearance } from 'react-native';

import { env } from '@/config/env';

import { NativeDatePicker } from './date-picker';
import { nativeCalendar } from './device-calendar';
import { nativeDialogs } from './dialogs';
import { nativeIdentity } from './identity';
import { nativeMedia } from './media';
import { nativePush } from './push';
import { nativeSecureStorage } from './secure-storage';
import { nativeSharing } from './sharing';
import type { Adapters } from './types';

export const nativeAdapters: Adapters = {
  apiUrl: env.apiUrl,
  DatePicker: NativeDatePicker,
  dialogs: nativeDialogs,
  identity: nativeIdentity,
  media: nativeMedia,
  calendar: nativeCalendar,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  setColorScheme: Appearance.setColorScheme,
  sharing: nativeSharing,
};
