import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';

export function LinkedEventRow({ event }: { event: Schemas['LinkedEvent'] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="calendar-outline" />}
        title={event.title}
        subtitle={t('dues.linkedEvent')}
        onPress={() => router.push(`/event/${event.id}`)}
      />
    </RowGroup>
  );
}
