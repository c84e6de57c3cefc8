import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Avatar } from '@/components/tile';
import { formatRecentDay, getAuthorName } from '@/features/board/labels';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

export function LatestAnnouncement(props: { announcement: Schemas['LatestAnnouncement'] }) {
  const { id, title, createdAt, commentCount } = props.announcement;
  const { t } = useTranslation();
  const format = useFormat();
  const authorName = getAuthorName(props.announcement, t);
  return (
    <Section
      title={t('dashboard.fromBoard')}
      action={{ label: t('dashboard.seeAll'), onPress: () => router.navigate('/board') }}
    >
      <RowGroup>
        <Row
          leading={<Avatar name={authorName} />}
          title={title}
          subtitle={joinDetails(
            authorName,
            formatRecentDay(createdAt, 'short', t, format),
            commentCount > 0 && t('board.commentCount', { count: commentCount }),
          )}
          onPress={() => router.push(`/announcement/${id}`)}
        />
      </RowGroup>
    </Section>
  );
}
