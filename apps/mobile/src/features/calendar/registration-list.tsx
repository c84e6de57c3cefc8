import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { RowGroup } from '@/components/card';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { GroupLabel, Section } from '@/components/section';
import { Avatar } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { RegistrationBadge } from './badges';
import { type EventDetail, hasFreeSeat, isActiveRegistration, type Registration } from './events';
import { useRegistrationActions } from './use-registration-actions';

function groupRegistrations(registrations: Registration[]) {
  const groups = [
    { key: 'requested', rows: registrations.filter(({ state }) => state === 'requested') },
    { key: 'confirmed', rows: registrations.filter(({ state }) => state === 'confirmed') },
    { key: 'ended', rows: registrations.filter((row) => !isActiveRegistration(row)) },
  ] as const;
  return groups.filter(({ rows }) => rows.length > 0);
}

function RegistrationRow(props: { registration: Registration; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const { childName, state, waitingPosition, isBilled, paidAmount, requestedAt } =
    props.registration;
  const payment =
    paidAmount > 0
      ? t('calendar.paid', { amount: formatAmount(paidAmount) })
      : t('calendar.trip.unpaid');
  const day = formatDay(getWarsawDay(requestedAt), 'short');
  // The group's label already names the state of the other rows.
  const hasBadge = waitingPosition !== null || !isActiveRegistration(props.registration);
  return (
    <Row
      leading={<Avatar name={childName} />}
      title={childName}
      subtitle={isBilled ? payment : t('calendar.trip.requestedOn', { day })}
      trailing={
        hasBadge ? <RegistrationBadge state={state} waitingPosition={waitingPosition} /> : undefined
      }
      onPress={props.onPress}
    />
  );
}

/** The treasurer's list of all sign-ups. */
export function RegistrationList(props: { event: EventDetail; onSignUp?: () => void }) {
  const { event, onSignUp } = props;
  const { t } = useTranslation();
  const { confirmRegistrations, endRegistration } = useRegistrationActions(event);
  const [selected, setSelected] = useState<Registration>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = groupRegistrations(event.trip?.registrations ?? []);
  const isRequest = selected?.state === 'requested';

  function openSheet(registration: Registration) {
    setSelected(registration);
    setIsSheetOpen(true);
  }

  return (
    <Section
      title={t('calendar.trip.signUps')}
      action={onSignUp && { label: t('calendar.signUp.action'), onPress: onSignUp }}
    >
      {groups.length === 0 && <Notice message={t('calendar.trip.noSignUps')} />}
      {groups.map(({ key, rows }) => (
        <Fragment key={key}>
          <GroupLabel>{joinDetails(t(`calendar.trip.groups.${key}`), `${rows.length}`)}</GroupLabel>
          <RowGroup isHighlighted={key === 'requested'}>
            {rows.map((registration) => (
              <RegistrationRow
                key={registration.id}
                registration={registration}
                onPress={key === 'ended' ? undefined : () => openSheet(registration)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {selected && (
        <ActionSheet
          title={selected.childName}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            isRequest &&
              hasFreeSeat(event) && {
                label: t('calendar.trip.confirm'),
                description: event.linkedDue ? t('calendar.trip.confirmHint') : undefined,
                icon: 'checkmark-circle-outline',
                onPress: () => confirmRegistrations([selected]),
              },
            {
              label: t('calendar.trip.decline.action'),
              description: t('calendar.trip.decline.hint'),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => endRegistration(selected, 'decline'),
            },
            {
              label: t('calendar.trip.withdraw.action'),
              description: t('calendar.trip.withdraw.hint'),
              icon: 'arrow-undo-outline',
              isDestructive: true,
              onPress: () => endRegistration(selected, 'withdraw'),
            },
          ]}
        >
          {isRequest && !hasFreeSeat(event) && (
            <Notice tone="warning" message={t('calendar.trip.noSeats')} />
          )}
        </ActionSheet>
      )}
    </Section>
  );
}
