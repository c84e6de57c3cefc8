import { onlineManager, focusManager, type QueryClient } from '@tanstack/react-query';

import type { MediaAdapter } from '@/adapters/media';
import { DOWNLOADS_KEY } from '@/features/files/download';
import { persistCache, removeStoredCaches } from '@/offline/cache-storage';
import { watchDeviceState } from '@/offline/device-state';
import { purgeOnLostAccess } from '@/offline/purge-lost-access';
import type { WriteQueue } from '@/offline/write-queue';
import type { SessionStore } from '@/store/session-store';

interface UserDataOptions {
  session: SessionStore;
  queryClient: QueryClient;
  queue: WriteQueue;
  media: MediaAdapter;
}

/** Ties the cache and the queue to the signed-in user. */
export function createUserData({ session, queryClient, queue, media }: UserDataOptions) {
  let controller = new AbortController();
  let loading: Promise<unknown> = Promise.resolve();

  function purgeDownloads(): void {
    queryClient.removeQueries({ queryKey: DOWNLOADS_KEY });
    void media.clearCache();
  }

  async function openCache(userId: string, signal: AbortSignal): Promise<void> {
    await persistCache(queryClient, userId, signal);
    if (signal.aborted) return;
    signal.addEventListener('abort', purgeOnLostAccess(queryClient, purgeDownloads));
  }

  function open(userId: string): void {
    controller = new AbortController();
    loading = Promise.all([queue.open(userId), openCache(userId, controller.signal)]);
  }

  function close(): void {
    controller.abort();
    queue.close();
  }

  /** The queue outlives an expired session, so that its user can sign in again and send it. */
  function handleUserChange(userId?: string, previousUserId?: string): void {
    if (previousUserId) {
      close();
      queryClient.clear();
      purgeDownloads();
      void removeStoredCaches();
    }
    if (userId) open(userId);
  }

  /** Follow the session and the device until the returned function runs. */
  function start(): () => void {
    const cleanups = [
      watchDeviceState(),
      onlineManager.subscribe(() => void queue.sendPending()),
      focusManager.subscribe(() => void queue.sendPending()),
      session.subscribe((state, previousState) => {
        const userId = state.session?.user.id;
        const previousUserId = previousState.session?.user.id;
        if (userId !== previousUserId) handleUserChange(userId, previousUserId);
      }),
      close,
    ];
    handleUserChange(session.getState().session?.user.id);
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  /** Call once the stored session is restored. */
  async function finishLoading(): Promise<void> {
    void media.clearCache();
    // The app may have been killed between the end of a session and its purge.
    await (session.getState().session ? loading : removeStoredCaches());
  }

  return { start, finishLoading };
}
