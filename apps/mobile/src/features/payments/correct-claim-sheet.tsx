import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { DateField } from '@/components/form/date-field';
import { SheetForm } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { createAmountSchema } from '@/lib/schemas';

interface CorrectClaimSheetProps {
  claim: Schemas['Claim'];
  save: (confirmation: Schemas['ClaimConfirmationRequest']) => Promise<unknown>;
  onClose: () => void;
}

export function CorrectClaimSheet({ claim, save, onClose }: CorrectClaimSheetProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const form = useAppForm({
    schema: z.object({
      date: z.string(),
      corrections: z.array(z.object({ paymentId: z.string(), amount: createAmountSchema(t) })),
    }),
    defaultValues: {
      date: claim.payments[0]?.date ?? getToday(),
      corrections: claim.payments.map(({ id, amount }) => ({
        paymentId: id,
        amount: formatAmountInput(amount),
      })),
    },
    save,
    onSaved: onClose,
  });

  return (
    <SheetForm
      title={t('payments.claims.correct')}
      form={form}
      submitLabel={t('payments.claims.confirmCorrected')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('payments.claims.correctHint')}</Text>
      {claim.payments.map(({ id, childName }, index) => (
        <AmountField
          key={id}
          control={form.control}
          name={`corrections.${index}.amount`}
          label={childName}
          returnKeyType="done"
        />
      ))}
      <DateField
        control={form.control}
        name="date"
        label={t('payments.date')}
        maximumDay={getToday()}
      />
    </SheetForm>
  );
}
