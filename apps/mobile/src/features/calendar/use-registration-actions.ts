import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { useAction, useConfirm } from '@/lib/use-action';

import type { EventDetail, Registration } from './events';

export function useRegistrationActions(event: EventDetail) {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const { isBusy, runAction } = useAction();

  function confirmRegistrations(registrations: Registration[]) {
    return runAction(
      () =>
        write('post', '/classes/{classId}/events/{eventId}/registrations/confirm', {
          ids: { eventId: event.id },
          body: { registrationIds: registrations.map(({ id }) => id) },
        }),
      t('calendar.trip.confirmed', { count: registrations.length }),
    );
  }

  function describeEffect({ isBilled, paidAmount }: Registration): string {
    if (paidAmount > 0) return t('calendar.trip.effects.paid');
    return isBilled ? t('calendar.trip.effects.billed') : t('calendar.trip.effects.unbilled');
  }

  async function endRegistration(registration: Registration, action: 'decline' | 'withdraw') {
    const isConfirmed = await confirm({
      title: t(`calendar.trip.${action}.title`, { name: registration.childName }),
      message: describeEffect(registration),
      confirmLabel: t(`calendar.trip.${action}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(
      () =>
        write(
          'post',
          `/classes/{classId}/events/{eventId}/registrations/{registrationId}/${action}`,
          { ids: { eventId: event.id, registrationId: registration.id } },
        ),
      t(`calendar.trip.${action}.done`),
    );
  }

  return { isBusy, confirmRegistrations, endRegistration };
}
