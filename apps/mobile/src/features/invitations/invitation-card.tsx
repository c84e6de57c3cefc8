import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionMenu } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useCurrentClass } from '@/features/classes/current-class';
import { ROLE_ICONS } from '@/features/classes/roles';
import { useFormat } from '@/i18n/use-format';
import { getWarsawDay } from '@/lib/dates';
import { useAction, useConfirm } from '@/lib/use-action';
import { useAdapters } from '@/services/provider';
import { radius, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { formatCode, getInvitationLink } from './code';
import { MailInvitationSheet } from './mail-invitation-sheet';

export function InvitationCard({ invitation }: { invitation: Schemas['Invitation'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormat();
  const { sharing } = useAdapters();
  const { label, school } = useCurrentClass();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const write = useWrite();
  const [isMailing, setIsMailing] = useState(false);
  const { id, role, childName, expiresAt, usesLeft } = invitation;
  const code = formatCode(invitation.code);

  function shareInvitation() {
    const link = getInvitationLink(invitation.code);
    return sharing.shareText(t('invitations.shareMessage', { label, school, code, link }));
  }

  async function revokeInvitation() {
    const isConfirmed = await confirm({
      title: t('invitations.revokeTitle'),
      message: t('invitations.revokeMessage', { code }),
      confirmLabel: t('invitations.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('delete', '/classes/{classId}/invitations/{invitationId}', {
      ids: { invitationId: id },
    });
  }

  return (
    <Card>
      <RowContent
        leading={<IconTile icon={ROLE_ICONS[role]} />}
        title={
          childName ? t('invitations.forChild', { childName }) : t(`invitations.forRole.${role}`)
        }
        subtitle={t('invitations.validUntil', { day: formatDay(getWarsawDay(expiresAt)) })}
        accessory={
          <ActionMenu
            title={code}
            actions={[
              {
                label: t('invitations.mail.title'),
                icon: 'mail-outline',
                onPress: () => setIsMailing(true),
              },
              {
                label: t('invitations.revoke'),
                icon: 'close-circle-outline',
                isDestructive: true,
                onPress: () => runAction(revokeInvitation),
              },
            ]}
          />
        }
      />
      <Column gap="none" style={styles.code}>
        <Text variant="title" align="center" selectable>
          {code}
        </Text>
        <Caption align="center">{t('invitations.usesLeft', { count: usesLeft })}</Caption>
      </Column>
      <Inline gap="sm" wrap>
        <View style={styles.action}>
          <Button
            variant="outline"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => runAction(() => Clipboard.setStringAsync(code), t('common.copied'))}
          />
        </View>
        <View style={styles.action}>
          <Button
            icon="share-outline"
            label={t('common.share')}
            onPress={() => runAction(shareInvitation)}
          />
        </View>
      </Inline>
      {isMailing && <MailInvitationSheet invitationId={id} onClose={() => setIsMailing(false)} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  action: { flexGrow: 1 },
  code: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));
