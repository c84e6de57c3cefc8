import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { PickerField } from '@/components/form/date-field';
import type { FieldProps } from '@/components/form/text-field';
import { CheckRow } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { toInstallmentOption } from '@/features/children/unpaid-installments';
import { summarizeInstallments } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { toggleItem } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { type Debt, sumDebts } from './debts';

/** About two lines. A longer summary is replaced by the number of installments. */
const SUMMARY_MAX_LENGTH = 72;

interface InstallmentsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  childDebts: Debt[];
  onChange?: (installmentIds: string[]) => void;
}

/** Holds the ids of the installments that a payment covers, which the user checks in a sheet. */
export function InstallmentsField<Values extends FieldValues>(
  props: InstallmentsFieldProps<Values>,
) {
  const { control, name, label, childDebts } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedIds: string[] = field.value;
  const selectedDebts = childDebts.filter((debt) => selectedIds.includes(debt.installment.id));
  const installments = selectedDebts.map((debt) => debt.installment);
  const fullSummary = summarizeInstallments(installments, t);
  const summary =
    fullSummary.length > SUMMARY_MAX_LENGTH && installments.length > 1
      ? t('dues.installmentCount', { count: installments.length })
      : fullSummary;
  const doneLabel = joinDetails(t('common.done'), format.formatAmount(sumDebts(selectedDebts)));

  function toggleInstallment(installmentId: string) {
    const installmentIds = toggleItem(selectedIds, installmentId);
    field.onChange(installmentIds);
    props.onChange?.(installmentIds);
  }

  return (
    <>
      <PickerField
        label={label}
        text={summary || t('common.choose')}
        icon="chevron-down"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={doneLabel} onPress={closeSheet} />}
      >
        <RowGroup>
          {childDebts.map(({ installment, remainingAmount }) => {
            const option = toInstallmentOption({ ...installment, remainingAmount }, t, format);
            return (
              <CheckRow
                key={option.value}
                title={option.label}
                subtitle={option.description}
                isChecked={selectedIds.includes(option.value)}
                onToggle={() => toggleInstallment(option.value)}
              />
            );
          })}
        </RowGroup>
      </Sheet>
    </>
  );
}
