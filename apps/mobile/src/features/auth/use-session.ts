import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { unwrapResponse } from '@/api/client';
import type { Schemas, User } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { waitAtMost } from '@/lib/timeout';
import { useConfirm } from '@/lib/use-action';
import { useServices } from '@/services/provider';

const LOGOUT_TIMEOUT_MS = 1500;

/** Undefined only in the render between signing out and the return to Sign-in. */
export function useUser(): User | undefined {
  return useStore(useServices().session, (state) => state.session?.user);
}

export function useUpdateProfile() {
  const { session } = useServices();
  const write = useWrite();
  return async (body: Schemas['ProfileUpdateRequest']): Promise<void> => {
    await write('patch', '/me', { body });
    const current = session.getState().session;
    if (current) session.setState({ session: { ...current, user: { ...current.user, ...body } } });
  };
}

/** Forget the session, with the user's cache, unsent records and files. It calls no server. */
export function useEndSession() {
  const { queue, session } = useServices();
  return async (): Promise<void> => {
    await queue.purge();
    router.dismissTo('/');
    session.setState({ session: null, isExpired: false });
  };
}

export function useSignOut() {
  const { t } = useTranslation();
  const { api, queue } = useServices();
  const confirm = useConfirm();
  const endSession = useEndSession();
  return async (): Promise<void> => {
    const count = queue.store.getState().records.length;
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('offline.signOutWarning', { count }) : undefined,
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // First, so that nothing more is sent with a token that is about to be revoked.
    await queue.purge();
    // Without a connection the token is only forgotten, and expires on the server by itself.
    const logout = unwrapResponse(api.POST('/auth/logout')).catch(() => undefined);
    await waitAtMost(logout, LOGOUT_TIMEOUT_MS);
    await endSession();
  };
}
