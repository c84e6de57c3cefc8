import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import type { EventSummary } from './events';
import { describeSchedule } from './labels';

/** A longer title would fill a narrow screen in the large type. */
const LARGE_TITLE_MAX_LENGTH = 30;

interface EventSummaryCardProps {
  event: EventSummary;
  /** Shown above the title. */
  caption?: string;
  children?: ReactNode;
}

export function EventSummaryCard({ event, caption, children }: EventSummaryCardProps) {
  const { t } = useTranslation();
  const schedule = describeSchedule(event, t, useFormat());
  return (
    <SummaryCard>
      <Column gap="none">
        {!!caption && (
          <Text variant="caption" color="onSummarySecondary">
            {caption}
          </Text>
        )}
        <Text
          variant={event.title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
          color="onSummary"
          role="heading"
        >
          {event.title}
        </Text>
      </Column>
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
      {children}
    </SummaryCard>
  );
}
