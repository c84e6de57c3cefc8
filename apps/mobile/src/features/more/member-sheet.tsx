import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role, Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Notice } from '@/components/notice';
import { useToast } from '@/components/toast';
import { useCurrentClass } from '@/features/classes/current-class';
import { ROLE_ICONS, ROLES } from '@/features/classes/roles';
import { goBack } from '@/lib/navigation';
import { useAction, useConfirm } from '@/lib/use-action';

import { LinkChildSheet } from './link-child-sheet';
import type { Member } from './queries';
import { useChangeRole } from './use-change-role';

type ChildLink = Schemas['MemberChildLink'];

interface MemberSheetProps {
  member: Member;
  isOnlyTreasurer: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isOnlyTreasurer, isOpen, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const changeRole = useChangeRole();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  const [isLinking, setIsLinking] = useState(false);
  const { displayName } = member;
  const isSelf = useCurrentClass().membershipId === member.id;

  async function assignRole(role: Role) {
    // A treasurer who steps down may no longer read the list of members.
    if ((await changeRole(member, role)) && isSelf) goBack();
  }

  function approveLink({ id }: ChildLink) {
    return write('post', '/classes/{classId}/child-links/{linkId}/approve', {
      ids: { linkId: id },
    });
  }

  async function removeLink({ id, childName }: ChildLink) {
    const isConfirmed = await confirm({
      title: t('children.links.removeTitle'),
      message: t('children.links.removeMessage', { displayName, childName }),
      confirmLabel: t('children.links.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('delete', '/classes/{classId}/child-links/{linkId}', { ids: { linkId: id } });
  }

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t('more.members.removeTitle'),
      message: t('more.members.removeMessage', { displayName }),
      confirmLabel: t('more.members.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('delete', '/classes/{classId}/members/{membershipId}', {
      ids: { membershipId: member.id },
    });
    showToast(t('more.members.removed'));
  }

  const approvalActions = member.childLinks
    .filter((link) => !link.approved)
    .map((link): SheetAction => ({
      label: t('more.members.approve', { childName: link.childName }),
      icon: 'checkmark',
      onPress: () => runAction(() => approveLink(link), t('children.links.approved')),
    }));
  const roleActions = ROLES.filter((role) => role !== member.role).map((role): SheetAction => ({
    label: t(`more.members.assignRole.${role}`),
    icon: ROLE_ICONS[role],
    onPress: () => runAction(() => assignRole(role)),
  }));
  const unlinkActions = member.childLinks.map((link): SheetAction => ({
    label: t('more.members.unlink', { childName: link.childName }),
    icon: 'unlink-outline',
    isDestructive: true,
    onPress: () => runAction(() => removeLink(link)),
  }));

  return (
    <>
      <ActionSheet
        title={displayName}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          ...approvalActions,
          {
            label: t('more.members.link'),
            icon: 'link-outline',
            onPress: () => setIsLinking(true),
          },
          ...(isOnlyTreasurer ? [] : roleActions),
          ...unlinkActions,
          !isSelf && {
            label: t('more.members.remove'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => runAction(removeMember),
          },
        ]}
      >
        {isOnlyTreasurer && <Notice message={t('more.members.onlyTreasurer')} />}
      </ActionSheet>
      {isLinking && (
        <LinkChildSheet
          membershipId={member.id}
          linkedChildIds={member.childLinks.map((link) => link.childId)}
          hint={t('more.members.linkHint', { displayName })}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}
