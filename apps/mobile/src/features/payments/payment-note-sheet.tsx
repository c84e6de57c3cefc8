import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { useToast } from '@/components/toast';
import { createOptionalTextSchema } from '@/lib/schemas';

import { NOTE_MAX_LENGTH } from './payment-fields';

export function PaymentNoteSheet(props: { payment: Schemas['Payment']; onClose: () => void }) {
  const { payment, onClose } = props;
  const { t } = useTranslation();
  const showToast = useToast();
  const write = useWrite();
  // The version that the form started from. A refetch must not hide another person's edit.
  const [version] = useState(payment.version);
  const form = useAppForm({
    schema: z.object({ note: createOptionalTextSchema(t, NOTE_MAX_LENGTH) }),
    defaultValues: { note: payment.note },
    async save({ note }) {
      await write('patch', '/classes/{classId}/payments/{paymentId}', {
        ids: { paymentId: payment.id },
        body: { note, version },
      });
      showToast(t('common.saved'));
    },
    onSaved: onClose,
  });
  return (
    <SheetForm
      title={t('payments.editNote')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('payments.note')}
        hint={t('payments.editNoteHint')}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
