import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { QueryPlaceholder } from '@/components/query-states';
import { useClassDebts } from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { subtractShares } from './allocation';
import { IncomeTitleSheet } from './income-title-sheet';
import { LinkSheet } from './link-sheet';
import { PaymentSheet } from './payment-sheet';
import { createReviewItem, type Decision, listShares, type ReviewItem } from './review';
import { TransferBreakdown } from './transfer-breakdown';
import { nameSender } from './transfer-text';

interface TransferMenuProps {
  item: ReviewItem;
  /** The other selected transfers, whose installments and payments this one cannot take. */
  otherItems: ReviewItem[];
  isOpen: boolean;
  onClose: () => void;
  onChange: (item: ReviewItem) => void;
}

/** Everything that the treasurer can do with one transfer. */
export function TransferMenu({ item, otherItems, onChange, ...sheet }: TransferMenuProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const debtsQuery = useClassDebts();
  const classDebts = debtsQuery.data;
  const [editor, setEditor] = useState<'payment' | 'link' | 'income'>();
  const { transfer } = item;
  const proposedItem = createReviewItem(transfer);

  const editorProps = {
    item,
    title: joinDetails(nameSender(transfer, t), formatAmount(transfer.amount)),
    onSave: (decision: Decision) =>
      onChange({ transfer, decision, isEdited: true, isSelected: true }),
    onClose: () => setEditor(undefined),
  };
  const listOtherShares = (...kinds: Decision['kind'][]) =>
    otherItems.flatMap(({ decision }) =>
      decision && kinds.includes(decision.kind) ? listShares(decision) : [],
    );

  return (
    <>
      <ActionSheet
        {...sheet}
        title={editorProps.title}
        actions={[
          !!classDebts && {
            label: t('statements.actions.payment'),
            description: t('statements.actions.paymentHint'),
            icon: 'person-outline',
            onPress: () => setEditor('payment'),
          },
          !!classDebts && {
            label: t('statements.actions.link'),
            description: t('statements.actions.linkHint'),
            icon: 'link-outline',
            onPress: () => setEditor('link'),
          },
          {
            label: t('statements.actions.income'),
            description: t('statements.actions.incomeHint'),
            icon: 'gift-outline',
            onPress: () => setEditor('income'),
          },
          item.isEdited &&
            proposedItem.decision !== null && {
              label: t('statements.actions.restore'),
              icon: 'arrow-undo-outline',
              onPress: () => onChange(proposedItem),
            },
          {
            label: t('statements.actions.ignore'),
            description: t('statements.actions.ignoreHint'),
            icon: 'eye-off-outline',
            onPress: () => onChange({ ...item, isSelected: false }),
          },
        ]}
      >
        <TransferBreakdown item={item} />
        {!classDebts && <QueryPlaceholder query={debtsQuery} />}
      </ActionSheet>
      {editor === 'payment' && classDebts && (
        <PaymentSheet
          {...editorProps}
          classDebts={{
            ...classDebts,
            debts: subtractShares(classDebts.debts, listOtherShares('payment')),
          }}
        />
      )}
      {editor === 'link' && classDebts && (
        <LinkSheet
          {...editorProps}
          classChildren={classDebts.children}
          reservedShares={listOtherShares('link', 'claim')}
        />
      )}
      {editor === 'income' && <IncomeTitleSheet {...editorProps} />}
    </>
  );
}
