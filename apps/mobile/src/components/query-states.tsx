/** The loading, error, missing and offline states of every screen that shows a query. */
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getErrorMessage, isNotFound } from '@/api/errors';
import { goBack } from '@/lib/navigation';
import { waitAtMost } from '@/lib/timeout';
import { spacing } from '@/theme/tokens';

import { RowSegment } from './card';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { useContentPadding } from './screen';
import { ScrollBody, useRefreshProps } from './scroll-body';
import { Skeleton } from './skeleton';
import { Column } from './stack';
import { StaleDataNotice } from './stale-data-notice';

const SPINNER_TIMEOUT_MS = 15_000;

export interface QueryState<Data> extends Pick<
  UseQueryResult,
  'error' | 'isPaused' | 'dataUpdatedAt'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

function hasData<Data>(query: QueryState<Data>): query is QueryState<Data> & { data: Data } {
  return query.data !== undefined && !isNotFound(query.error);
}

/** A refetch without a connection stays paused, and must not keep the spinner turning. */
function refreshQuery(query: QueryState<unknown>): Promise<unknown> {
  return waitAtMost(query.refetch(), onlineManager.isOnline() ? SPINNER_TIMEOUT_MS : 0);
}

/** What stands in for a query that has no data to show. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (isNotFound(query.error)) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    );
  }
  if (!query.error && !query.isPaused) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.loadFailed')}
      message={query.error ? getErrorMessage(query.error, t) : t('common.errors.network')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}

interface QueryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** For content with its own scrolling, such as a form that starts from loaded data. */
export function QueryGate<Data>({ query, children }: QueryProps<Data>) {
  if (hasData(query)) return children(query.data);
  return (
    <ScrollBody>
      <QueryPlaceholder query={query} />
    </ScrollBody>
  );
}

/** A scrolling page with pull to refresh. A failed refetch keeps the data. */
export function QueryView<Data>({ query, children }: QueryProps<Data>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollBody ref={scrollRef} onRefresh={() => refreshQuery(query)}>
      {hasData(query) ? (
        <>
          <StaleDataNotice query={query} />
          {children(query.data)}
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollBody>
  );
}

interface QueryListProps<Item> {
  /** An infinite query loads its next page as the list nears its end. */
  query: QueryState<unknown> & {
    hasNextPage?: boolean;
    isFetching?: boolean;
    fetchNextPage?: () => Promise<unknown>;
  };
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** `cards` are spaced apart, `rows` share one card, and `plain` items lay themselves out. */
  layout?: 'cards' | 'rows' | 'plain';
  header?: ReactNode;
  empty: EmptyStateProps;
}

export function QueryList<Item>({ query, layout = 'cards', ...props }: QueryListProps<Item>) {
  const refreshProps = useRefreshProps(() => refreshQuery(query));
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const items = isNotFound(query.error) ? [] : props.items;

  const renderItem: ListRenderItem<Item> = ({ item, index }) => {
    if (layout !== 'rows') {
      return <View style={layout === 'cards' && styles.spaced}>{props.renderItem(item)}</View>;
    }
    return (
      <RowSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {props.renderItem(item)}
      </RowSegment>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={props.getKey}
      renderItem={renderItem}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view instead of being kept above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
      }}
      ListHeaderComponent={
        <Column style={styles.spaced}>
          {hasData(query) && <StaleDataNotice query={query} />}
          {props.header}
        </Column>
      }
      ListEmptyComponent={
        hasData(query) ? <EmptyState {...props.empty} /> : <QueryPlaceholder query={query} />
      }
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
