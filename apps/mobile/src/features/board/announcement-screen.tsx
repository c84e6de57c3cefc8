import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Card, RowGroup } from '@/components/card';
import { QueryGate, QueryPlaceholder } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { StaleDataNotice } from '@/components/stale-data-notice';
import { Text } from '@/components/text';
import { useClassScope } from '@/features/classes/current-class';
import { AttachmentList } from '@/features/files/attachment-list';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useUnsentRecords } from '@/offline/use-unsent-records';

import { AuthorLine } from './announcement-card';
import { AnnouncementMenu } from './announcement-menu';
import { CommentComposer } from './comment-composer';
import { CommentRow } from './comment-row';
import { getAnnouncementQuery, getCommentsQuery } from './queries';

function AnnouncementBody({ announcement }: { announcement: Schemas['Announcement'] }) {
  return (
    <Card>
      <AuthorLine announcement={announcement} />
      <Text variant="heading" role="heading" selectable>
        {announcement.title}
      </Text>
      <Text selectable dataDetectorType="link">
        {announcement.body}
      </Text>
      <AttachmentList attachments={announcement.attachments} />
    </Card>
  );
}

/** Pages arrive newest first, and a conversation reads oldest first. */
function Comments({ announcementId }: { announcementId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getCommentsQuery(useClassScope(), announcementId));
  const comments = query.data?.pages.flatMap((page) => page.results).reverse();
  const unsentComments = useUnsentRecords('comment').filter(
    ({ ids }) => ids.announcementId === announcementId,
  );
  return (
    <Section title={t('board.comments.title')}>
      {!comments && <QueryPlaceholder query={query} />}
      {comments?.length === 0 && unsentComments.length === 0 && (
        <Text color="secondaryText">{t('board.comments.empty')}</Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('board.comments.showEarlier')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <RowGroup>
        {comments?.map((comment) => (
          <CommentRow key={comment.id} comment={comment} />
        ))}
      </RowGroup>
      <UnsentRows records={unsentComments} />
    </Section>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams<{ announcementId: string }>();
  const scope = useClassScope();
  const query = useQuery(getAnnouncementQuery(scope, announcementId));
  const commentsQuery = useInfiniteQuery(getCommentsQuery(scope, announcementId));
  const refetchAll = () => Promise.all([query.refetch(), commentsQuery.refetch()]);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollPending = useRef(false);

  function requestScroll() {
    isScrollPending.current = true;
  }

  /** The user's comment can be scrolled to only once the list has grown by it. */
  function scrollToNewComment() {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      title={t('board.announcement')}
      actions={query.data && <AnnouncementMenu announcement={query.data} />}
    >
      <QueryGate query={query}>
        {(announcement) => (
          <>
            <ScrollBody ref={scrollRef} onRefresh={refetchAll}>
              <StaleDataNotice query={query} />
              <AnnouncementBody announcement={announcement} />
              <View onLayout={scrollToNewComment}>
                <Comments announcementId={announcementId} />
              </View>
            </ScrollBody>
            <CommentComposer announcement={announcement} onSend={requestScroll} />
          </>
        )}
      </QueryGate>
    </Screen>
  );
}
