import { listChildOptions } from '@/features/children/queries';

import { ChildPaymentFields, useChildIds, usePaymentsForm } from './child-payment-fields';
import { type ChildPaymentValues, useBuildChildPayment } from './child-payment-values';
import type { ClassDebts } from './debts';
import { OpenClaimsNotice } from './open-claims-notice';

interface OwedPaymentFieldsProps {
  index: number;
  classDebts: ClassDebts;
  onChildChange?: (childId: string) => void;
  onRemove?: () => void;
}

/** `ChildPaymentFields` whose amount follows what is owed on the chosen installments. */
export function OwedPaymentFields({ index, classDebts, ...props }: OwedPaymentFieldsProps) {
  const { children, debts } = classDebts;
  const buildPayment = useBuildChildPayment(debts);
  const { setValue, getFieldState } = usePaymentsForm();

  function setPayment({ installmentIds, amount }: ChildPaymentValues) {
    const amountName = `payments.${index}.amount` as const;
    setValue(`payments.${index}.installmentIds`, installmentIds);
    setValue(amountName, amount, { shouldValidate: getFieldState(amountName).invalid });
  }

  return (
    <ChildPaymentFields
      index={index}
      childOptions={listChildOptions(children, useChildIds()[index])}
      debts={debts}
      renderClaimNotice={(claimedDebts) => <OpenClaimsNotice debts={claimedDebts} />}
      onChildChange={(childId) => {
        setPayment(buildPayment(childId));
        props.onChildChange?.(childId);
      }}
      onInstallmentsChange={(childId, ids) => setPayment(buildPayment(childId, ids))}
      onRemove={props.onRemove}
    />
  );
}
