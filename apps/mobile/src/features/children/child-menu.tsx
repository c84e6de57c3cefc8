import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ActionMenu, type SheetAction } from '@/components/action-sheet';
import { useIsTreasurer } from '@/features/classes/current-class';
import { RefundSheet } from '@/features/ledger/refund-sheet';
import { useChildDocuments } from '@/features/reports/use-child-documents';
import { useAction } from '@/lib/use-action';

import { DeactivateChildSheet } from './deactivate-child-sheet';
import { RenameChildSheet } from './rename-child-sheet';
import { listOpenInstallments } from './unpaid-installments';

export function ChildMenu({ account }: { account: Schemas['ChildAccount'] }) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const isTreasurer = useIsTreasurer();
  const write = useWrite();
  const [openSheet, setOpenSheet] = useState<'rename' | 'payout' | 'deactivate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const child = account.summary;
  const { statementAction, slipAction } = useChildDocuments(child.childId);
  const hasPayableInstallment = listOpenInstallments(account).length > 0;

  const reactivateChild = () =>
    write('post', '/classes/{classId}/children/{childId}/reactivate', {
      ids: { childId: child.childId },
    });

  const treasurerActions: (SheetAction | false)[] = [
    {
      label: t('children.rename.action'),
      icon: 'create-outline',
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: t('ledger.payout.action'),
      description: t('ledger.payout.hint'),
      icon: 'arrow-undo-outline',
      onPress: () => setOpenSheet('payout'),
    },
    child.active && {
      label: t('children.deactivate.action'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('deactivate'),
    },
    !child.active && {
      label: t('children.reactivate.action'),
      description: t('children.reactivate.hint'),
      icon: 'enter-outline',
      onPress: () => runAction(reactivateChild, t('children.reactivate.done')),
    },
  ];

  return (
    <>
      <ActionMenu
        title={child.childName}
        actions={[
          statementAction,
          hasPayableInstallment && slipAction,
          ...(isTreasurer ? treasurerActions : []),
        ]}
      />
      {openSheet === 'rename' && <RenameChildSheet child={child} onClose={closeSheet} />}
      {openSheet === 'payout' && <RefundSheet kind="payout" child={child} onClose={closeSheet} />}
      {openSheet === 'deactivate' && (
        <DeactivateChildSheet account={account} onClose={closeSheet} />
      )}
    </>
  );
}
