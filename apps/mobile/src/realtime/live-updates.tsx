import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useProfileLanguage } from '@/features/more/use-profile-language';
import { usePushPrompt, usePushRegistration, usePushTaps } from '@/features/notifications/use-push';
import { useServices } from '@/services/provider';

import { openConnection } from './connection';

/** Lets the server reach a signed-in user, by socket and by push. */
export function LiveUpdates() {
  const { adapters, queryClient, session } = useServices();
  const token = useStore(session, (state) => state.session?.token);
  const { apiUrl } = adapters;

  useEffect(() => {
    if (token) return openConnection({ apiUrl, token, queryClient });
  }, [apiUrl, token, queryClient]);

  usePushPrompt();
  usePushRegistration();
  usePushTaps();
  useProfileLanguage();
  return null;
}
