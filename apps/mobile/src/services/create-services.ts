import type { Adapters } from '@/adapters/types';
import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/query-client';
import { createI18n, resolveLanguage } from '@/i18n';
import { createPreferencesStore } from '@/store/preferences-store';
import { createSessionStore } from '@/store/session-store';

export type Services = ReturnType<typeof createServices>;

/** Builds everything that lives as long as the app does. */
export function createServices(adapters: Adapters) {
  const session = createSessionStore(adapters.secureStorage);
  const preferences = createPreferencesStore();
  const queryClient = createQueryClient();
  const i18n = createI18n();
  const api = createApiClient({
    baseUrl: adapters.apiUrl,
    getToken: () => session.getState().session?.token,
    getLanguage: () => i18n.language,
    onTokenRefused: () => session.setState({ session: null, isExpired: true }),
  });

  preferences.subscribe((state) => {
    const language = resolveLanguage(state.language);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  session.subscribe((state, previousState) => {
    if (previousState.session && !state.session) queryClient.clear();
  });

  async function restoreState(): Promise<void> {
    await Promise.all([session.persist.rehydrate(), preferences.persist.rehydrate()]);
  }

  return { adapters, api, i18n, preferences, queryClient, session, restoreState };
}
