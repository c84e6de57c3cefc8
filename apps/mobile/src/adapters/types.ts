import type { ComponentType } from 'react';

import type { DatePicker } from './date-picker';
import type { CalendarAdapter } from './device-calendar';
import type { DialogAdapter } from './dialogs';
import type { IdentityAdapter } from './identity';
import type { MediaAdapter } from './media';
import type { PushAdapter } from './push';
import type { SecureStorageAdapter } from './secure-storage';
import type { SharingAdapter } from './sharing';

/** What the app needs from the device. An entry point hands one set to `createApp`. */
export interface Adapters {
  apiUrl: string;
  DatePicker: DatePicker;
  dialogs: DialogAdapter;
  identity: IdentityAdapter;
  /** Rendered above every screen, for adapters that draw their dialogs inside the app. */
  Overlay?: ComponentType;
  media: MediaAdapter;
  calendar: CalendarAdapter;
  push: PushAdapter;
  /** Absent where crash reports are off. */
  reportError?: (error: Error) => void;
  secureStorage: SecureStorageAdapter;
  /** Applies the chosen theme to what the system draws, such as dialogs and the keyboard. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  sharing: SharingAdapter;
}
