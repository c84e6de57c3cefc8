/** What push needs for as long as a user is signed in. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { unwrapResponse } from '@/api/client';
import { getClassesQuery } from '@/features/classes/queries';
import { useConfirm } from '@/lib/use-action';
import { useAdapters, useServices } from '@/services/provider';

import { getPushPermissionQuery } from './queries';
import { useOpenNotification } from './use-open-notification';

const PROMPT_SHOWN_KEY = 'skarbik.pushPromptShown';

const pushDataSchema = z.object({
  notificationId: z.guid(),
  classId: z.guid(),
  kind: z.string(),
  recordId: z.guid(),
});

/** Explains push once on a device, when the user first has a class to hear from. */
export function usePushPrompt(): void {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const confirm = useConfirm();
  const permissionQuery = useQuery(getPushPermissionQuery(push));
  const hasClass = !!useQuery(getClassesQuery(useServices().api)).data?.length;
  const shouldPrompt = hasClass && permissionQuery.data === 'requestable';

  const showPromptOnce = useEffectEvent(async () => {
    if (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) return;
    await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
    const isAccepted = await confirm({
      title: t('notifications.push.promptTitle'),
      message: t('notifications.push.reason'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('notifications.push.later'),
    });
    if (!isAccepted) return;
    await push.requestPermission();
    await permissionQuery.refetch();
  });

  useEffect(() => {
    if (shouldPrompt) void showPromptOnce();
  }, [shouldPrompt]);
}

/** Runs whenever the permission is read again, which retries a failure and finds a new token. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { api } = useServices();
  const { push } = useAdapters();
  const { data: permission, dataUpdatedAt } = useQuery(getPushPermissionQuery(push));
  const registeredToken = useRef<string>(undefined);

  const registerToken = useEffectEvent(async () => {
    const body = await push.getToken(t('notifications.title'));
    if (body.token === registeredToken.current) return;
    await unwrapResponse(api.PUT('/me/push-token', { body }));
    registeredToken.current = body.token;
  });

  useEffect(() => {
    if (permission === 'granted') registerToken().catch(() => undefined);
  }, [permission, dataUpdatedAt]);
}

export function usePushTaps(): void {
  const { push } = useAdapters();
  const openNotification = useEffectEvent(useOpenNotification());
  // The screens of a class are mounted only once the classes have loaded.
  const isNavigatorReady = !!useQuery(getClassesQuery(useServices().api)).data;

  useEffect(() => {
    if (!isNavigatorReady) return;
    return push.subscribeToTaps((data) => {
      const target = pushDataSchema.safeParse(data).data;
      if (target) openNotification(target);
    });
  }, [push, isNavigatorReady]);
}
