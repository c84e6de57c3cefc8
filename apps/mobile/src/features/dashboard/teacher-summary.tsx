import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { SummaryCard } from '@/components/card';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { EventSummaryCard } from '@/features/calendar/event-summary-card';
import type { EventSummary } from '@/features/calendar/events';
import { useCurrentClass } from '@/features/classes/current-class';
import { countDaysUntil, getWarsawDay } from '@/lib/dates';

function NoEventCard() {
  const { t } = useTranslation();
  const { canPost } = useCurrentClass().permissions;
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="heading" color="onSummary" role="heading">
          {t('calendar.empty.agenda')}
        </Text>
        <Text color="onSummarySecondary">{t('calendar.empty.memberHint')}</Text>
      </Column>
      {canPost && (
        <Button
          variant="onSummary"
          icon="add"
          label={t('board.new')}
          onPress={() => router.push('/announcement/new')}
        />
      )}
    </SummaryCard>
  );
}

/** A teacher sees no money, so the next event leads their Dashboard. */
export function TeacherSummary({ nextEvent }: { nextEvent: EventSummary | undefined }) {
  const { t } = useTranslation();
  if (!nextEvent) return <NoEventCard />;

  const count = countDaysUntil(getWarsawDay(nextEvent.start));
  const caption =
    count > 0 ? t('dashboard.nextEvent.inDays', { count }) : t('dashboard.nextEvent.today');
  const label =
    nextEvent.type === 'meeting'
      ? t('dashboard.nextEvent.seeAttendance')
      : t('dashboard.nextEvent.seeDetails');
  return (
    <EventSummaryCard event={nextEvent} caption={caption}>
      <Button
        variant="onSummary"
        label={label}
        onPress={() => router.push(`/event/${nextEvent.id}`)}
      />
    </EventSummaryCard>
  );
}
