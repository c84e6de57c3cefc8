import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChecklistField, SelectField } from '@/components/form/choice-field';
import { AmountField } from '@/components/form/text-field';
import { listChildOptions } from '@/features/children/queries';
import { toInstallmentOption } from '@/features/children/unpaid-installments';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero } from '@/lib/money';

import { type ChildPaymentValues, useBuildChildPayment } from './child-payment-values';
import { type ClassDebts, type Debt, filterUnclaimed, getOwedAmount } from './debts';
import { OpenClaimsNotice } from './payment-fields';

const usePaymentsForm = useFormContext<{ payments: ChildPaymentValues[] }, unknown, unknown>;

/** A separate component, so that typing re-renders only this field. */
function PaymentAmountField({ index, debts }: { index: number; debts: Debt[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { control } = usePaymentsForm();
  const payment = useWatch({ control, name: 'payments' })[index];
  const surplus = payment
    ? parseAmountOrZero(payment.amount) -
      getOwedAmount(debts, payment.childId, payment.installmentIds)
    : 0;
  const hasSurplus = surplus > 0 && !!payment?.childId;
  return (
    <AmountField
      control={control}
      name={`payments.${index}.amount`}
      label={t('common.amount')}
      hint={hasSurplus ? t('payments.surplus', { amount: formatAmount(surplus) }) : undefined}
    />
  );
}

interface ChildPaymentFieldsProps {
  index: number;
  classDebts: ClassDebts;
  /** The `childId` of each of the form's payments. */
  childIds: string[];
  onChildChange?: (childId: string) => void;
}

/** The fields of `payments[index]` in the enclosing `FormProvider`. */
export function ChildPaymentFields(props: ChildPaymentFieldsProps) {
  const { index, classDebts, childIds, onChildChange } = props;
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const format = useFormat();
  const buildPayment = useBuildChildPayment(debts);
  const { control, setValue, getFieldState } = usePaymentsForm();
  const childId = childIds[index] ?? '';

  function setPayment({ installmentIds, amount }: ChildPaymentValues) {
    const amountName = `payments.${index}.amount` as const;
    setValue(`payments.${index}.installmentIds`, installmentIds);
    setValue(amountName, amount, { shouldValidate: getFieldState(amountName).invalid });
  }

  const selectableChildren = children.filter(({ id }) => id === childId || !childIds.includes(id));
  const installmentOptions = filterUnclaimed(debts, childId).map(
    ({ installment, remainingAmount }) =>
      toInstallmentOption({ ...installment, remainingAmount }, t, format),
  );

  return (
    <>
      <SelectField
        control={control}
        name={`payments.${index}.childId`}
        label={t('payments.child')}
        options={listChildOptions(selectableChildren, childId)}
        onChange={(selectedId) => {
          setPayment(buildPayment(selectedId));
          onChildChange?.(selectedId);
        }}
      />
      <OpenClaimsNotice debts={debts.filter((debt) => debt.childId === childId)} />
      {installmentOptions.length > 0 && (
        <ChecklistField
          control={control}
          name={`payments.${index}.installmentIds`}
          label={t('payments.forWhat')}
          options={installmentOptions}
          onChange={(selectedIds) => setPayment(buildPayment(childId, selectedIds))}
        />
      )}
      <PaymentAmountField index={index} debts={debts} />
    </>
  );
}
