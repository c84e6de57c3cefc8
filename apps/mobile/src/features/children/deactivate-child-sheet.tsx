import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ChecklistField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useFormat } from '@/i18n/use-format';

import { listOpenInstallments, sumSelected, toInstallmentOption } from './unpaid-installments';

interface DeactivateChildSheetProps {
  account: Schemas['ChildAccount'];
  onClose: () => void;
}

export function DeactivateChildSheet({ account, onClose }: DeactivateChildSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const write = useWrite();
  const { childId, childName, credit } = account.summary;
  const installments = listOpenInstallments(account);
  const form = useAppForm({
    schema: z.object({ waivedInstallmentIds: z.array(z.string()) }),
    defaultValues: { waivedInstallmentIds: [] },
    async save(body) {
      await write('post', '/classes/{classId}/children/{childId}/deactivate', {
        ids: { childId },
        body,
      });
      showToast(t('children.deactivate.done'));
    },
    onSaved: onClose,
  });
  const waivedIds = useWatch({ control: form.control, name: 'waivedInstallmentIds' });
  const waivedAmount = sumSelected(installments, waivedIds);

  return (
    <SheetForm
      title={t('children.deactivate.title')}
      form={form}
      submitLabel={t('children.deactivate.action')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="secondaryText">{t('children.deactivate.message', { childName })}</Text>
      {installments.length > 0 && (
        <>
          <ChecklistField
            control={form.control}
            name="waivedInstallmentIds"
            label={t('children.deactivate.waive')}
            options={installments.map((item) => toInstallmentOption(item, t, format))}
          />
          <Notice
            message={t(
              waivedAmount > 0 ? 'children.deactivate.effect' : 'children.deactivate.noWaiver',
              {
                waivedAmount: format.formatAmount(waivedAmount),
                owedAmount: format.formatAmount(account.owedAmount - waivedAmount),
              },
            )}
          />
        </>
      )}
      {credit > 0 && (
        <Notice
          tone="warning"
          message={t('dues.participants.released', { amount: format.formatAmount(credit) })}
        />
      )}
    </SheetForm>
  );
}
