import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { unwrapResponse } from '@/api/client';
import type { Schemas, User } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useConfirm } from '@/lib/use-action';
import { useServices } from '@/services/provider';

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

export function useSignOut() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const confirm = useConfirm();
  return async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Without a connection the token is only forgotten, and expires on the server by itself.
    await unwrapResponse(api.POST('/auth/logout')).catch(() => undefined);
    router.dismissTo('/');
    session.setState({ session: null, isExpired: false });
  };
}
