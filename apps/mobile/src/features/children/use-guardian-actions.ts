import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import type { SheetAction } from '@/components/action-sheet';
import { useCurrentClass } from '@/features/classes/current-class';
import { useAction, useConfirm } from '@/lib/use-action';

import type { Child } from './queries';

/** What a treasurer can do about one child's guardians. */
export function useGuardianActions(child: Child): (SheetAction | false)[] {
  const { t } = useTranslation();
  const { membershipId } = useCurrentClass();
  const { runAction } = useAction();
  const confirm = useConfirm();
  const write = useWrite();
  const guardians = child.links.filter((link) => link.approved);

  const linkSelf = () =>
    write('post', '/classes/{classId}/child-links', { body: { childId: child.id, membershipId } });

  async function removeGuardian({ id, displayName }: Schemas['ChildLink']) {
    const isConfirmed = await confirm({
      title: t('children.links.removeTitle'),
      message: t('children.links.removeMessage', { displayName, childName: child.name }),
      confirmLabel: t('children.links.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write('delete', '/classes/{classId}/child-links/{linkId}', { ids: { linkId: id } });
  }

  return [
    !guardians.some((link) => link.membershipId === membershipId) && {
      label: t('children.links.linkSelf'),
      description: t('children.links.linkSelfHint'),
      icon: 'heart-outline',
      onPress: () => runAction(linkSelf, t('children.links.approved')),
    },
    ...guardians.map((link): SheetAction => ({
      label: t('children.links.remove', { displayName: link.displayName }),
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => runAction(() => removeGuardian(link)),
    })),
  ];
}
