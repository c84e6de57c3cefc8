import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '@/components/button';
import { RowGroup } from '@/components/card';
import { CheckRow, Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { describeInstallment, joinDueTitles } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { toggleItem } from '@/lib/collections';
import { getFirstName, joinDetails } from '@/lib/text';

import { type BasketItem, sumBasket } from './basket-items';

interface SelectionProps {
  items: BasketItem[];
  selectedItems: BasketItem[];
  onChange: (selectedItems: BasketItem[]) => void;
}

export function SelectionList({ items, selectedItems, onChange }: SelectionProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {items.map((item) => (
        <CheckRow
          key={item.key}
          title={item.installment.dueTitle}
          subtitle={joinDetails(
            getFirstName(item.child.name),
            describeInstallment(item.installment, t),
          )}
          trailing={<Amount value={item.amount} />}
          isChecked={selectedItems.includes(item)}
          onToggle={() => onChange(toggleItem(selectedItems, item))}
        />
      ))}
    </RowGroup>
  );
}

/** One row of constant height that opens `SelectionList` in a sheet. */
export function SelectionSummary(props: SelectionProps) {
  const { items, selectedItems, onChange } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const isAllSelected = selectedItems.length === items.length;
  const countText = t('basket.selection.count', {
    selectedCount: selectedItems.length,
    itemCount: items.length,
  });
  const dueTitles = joinDueTitles(selectedItems.map((item) => item.installment));
  const doneLabel = joinDetails(t('common.done'), formatAmount(sumBasket(selectedItems)));

  return (
    <>
      <RowGroup>
        <Row
          title={countText}
          subtitle={!!dueTitles && <Caption numberOfLines={1}>{dueTitles}</Caption>}
          accessory={
            <Text variant="captionStrong" color="primary">
              {t('basket.selection.change')}
            </Text>
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        title={t('basket.selection.title')}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={doneLabel} onPress={closeSheet} />}
      >
        <Inline justify="space-between" gap="xs" wrap>
          <Caption>{countText}</Caption>
          <TextButton
            label={isAllSelected ? t('basket.selection.none') : t('basket.selection.all')}
            onPress={() => onChange(isAllSelected ? [] : items)}
          />
        </Inline>
        <SelectionList {...props} />
      </Sheet>
    </>
  );
}
