import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';

export function LinkedEventRow({ due: { event, title } }: { due: Schemas['DueDetail'] }) {
  const { t } = useTranslation();
  if (!event) return null;
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="calendar-outline" />}
        title={t('dues.linkedEvent')}
        subtitle={event.title !== title && event.title}
        onPress={() => router.push(`/event/${event.id}`)}
      />
    </RowGroup>
  );
}
