import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { RowSegment } from '@/components/card';
import { QueryPlaceholder } from '@/components/query-states';
import { useContentPadding } from '@/components/screen';
import { useRefreshProps } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useClassScope } from '@/features/classes/current-class';
import { UnsentRows } from '@/features/offline/unsent-rows';
import { useIsOnline } from '@/offline/device-state';
import { useUnsentRecords } from '@/offline/use-unsent-records';
import { spacing } from '@/theme/tokens';

import { CommentComposer } from './comment-composer';
import { CommentRow } from './comment-row';
import { getCommentsQuery } from './queries';

interface CommentThreadProps {
  announcement: Schemas['Announcement'];
  refetchAnnouncement: () => Promise<unknown>;
  /** Scrolls with the comments, above them. */
  children: ReactNode;
}

/** Keeps the last comments reachable above the keyboard. */
function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

export function CommentThread({ announcement, refetchAnnouncement, children }: CommentThreadProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getCommentsQuery(useClassScope(), announcement.id));
  // Pages arrive newest first, and a thread reads oldest first.
  const comments = query.data?.pages.flatMap((page) => page.results).reverse() ?? [];
  const unsentComments = useUnsentRecords('comment').filter(
    ({ ids }) => ids.announcementId === announcement.id,
  );
  const isOnline = useIsOnline();
  // A refetch without a connection stays paused, and would keep the spinner turning.
  const refreshProps = useRefreshProps(async () => {
    if (isOnline) await Promise.all([refetchAnnouncement(), query.refetch()]);
  });
  const listRef = useRef<FlashListRef<Schemas['Comment']>>(null);
  const isScrollPending = useRef(false);

  function requestScroll() {
    isScrollPending.current = true;
  }

  /** The user's comment can be scrolled to only once the list has grown by it. */
  function scrollToNewComment() {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    void listRef.current?.scrollToEnd();
  }

  const header = (
    <Column>
      {children}
      <Section title={t('board.comments.title')}>
        {!query.data && <QueryPlaceholder query={query} />}
        {query.data && comments.length + unsentComments.length === 0 && (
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
      </Section>
    </Column>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowSegment isFirst={index === 0} isLast={index === comments.length - 1}>
            <CommentRow comment={item} />
          </RowSegment>
        )}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        // Earlier comments must come into view instead of being kept above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        refreshControl={<RefreshControl {...refreshProps} />}
        onContentSizeChange={scrollToNewComment}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={comments.length > 0 && styles.unsentComments}>
            <UnsentRows records={unsentComments} />
          </View>
        }
      />
      <CommentComposer announcement={announcement} onSend={requestScroll} />
    </>
  );
}

const styles = StyleSheet.create({ unsentComments: { paddingTop: spacing.md } });
