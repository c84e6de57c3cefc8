import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Footer, Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { Caption } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { useConfirm } from '@/lib/use-action';
import { spacing } from '@/theme/tokens';

import {
  type Confidence,
  CONFIDENCE_ORDER,
  filterByConfidence,
  type ReviewItem,
  sumBalanceIncrease,
} from './review';
import { TransferCard } from './transfer-card';
import { TransferMenu } from './transfer-menu';
import { useReview } from './use-review';

type Preview = Schemas['StatementPreview'];

function SkippedRowsNotice({ preview }: { preview: Preview }) {
  const { t } = useTranslation();
  const counts = [
    ['alreadyImported', preview.alreadyImportedCount],
    ['outgoing', preview.outgoingCount],
    ['pending', preview.pendingCount],
    ['foreignCurrency', preview.foreignCurrencyCount],
  ] as const;
  const details = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`statements.skipped.${key}`, { count }))
    .join(', ');
  return !!details && <Notice message={t('statements.review.skipped', { details })} />;
}

/** Going back returns to the list of imports, after a question if there is anything to lose. */
function useLeaveGuard(hasTransfers: boolean, onClose: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  usePreventRemove(true, async () => {
    const confirmation = {
      title: t('statements.leave.title'),
      message: t('statements.leave.message'),
      confirmLabel: t('statements.leave.confirm'),
      cancelLabel: t('statements.leave.cancel'),
      isDestructive: true,
    };
    if (!hasTransfers || (await confirm(confirmation))) onClose();
  });
}

export function ReviewScreen({ preview, onClose }: { preview: Preview; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { items, selectedItems, updateItem, ...review } = useReview(preview.transfers, onClose);
  const [filter, setFilter] = useState<Confidence | 'all'>('all');
  const [menuItem, setMenuItem] = useState<ReviewItem>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const listRef = useRef<FlashListRef<ReviewItem>>(null);
  useLeaveGuard(items.length > 0, onClose);

  // Refused transfers go first under every filter, so that their errors are in view.
  const refusedItems = items.filter((item) => item.errorMessage);
  const filteredItems = filter === 'all' ? items : filterByConfidence(items, filter);
  const visibleItems = [...refusedItems, ...filteredItems.filter((item) => !item.errorMessage)];
  const hasRefusedItems = refusedItems.length > 0;
  useEffect(() => {
    if (hasRefusedItems) listRef.current?.scrollToOffset({ offset: 0 });
  }, [hasRefusedItems]);

  const filterOptions = CONFIDENCE_ORDER.flatMap((value) => {
    const { length } = filterByConfidence(items, value);
    return length > 0 ? { value, label: `${t(`statements.filters.${value}`)} ${length}` } : [];
  });
  const errorMessage = hasRefusedItems ? t('statements.review.refused') : review.errorMessage;
  const count = selectedItems.length;

  return (
    <Screen title={t('statements.review.title')}>
      <FlashList
        ref={listRef}
        data={visibleItems}
        keyExtractor={(item) => item.transfer.fingerprint}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <TransferCard
              item={item}
              onToggle={() => updateItem({ ...item, isSelected: !item.isSelected })}
              onEdit={() => {
                setMenuItem(item);
                setIsMenuOpen(true);
              }}
            />
          </View>
        )}
        ListHeaderComponent={
          filterOptions.length > 1 ? (
            <View style={styles.spaced}>
              <Chips
                options={[
                  { value: 'all', label: `${t('statements.filters.all')} ${items.length}` },
                  ...filterOptions,
                ]}
                value={filter}
                onChange={setFilter}
              />
            </View>
          ) : null
        }
        ListFooterComponent={
          <Column style={styles.spaced}>
            <SkippedRowsNotice preview={preview} />
            {items.length > 0 && <Caption align="center">{t('statements.review.intro')}</Caption>}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title={t('statements.review.emptyTitle')}
            message={t('statements.review.emptyMessage')}
            action={{ label: t('common.done'), onPress: onClose }}
          />
        }
      />
      {items.length > 0 && (
        <Footer>
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={
              count === 0
                ? t('statements.review.noSelection')
                : joinDetails(
                    t('statements.review.submit', { count }),
                    formatAmount(sumBalanceIncrease(selectedItems)),
                  )
            }
            isDisabled={count === 0}
            isBusy={review.isBooking}
            onPress={review.submit}
          />
        </Footer>
      )}
      {menuItem && (
        <TransferMenu
          item={menuItem}
          otherItems={selectedItems.filter((item) => item.transfer !== menuItem.transfer)}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onChange={updateItem}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.sm },
});
