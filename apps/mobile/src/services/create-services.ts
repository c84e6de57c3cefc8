import type { Adapters } from '@/adapters/types';
import { createApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { createQueryClient } from '@/api/query-client';
import { refreshAfterWrite } from '@/api/refresh';
import { createI18n, resolveLanguage } from '@/i18n';
import { sendRecord } from '@/offline/send-record';
import { createWriteQueue } from '@/offline/write-queue';
import { createPreferencesStore } from '@/store/preferences-store';
import { createSessionStore } from '@/store/session-store';

import { createUserData } from './create-user-data';

export type Services = ReturnType<typeof createServices>;

interface ServiceOptions {
  requestTimeoutMs?: number;
  /** Replaces the queue's backoff. */
  getRetryDelay?: (failureCount: number) => number;
}

/** Builds everything that lives as long as the app does. */
export function createServices(adapters: Adapters, options: ServiceOptions = {}) {
  const session = createSessionStore(adapters.secureStorage);
  const preferences = createPreferencesStore();
  const queryClient = createQueryClient();
  const i18n = createI18n();
  const api = createApiClient({
    baseUrl: adapters.apiUrl,
    timeoutMs: options.requestTimeoutMs,
    getToken: () => session.getState().session?.token,
    getLanguage: () => i18n.language,
    onTokenRefused: () => session.setState({ session: null, isExpired: true }),
  });
  const queue = createWriteQueue({
    fileStore: adapters.media,
    sendRecord: (record, onProgress) => sendRecord({ api, adapters }, record, onProgress),
    onSaved: (record) => refreshAfterWrite(queryClient, record.classId),
    getErrorMessage: (error) => getErrorMessage(error, i18n.t),
    getRetryDelay: options.getRetryDelay,
  });
  const userData = createUserData({ session, queryClient, queue, media: adapters.media });

  preferences.subscribe((state) => {
    adapters.setColorScheme(state.theme === 'system' ? 'unspecified' : state.theme);
    const language = resolveLanguage(state.language);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  async function restoreState(): Promise<void> {
    await Promise.all([session.persist.rehydrate(), preferences.persist.rehydrate()]);
    await userData.finishLoading();
  }

  return {
    adapters,
    api,
    i18n,
    preferences,
    queryClient,
    queue,
    session,
    start: userData.start,
    restoreState,
  };
}
