import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { TextSheet } from '@/components/form/text-sheet';
import { useToast } from '@/components/toast';

interface MailInvitationSheetProps {
  invitationId: string;
  onClose: () => void;
}

export function MailInvitationSheet({ invitationId, onClose }: MailInvitationSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const write = useWrite();

  async function sendInvitation(address: string) {
    await write('post', '/classes/{classId}/invitations/{invitationId}/mail', {
      ids: { invitationId },
      body: { address },
    });
    showToast(t('invitations.mail.sent'));
  }

  return (
    <TextSheet
      title={t('invitations.mail.title')}
      field={{
        name: 'address',
        label: t('invitations.mail.address'),
        hint: t('invitations.mail.hint'),
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      schema={z
        .string()
        .trim()
        .pipe(z.email(t('invitations.mail.invalid')))}
      submitLabel={t('invitations.mail.submit')}
      save={sendInvitation}
      onClose={onClose}
    />
  );
}
