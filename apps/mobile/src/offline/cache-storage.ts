import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isNotFound } from '@/api/errors';
import { DOWNLOADS_KEY } from '@/features/files/download';

import { serializeCache } from './serialize-cache';

const KEY_PREFIX = 'skarbik.cache.';

export async function removeStoredCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Loads the user's stored queries into `queryClient`, and stores its changes until `signal`. */
export async function persistCache(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: KEY_PREFIX + userId,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, and one that is still due must not undo a sign-out's purge.
      setItem: async (key, value) => signal.aborted || AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  // Another release may expect responses of another shape.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library removes an unreadable cache before it throws, so the app starts with none.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  if (signal.aborted) return;
  // Changes made while the app was closed sent no event.
  void queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The system may delete downloaded files between runs.
      shouldDehydrateQuery: ({ state, queryKey }) =>
        queryKey[0] !== DOWNLOADS_KEY[0] && state.data !== undefined && !isNotFound(state.error),
    },
  });
  signal.addEventListener('abort', unsubscribe);
}
