import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChecklistField, SelectField } from '@/components/form/choice-field';
import { AmountField } from '@/components/form/text-field';
import { listChildOptions } from '@/features/children/queries';
import { nameInstallment } from '@/features/dues/labels';
import { type ClassDebts, filterUnclaimed, getOwedAmount } from '@/features/payments/debts';
import { OpenClaimsNotice } from '@/features/payments/payment-fields';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero } from '@/lib/money';

import type { HandoverFormValues } from './handover-form-values';

interface ChildPaymentFieldsProps {
  control: Control<HandoverFormValues, unknown, unknown>;
  index: number;
  classDebts: ClassDebts;
  onSelect: (childId: string, installmentIds?: string[]) => void;
}

/** One child's part of a handover. */
export function ChildPaymentFields(props: ChildPaymentFieldsProps) {
  const { control, index, classDebts, onSelect } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const payments = useWatch({ control, name: 'payments' });
  const payment = payments[index];
  if (!payment) return null;

  const { children, debts } = classDebts;
  const { childId, installmentIds, amount } = payment;
  const selectableChildren = children.filter(
    ({ id }) => id === childId || !payments.some((other) => other.childId === id),
  );
  const installmentOptions = filterUnclaimed(debts, childId).map((debt) => ({
    value: debt.installment.id,
    label: nameInstallment(debt.installment, t),
    description: t('dues.remaining', { amount: formatAmount(debt.remainingAmount) }),
  }));
  const surplus = parseAmountOrZero(amount) - getOwedAmount(debts, childId, installmentIds);

  return (
    <>
      <SelectField
        control={control}
        name={`payments.${index}.childId`}
        label={t('payments.child')}
        options={listChildOptions(selectableChildren, childId)}
        onChange={onSelect}
      />
      <OpenClaimsNotice debts={debts.filter((debt) => debt.childId === childId)} />
      {installmentOptions.length > 0 && (
        <ChecklistField
          control={control}
          name={`payments.${index}.installmentIds`}
          label={t('payments.forWhat')}
          options={installmentOptions}
          onChange={(selectedIds) => onSelect(childId, selectedIds)}
        />
      )}
      <AmountField
        control={control}
        name={`payments.${index}.amount`}
        label={t('common.amount')}
        hint={surplus > 0 ? t('payments.surplus', { amount: formatAmount(surplus) }) : undefined}
      />
    </>
  );
}
