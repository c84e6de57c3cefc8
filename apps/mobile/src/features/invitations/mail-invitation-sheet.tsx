import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { useToast } from '@/components/toast';

interface MailInvitationSheetProps {
  invitationId: string;
  onClose: () => void;
}

export function MailInvitationSheet({ invitationId, onClose }: MailInvitationSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const write = useWrite();
  const addressSchema = z.email(t('invitations.mail.invalid'));
  const form = useAppForm({
    schema: z.object({ address: z.string().trim().pipe(addressSchema) }),
    defaultValues: { address: '' },
    save: (body) =>
      write('post', '/classes/{classId}/invitations/{invitationId}/mail', {
        ids: { invitationId },
        body,
      }),
    onSaved() {
      showToast(t('invitations.mail.sent'));
      onClose();
    },
  });

  return (
    <SheetForm
      title={t('invitations.mail.title')}
      form={form}
      submitLabel={t('invitations.mail.submit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="address"
        label={t('invitations.mail.address')}
        hint={t('invitations.mail.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
