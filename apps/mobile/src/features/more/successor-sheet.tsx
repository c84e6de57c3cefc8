import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/action-sheet';
import { ROLE_ICONS } from '@/features/classes/roles';
import { useAction } from '@/lib/use-action';

import { useChangeRole } from './use-change-role';

interface SuccessorSheetProps {
  candidates: Schemas['SuccessorCandidate'][];
  isOpen: boolean;
  onClose: () => void;
  onPromoted?: () => Promise<void>;
}

/** Makes one of `candidates` a treasurer of the current class. */
export function SuccessorSheet({ candidates, onPromoted, ...sheet }: SuccessorSheetProps) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const changeRole = useChangeRole();

  async function promoteMember({ membershipId, displayName }: Schemas['SuccessorCandidate']) {
    if (await changeRole({ id: membershipId, displayName }, 'treasurer')) await onPromoted?.();
  }

  return (
    <ActionSheet
      {...sheet}
      title={t('more.deleteAccount.pickSuccessor')}
      actions={candidates.map((candidate) => ({
        label: candidate.displayName,
        description: t(`classes.roles.${candidate.role}`),
        icon: ROLE_ICONS[candidate.role],
        onPress: () => runAction(() => promoteMember(candidate)),
      }))}
    />
  );
}
