import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import type { Option } from '@/components/chips';
import { SelectField } from '@/components/form/choice-field';
import { FieldRow } from '@/components/form/field-row';
import { AmountField } from '@/components/form/text-field';
import { Column } from '@/components/stack';
import { Caption } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero } from '@/lib/money';
import { spacing } from '@/theme/tokens';

import type { PaymentsFormValues } from './child-payment-values';
import { type Debt, filterUnclaimed, getOwedAmount } from './debts';
import { InstallmentsField } from './installments-field';

const CHILD_MIN_WIDTH = 170;
const AMOUNT_MIN_WIDTH = 128;

export const usePaymentsForm = useFormContext<PaymentsFormValues, unknown, unknown>;

/** Return the `childId` of each payment. Typing an amount does not re-render the caller. */
export function useChildIds(): string[] {
  return useWatch({
    control: usePaymentsForm().control,
    name: 'payments',
    compute: (payments) => payments.map((payment) => payment.childId),
  });
}

/** A separate component, so that typing an amount re-renders only this text. */
function SurplusHint({ index, debts }: { index: number; debts: Debt[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const payment = useWatch({ control: usePaymentsForm().control, name: 'payments' })[index];
  if (!payment?.childId) return null;
  const owedAmount = getOwedAmount(debts, payment.childId, payment.installmentIds);
  const surplus = parseAmountOrZero(payment.amount) - owedAmount;
  if (surplus <= 0) return null;
  return <Caption>{t('payments.surplus', { amount: formatAmount(surplus) })}</Caption>;
}

function RemovableCard(props: { removeLabel: string; onRemove: () => void; children: ReactNode }) {
  return (
    <Card>
      <Column style={styles.cardContent}>{props.children}</Column>
      <View style={styles.removeButton}>
        <IconButton
          label={props.removeLabel}
          icon="close"
          color="secondaryText"
          onPress={props.onRemove}
        />
      </View>
    </Card>
  );
}

interface ChildPaymentFieldsProps {
  index: number;
  /** The children of the form's other payments are left out of the list. */
  childOptions: Option<string>[];
  debts: Debt[];
  /** Hides the amount field, where the amount is not the user's to choose. */
  isAmountFixed?: boolean;
  renderClaimNotice: (claimedDebts: Debt[]) => ReactNode;
  onChildChange: (childId: string) => void;
  onInstallmentsChange?: (childId: string, installmentIds: string[]) => void;
  onAmountChange?: () => void;
  /** Given when the form has several payments. Each is then a numbered card. */
  onRemove?: () => void;
}

/** The fields of `payments[index]` in the enclosing `FormProvider`. */
export function ChildPaymentFields({ index, debts, onRemove, ...props }: ChildPaymentFieldsProps) {
  const { t } = useTranslation();
  const { control } = usePaymentsForm();
  const childIds = useChildIds();
  const childId = childIds[index] ?? '';
  const childDebts = filterUnclaimed(debts, childId);
  const claimedDebts = debts.filter((debt) => debt.childId === childId && debt.claimId);
  const number = index + 1;
  const childLabel = onRemove ? t('payments.nthChild', { number }) : t('payments.child');

  const fields = (
    <>
      <FieldRow minWidths={[CHILD_MIN_WIDTH, AMOUNT_MIN_WIDTH]}>
        <SelectField
          control={control}
          name={`payments.${index}.childId`}
          label={childLabel}
          options={props.childOptions.filter(
            ({ value }) => value === childId || !childIds.includes(value),
          )}
          onChange={props.onChildChange}
        />
        {!props.isAmountFixed && (
          <AmountField
            control={control}
            name={`payments.${index}.amount`}
            label={t('common.amount')}
            aria-label={onRemove ? t('payments.nthAmount', { number }) : t('common.amount')}
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={props.onAmountChange}
          />
        )}
      </FieldRow>
      {claimedDebts.length > 0 && props.renderClaimNotice(claimedDebts)}
      {childDebts.length > 0 && (
        <InstallmentsField
          control={control}
          name={`payments.${index}.installmentIds`}
          label={t('payments.forWhat')}
          childDebts={childDebts}
          onChange={(installmentIds) => props.onInstallmentsChange?.(childId, installmentIds)}
        />
      )}
      <SurplusHint index={index} debts={debts} />
    </>
  );
  if (!onRemove) return fields;
  return (
    <RemovableCard removeLabel={`${t('common.delete')}: ${childLabel}`} onRemove={onRemove}>
      {fields}
    </RemovableCard>
  );
}

const styles = StyleSheet.create({
  // Moves the first field's box below the remove button's touch target.
  cardContent: { paddingTop: spacing.sm },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
