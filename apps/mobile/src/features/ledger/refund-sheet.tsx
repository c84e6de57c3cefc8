import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { SheetForm } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import {
  createPaymentDetailsSchema,
  getDefaultPaymentDetails,
  MethodAndDateFields,
  NoteField,
} from '@/features/payments/payment-fields';
import { useFormat } from '@/i18n/use-format';
import { useNewId } from '@/lib/ids';
import { createAmountSchema } from '@/lib/schemas';

interface RefundSheetProps {
  kind: Schemas['Refund']['kind'];
  child: Pick<Schemas['Credit'], 'childId' | 'childName' | 'credit'>;
  onClose: () => void;
}

/** Records money returned to a family: from the child's credit, or from the common fund. */
export function RefundSheet({ kind, child, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const showToast = useToast();
  const write = useWrite();
  const id = useNewId();
  const form = useAppForm({
    schema: createPaymentDetailsSchema(t).extend({ amount: createAmountSchema(t) }),
    defaultValues: {
      ...getDefaultPaymentDetails(),
      amount: kind === 'refund' ? formatAmountInput(child.credit) : '',
    },
    async save(values) {
      await write('post', '/classes/{classId}/refunds', {
        body: { ...values, id, kind, childId: child.childId },
        idempotencyKey: id,
      });
      showToast(t(`ledger.${kind}.done`));
    },
    onSaved: onClose,
  });

  return (
    <SheetForm
      title={t(`ledger.${kind}.title`, { childName: child.childName })}
      form={form}
      submitLabel={t(`ledger.${kind}.action`)}
      onClose={onClose}
    >
      <Text color="secondaryText">{t(`ledger.${kind}.message`)}</Text>
      <AmountField control={form.control} name="amount" label={t('common.amount')} />
      <MethodAndDateFields control={form.control} dateLabel={t('ledger.date')} />
      <NoteField control={form.control} />
    </SheetForm>
  );
}
