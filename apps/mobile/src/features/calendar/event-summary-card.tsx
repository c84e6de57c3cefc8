import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import type { EventDetail } from './events';
import { describeSchedule } from './labels';

/** A longer title would fill a narrow screen in the large type. */
const LARGE_TITLE_MAX_LENGTH = 30;

export function EventSummaryCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const schedule = describeSchedule(event, t, useFormat());
  return (
    <SummaryCard>
      <Text
        variant={event.title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
        color="onSummary"
        role="heading"
        maxFontSizeMultiplier={1.3}
      >
        {event.title}
      </Text>
      <Inline>
        <Icon name="time-outline" color="onSummarySecondary" />
        <Column grow gap="none">
          <Text variant="strong" color="onSummary">
            {schedule.title}
          </Text>
          <Text variant="caption" color="onSummarySecondary">
            {schedule.subtitle}
          </Text>
        </Column>
      </Inline>
      {!!event.place && (
        <Inline>
          <Icon name="location-outline" color="onSummarySecondary" />
          <Column grow>
            <Text variant="strong" color="onSummary" selectable>
              {event.place}
            </Text>
          </Column>
        </Inline>
      )}
    </SummaryCard>
  );
}
