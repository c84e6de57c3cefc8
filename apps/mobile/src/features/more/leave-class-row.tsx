import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionSheet } from '@/components/action-sheet';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useCurrentClass } from '@/features/classes/current-class';
import { useAction, useConfirm } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { fetchDeletionBlockers } from './queries';
import { SuccessorSheet } from './successor-sheet';

/** The only treasurer cannot leave, and is offered the steps that would allow it. */
export function LeaveClassRow({ onDeleteClass }: { onDeleteClass: () => void }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { id, label, role } = useCurrentClass();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  const [candidates, setCandidates] = useState<Schemas['SuccessorCandidate'][]>([]);
  const [openSheet, setOpenSheet] = useState<'options' | 'successor' | null>(null);

  async function leaveClass() {
    const isConfirmed = await confirm({
      title: t('classes.leave.title', { label }),
      message: t('classes.leave.message'),
      confirmLabel: t('classes.leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('post', '/classes/{classId}/leave');
    showToast(t('classes.leave.done', { label }));
  }

  async function startLeaving() {
    const blockers = role === 'treasurer' ? await fetchDeletionBlockers(api) : [];
    const blocker = blockers.find(({ classId }) => classId === id);
    if (!blocker) return leaveClass();
    setCandidates(blocker.candidates);
    setOpenSheet('options');
  }

  return (
    <>
      <Row
        leading={<IconTile icon="exit-outline" tone="danger" />}
        title={t('classes.leave.action')}
        onPress={() => runAction(startLeaving)}
      />
      <ActionSheet
        title={t('classes.leave.blocked.title')}
        isOpen={openSheet === 'options'}
        onClose={() => setOpenSheet(null)}
        actions={[
          candidates.length > 0 && {
            label: t('more.deleteAccount.pickSuccessor'),
            description: t('classes.leave.blocked.pickHint'),
            icon: 'swap-horizontal-outline',
            onPress: () => setOpenSheet('successor'),
          },
          {
            label: t('classes.leave.blocked.invite'),
            description: t('classes.leave.blocked.inviteHint'),
            icon: 'person-add-outline',
            onPress: () => router.push('/invitations?role=treasurer'),
          },
          {
            label: t('classes.delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: onDeleteClass,
          },
        ]}
      >
        <Text color="secondaryText">{t('classes.leave.blocked.message', { label })}</Text>
      </ActionSheet>
      <SuccessorSheet
        candidates={candidates}
        isOpen={openSheet === 'successor'}
        onClose={() => setOpenSheet(null)}
        onPromoted={leaveClass}
      />
    </>
  );
}
