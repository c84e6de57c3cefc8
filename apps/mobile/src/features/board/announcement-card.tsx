import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { RowContent } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { Avatar } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';

import { describePostTime, getAuthorName } from './labels';

const PREVIEW_LINE_COUNT = 3;

interface AnnouncementProps {
  announcement: Schemas['Announcement'];
}

export function AuthorLine({ announcement }: AnnouncementProps) {
  const { t } = useTranslation();
  const authorName = getAuthorName(announcement, t);
  return (
    <RowContent
      leading={<Avatar name={authorName} />}
      title={authorName}
      subtitle={describePostTime(announcement, t, useFormat())}
      trailing={
        announcement.pinned && <Badge icon="pin" tone="success" label={t('board.pinned')} />
      }
    />
  );
}

function Counter({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} color="secondaryText" size={16} />
      <Caption>{label}</Caption>
    </Inline>
  );
}

export function AnnouncementCard({ announcement }: AnnouncementProps) {
  const { t } = useTranslation();
  const { id, title, body, commentCount, attachments } = announcement;
  const commentLabel =
    commentCount > 0 ? t('board.commentCount', { count: commentCount }) : t('board.addComment');
  return (
    <Card onPress={() => router.push(`/announcement/${id}`)}>
      <AuthorLine announcement={announcement} />
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text color="secondaryText" numberOfLines={PREVIEW_LINE_COUNT}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      </Column>
      <Inline gap="lg" wrap>
        <Counter icon="chatbubble-outline" label={commentLabel} />
        {attachments.length > 0 && (
          <Counter
            icon="attach"
            label={t('board.attachmentCount', { count: attachments.length })}
          />
        )}
      </Inline>
    </Card>
  );
}
