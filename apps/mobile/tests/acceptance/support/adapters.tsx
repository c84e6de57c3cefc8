import { TextInput } from 'react-native';

import { createTestCalendar } from './device-calendar';
import { createTestMedia } from './media';
import { createTestPush } from './push';
import { API_URL } from './server';
import { SheetHost, sheetDialogs } from '../../../dev/sheets';

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Takes a local date and time such as `2027-01-15T09:00`. */
function DatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onSelect(new Date(text))} />;
}

/** One phone. Pass the same adapters to `launchApp` again to restart the app on it. */
export function createTestAdapters() {
  return {
    apiUrl: API_URL,
    DatePicker,
    dialogs: sheetDialogs,
    identity: {
      AppleButton: null,
      requestAppleCredential: jest.fn(),
      requestGoogleCredential: jest.fn(),
    },
    Overlay: SheetHost,
    media: createTestMedia(),
    calendar: createTestCalendar(),
    push: createTestPush(),
    secureStorage: createMemoryStorage(),
    setColorScheme: jest.fn(),
    sharing: { shareText: jest.fn(), sharePng: jest.fn() },
  };
}
