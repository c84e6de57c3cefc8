import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { TextSheet } from '@/components/form/text-sheet';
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

  async function saveNote(note: string) {
    await write('patch', '/classes/{classId}/payments/{paymentId}', {
      ids: { paymentId: payment.id },
      body: { note, version },
    });
    showToast(t('common.saved'));
  }

  return (
    <TextSheet
      title={t('payments.editNote')}
      field={{ name: 'note', label: t('payments.note'), hint: t('payments.editNoteHint') }}
      schema={createOptionalTextSchema(t, NOTE_MAX_LENGTH)}
      initialText={payment.note}
      save={saveNote}
      onClose={onClose}
    />
  );
}
