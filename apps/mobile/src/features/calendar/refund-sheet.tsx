import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '@/components/card';
import { SheetForm } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { SwitchRow } from '@/components/row';
import { useFormat } from '@/i18n/use-format';
import { createAmountSchema } from '@/lib/schemas';

import { assignRefund, type Refund } from './refunds';

interface RefundSheetProps {
  refund: Refund;
  refunds: Refund[];
  onChange: (refunds: Refund[]) => void;
  onClose: () => void;
}

/** Edits `refund`, and can copy its amount to all of `refunds`. It sends nothing. */
export function RefundSheet({ refund, refunds, onChange, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormat();
  const form = useAppForm({
    schema: z.object({
      amount: createAmountSchema(t, { allowZero: true }).refine(
        (amount) => amount <= refund.paidAmount,
        t('calendar.cancellation.refundAbovePaid'),
      ),
      isForAll: z.boolean(),
    }),
    defaultValues: { amount: formatAmountInput(refund.refundAmount), isForAll: false },
    worksOffline: true,
    save: async ({ amount, isForAll }) =>
      onChange(assignRefund(refunds, amount, isForAll ? undefined : refund.childId)),
    onSaved: onClose,
  });
  const { field: isForAll } = useController({ control: form.control, name: 'isForAll' });

  return (
    <SheetForm
      form={form}
      title={refund.childName}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('calendar.cancellation.refund')}
        hint={t('calendar.paid', { amount: formatAmount(refund.paidAmount) })}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      {refunds.length > 1 && (
        <RowGroup>
          <SwitchRow
            title={t('calendar.cancellation.forAll')}
            subtitle={t('calendar.cancellation.forAllHint')}
            isOn={isForAll.value}
            onChange={isForAll.onChange}
          />
        </RowGroup>
      )}
    </SheetForm>
  );
}
