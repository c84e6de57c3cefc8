import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/card';
import { Section } from '@/components/section';
import { AnswerButtons } from '@/features/calendar/answer-buttons';
import { EventRow } from '@/features/calendar/event-row';
import { canAnswer, type EventSummary } from '@/features/calendar/events';
import { useOwnAnswer } from '@/features/calendar/use-attendance';

function NextEvent({ event }: { event: EventSummary }) {
  const { answer } = useOwnAnswer(event);
  return (
    <>
      <EventRow event={event} />
      {canAnswer(event) && !answer && (
        <View style={styles.answers}>
          <AnswerButtons event={event} />
        </View>
      )}
    </>
  );
}

export function NextEvents({ title, events }: { title: string; events: EventSummary[] }) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <Section
      title={title}
      action={{ label: t('common.tabs.calendar'), onPress: () => router.navigate('/calendar') }}
    >
      <RowGroup>
        {events.map((event) => (
          <NextEvent key={event.id} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ answers: { paddingHorizontal: 14, paddingBottom: 14 } });
