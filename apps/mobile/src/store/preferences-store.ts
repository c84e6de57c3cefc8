import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n';

export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  selectedClassId: string | null;
}

export function createPreferencesStore() {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: 'system', theme: 'system', selectedClassId: null }), {
      name: 'skarbik.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
