import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { useToast } from '@/components/toast';
import { useConfirm } from '@/lib/use-action';

import type { Member } from './queries';

/** Asks first, and resolves to whether the role was changed. */
export function useChangeRole() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  return async ({ id, displayName }: Pick<Member, 'id' | 'displayName'>, role: Role) => {
    const isConfirmed = await confirm({
      title: t('more.members.changeRoleTitle', { displayName, role: t(`classes.roles.${role}`) }),
      message: t(`more.members.roleHints.${role}`),
      confirmLabel: t('more.members.changeRole'),
    });
    if (!isConfirmed) return false;
    await write('patch', '/classes/{classId}/members/{membershipId}', {
      ids: { membershipId: id },
      body: { role },
    });
    showToast(t('more.members.roleChanged'));
    return true;
  };
}
