import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ChecklistField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';

import { listUnpaidInstallments, sumSelected, toInstallmentOption } from './unpaid-installments';

export function ApplyCreditSheet(props: { account: Schemas['ChildAccount']; onClose: () => void }) {
  const { account, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const write = useWrite();
  const { childId, credit } = account.summary;
  const installments = listUnpaidInstallments(account);
  const form = useAppForm({
    schema: z.object({ installmentIds: z.array(z.string()).min(1, t('ledger.apply.noneChosen')) }),
    defaultValues: {
      installmentIds: installments.filter((item) => item.dueStatus === 'open').map(({ id }) => id),
    },
    async save(body) {
      await write('post', '/classes/{classId}/children/{childId}/apply-credit', {
        ids: { childId },
        body,
      });
      showToast(t('ledger.apply.done'));
    },
    onSaved: onClose,
  });
  const selectedIds = useWatch({ control: form.control, name: 'installmentIds' });
  const appliedAmount = Math.min(credit, sumSelected(installments, selectedIds));

  return (
    <SheetForm
      title={t('ledger.apply.title')}
      form={form}
      submitLabel={t('ledger.apply.action')}
      onClose={onClose}
    >
      <ChecklistField
        control={form.control}
        name="installmentIds"
        label={t('payments.forWhat')}
        options={installments.map((item) => toInstallmentOption(item, t, format))}
      />
      {appliedAmount > 0 && (
        <Notice
          tone="info"
          message={t('ledger.apply.effect', { amount: format.formatAmount(appliedAmount) })}
        />
      )}
    </SheetForm>
  );
}
