import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStorageAdapter } from '@/adapters/secure-storage';
import type { Schemas } from '@/api/types';

interface SessionState {
  session: Schemas['Session'] | null;
  /** True when the server ended the last session, rather than the user. */
  isExpired: boolean;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(storage: SecureStorageAdapter) {
  return createStore<SessionState>()(
    persist((): SessionState => ({ session: null, isExpired: false }), {
      name: 'skarbik.session',
      storage: createJSONStorage(() => storage),
      partialize: ({ session }) => ({ session }),
      skipHydration: true,
    }),
  );
}
