import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { SheetForm } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';
import { parseAmount } from '@/lib/money';
import { createAmountSchema } from '@/lib/schemas';

interface PrivateAmountSheetProps {
  due: Schemas['DueDetail'];
  participant: Schemas['Participant'];
  onClose: () => void;
}

export function PrivateAmountSheet({ due, participant, onClose }: PrivateAmountSheetProps) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormat();
  const showToast = useToast();
  const write = useWrite();
  const form = useAppForm({
    schema: z.object({ amount: createAmountSchema(t, { allowZero: true }) }),
    defaultValues: { amount: formatAmountInput(participant.amount) },
    async save(body) {
      await write('put', '/classes/{classId}/dues/{dueId}/participants/{childId}/amount', {
        ids: { dueId: due.id, childId: participant.childId },
        body,
      });
      showToast(t('common.saved'));
    },
    onSaved: onClose,
  });
  const parsed = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  const paidAmount = participant.amount - participant.remainingAmount;
  const releasedAmount = 'amount' in parsed ? paidAmount - parsed.amount : 0;

  // The server clears a private amount that equals the due's own.
  function restoreFullAmount() {
    form.setValue('amount', formatAmountInput(due.amountPerChild));
    return form.submit();
  }

  return (
    <SheetForm
      title={participant.childName}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('dues.privateAmount.message')}</Text>
      <AmountField
        control={form.control}
        name="amount"
        label={t('dues.privateAmount.label')}
        hint={t('dues.privateAmount.fullAmount', { amount: formatAmount(due.amountPerChild) })}
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      {releasedAmount > 0 && (
        <Notice
          tone="warning"
          message={t('dues.participants.released', { amount: formatAmount(releasedAmount) })}
        />
      )}
      {participant.privateAmount !== null && (
        <Button
          variant="outline"
          label={t('dues.privateAmount.restore')}
          isDisabled={form.isSaving}
          onPress={restoreFullAmount}
        />
      )}
    </SheetForm>
  );
}
