import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/query-states';
import { TabScreen } from '@/components/screen';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useNewId } from '@/lib/ids';
import type { QueuedRecord } from '@/offline/records';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { AnnouncementCard } from './announcement-card';
import { CommentSheet } from './comment-sheet';
import { getAnnouncementsQuery } from './queries';
import { useCreateComment } from './use-create-comment';

/** An unsent announcement has no screen yet. The queue holds its comment until it is saved. */
function UnsentCommentSheet({ record, onClose }: { record: QueuedRecord; onClose: () => void }) {
  const { title } = record.summary;
  const createComment = useCreateComment({ id: record.id, title });
  const id = useNewId();
  return (
    <CommentSheet
      worksOffline
      title={title}
      save={(body) => createComment(id, body)}
      onClose={onClose}
    />
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const { canPost } = useCurrentClass().permissions;
  const query = useInfiniteQuery(getAnnouncementsQuery(useClassScope()));
  const unsentRecords = useUnsentRecords('announcement', 'comment');
  const [commentedRecord, setCommentedRecord] = useState<QueuedRecord>();
  const postButton = { label: t('board.new'), onPress: () => router.push('/announcement/new') };

  function listActions(record: QueuedRecord) {
    if (record.kind !== 'announcement') return [];
    const onPress = () => setCommentedRecord(record);
    return [{ label: t('board.addComment'), icon: 'chatbubble-outline' as const, onPress }];
  }

  return (
    <TabScreen header={t('common.tabs.board')} floatingButton={canPost ? postButton : undefined}>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap((page) => page.results) ?? []}
        getKey={(announcement) => announcement.id}
        renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
        header={<UnsentRows records={unsentRecords} listActions={listActions} />}
        empty={{
          icon: 'megaphone-outline',
          title: t('board.empty.title'),
          message: canPost ? t('board.empty.authorHint') : t('board.empty.readerHint'),
        }}
      />
      {commentedRecord && (
        <UnsentCommentSheet
          record={commentedRecord}
          onClose={() => setCommentedRecord(undefined)}
        />
      )}
    </TabScreen>
  );
}
