import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/card';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { StaleDataNotice } from '@/components/stale-data-notice';
import { Text } from '@/components/text';
import { useClassScope } from '@/features/classes/current-class';
import { AttachmentList } from '@/features/files/attachment-list';

import { AuthorLine } from './announcement-card';
import { AnnouncementMenu } from './announcement-menu';
import { CommentThread } from './comment-thread';
import { LinkedText } from './linked-text';
import { getAnnouncementQuery } from './queries';

function AnnouncementBody({ announcement }: { announcement: Schemas['Announcement'] }) {
  return (
    <Card>
      <AuthorLine announcement={announcement} />
      <Text variant="heading" role="heading" selectable>
        {announcement.title}
      </Text>
      <LinkedText>{announcement.body}</LinkedText>
      <AttachmentList attachments={announcement.attachments} />
    </Card>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams<{ announcementId: string }>();
  const query = useQuery(getAnnouncementQuery(useClassScope(), announcementId));
  return (
    <Screen
      title={t('board.announcement')}
      actions={query.data && <AnnouncementMenu announcement={query.data} />}
    >
      <QueryGate query={query}>
        {(announcement) => (
          <CommentThread announcement={announcement} refetchAnnouncement={query.refetch}>
            <StaleDataNotice query={query} />
            <AnnouncementBody announcement={announcement} />
          </CommentThread>
        )}
      </QueryGate>
    </Screen>
  );
}
