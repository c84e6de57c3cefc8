import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/button';
import { Chips } from '@/components/chips';
import { GroupedRow } from '@/components/grouped-row';
import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { getToday, getWarsawDay } from '@/lib/dates';
import { flattenGroups } from '@/lib/grouped-items';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { EventRow } from './event-row';
import { filterEventsByDays } from './events';
import { MonthGrid } from './month-grid';
import { formatMonth, getMonth, getMonthRange } from './months';
import { getEventsQuery, getUpcomingEventsQuery } from './queries';

const VIEWS = ['month', 'agenda'] as const;

interface Period {
  month: string;
  /** Narrows the list under the grid to one day of `month`. */
  day?: string;
}

function usePeriodEvents({ month, day }: Period) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { firstDay, lastDay } = getMonthRange(month);
  const query = useQuery(getEventsQuery(useClassScope(), firstDay));
  const events = filterEventsByDays(query.data ?? [], day ?? firstDay, day ?? lastDay);
  const label = day ? formatDay(day) : t('calendar.eventCount', { count: events.length });
  return {
    query,
    rows: flattenGroups([[label, events]]),
    emptyKey: day ? 'day' : 'month',
  } as const;
}

function useAgendaEvents() {
  const { language } = useFormat();
  const query = useQuery(getUpcomingEventsQuery(useClassScope()));
  const groups = groupBy(query.data ?? [], ({ start }) =>
    formatMonth(getMonth(getWarsawDay(start)), language),
  );
  return { query, rows: flattenGroups(groups), emptyKey: 'agenda' } as const;
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const currentMonth = getMonth(getToday());
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [period, setPeriod] = useState<Period>({ month: currentMonth });
  const periodEvents = usePeriodEvents(period);
  const agendaEvents = useAgendaEvents();
  const isMonthView = view === 'month';
  const { query, rows, emptyKey } = isMonthView ? periodEvents : agendaEvents;

  const newEventButton = {
    label: t('calendar.new'),
    onPress: () =>
      router.push(isMonthView && period.day ? `/event/new?day=${period.day}` : '/event/new'),
  };
  const todayButton = (
    <TextButton label={t('calendar.today')} onPress={() => setPeriod({ month: currentMonth })} />
  );

  return (
    <TabScreen
      header={t('common.tabs.calendar')}
      actions={isMonthView && period.month !== currentMonth && todayButton}
      floatingButton={isTreasurer ? newEventButton : undefined}
    >
      <QueryList
        query={query}
        layout="plain"
        items={rows}
        getKey={({ item }) => item.id}
        renderItem={(row) => (
          <GroupedRow position={row}>
            <EventRow event={row.item} />
          </GroupedRow>
        )}
        header={
          <>
            <Chips
              options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <UnsentRows records={useUnsentRecords('event', 'signUp')} />
            {isMonthView && !query.isLoadingError && (
              <MonthGrid
                month={period.month}
                events={query.data ?? []}
                selectedDay={period.day}
                onMonthChange={(month) => setPeriod({ month })}
                onDayChange={(day) => setPeriod({ ...period, day })}
              />
            )}
          </>
        }
        empty={{
          icon: 'calendar-outline',
          title: t(`calendar.empty.${emptyKey}`),
          message: t(`calendar.empty.${isTreasurer ? 'treasurerHint' : 'memberHint'}`),
        }}
      />
    </TabScreen>
  );
}
