import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';
import { getDueIcon } from '@/features/dues/due-icon';
import { groupBy, listUnique } from '@/lib/collections';

import type { Debt } from './debts';

/** Replaces the screen with the batch form of an open due, which the user picks if there are several. */
export function BatchLink({ debts }: { debts: Debt[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const payableDebts = debts.filter(
    ({ claimId, installment }) => !claimId && installment.dueStatus === 'open',
  );
  const actions = groupBy(payableDebts, (debt) => debt.installment.dueId).map(
    ([dueId, dueDebts]): SheetAction => {
      const title = dueDebts[0]?.installment.dueTitle ?? '';
      const count = listUnique(dueDebts.map((debt) => debt.childId)).length;
      return {
        label: title,
        description: t('payments.batch.unpaidCount', { count }),
        icon: getDueIcon(title),
        onPress: () => router.replace({ pathname: '/payment/batch', params: { dueId } }),
      };
    },
  );
  const [firstAction] = actions;
  if (!firstAction) return null;

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="people-outline" />}
          title={t('payments.batch.link')}
          subtitle={t('payments.batch.linkHint')}
          onPress={actions.length > 1 ? () => setIsOpen(true) : firstAction.onPress}
        />
      </RowGroup>
      <ActionSheet
        title={t('payments.batch.chooseDue')}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
