import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { EqualColumns } from '@/components/stack';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useIsTreasurer } from '@/features/classes/current-class';
import { RefundSheet } from '@/features/ledger/refund-sheet';

import { ApplyCreditSheet } from './apply-credit-sheet';
import { listUnpaidInstallments } from './unpaid-installments';

/** The child's credit, if there is any, and what a treasurer can do with it. */
export function ChildCreditCard({ account }: { account: Schemas['ChildAccount'] }) {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const [openSheet, setOpenSheet] = useState<'apply' | 'refund' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { credit, toRefund } = account.summary;
  return (
    <>
      {credit > 0 && (
        <Card>
          <RowContent
            leading={<IconTile icon="wallet-outline" tone={toRefund ? 'warning' : 'success'} />}
            title={toRefund ? t('ledger.credits.toRefund') : t('ledger.credit')}
            subtitle={isTreasurer ? undefined : t('children.account.creditHint')}
            trailing={<Amount value={credit} />}
          />
          {isTreasurer && (
            <EqualColumns>
              <Button
                variant="outline"
                label={t('ledger.refund.action')}
                onPress={() => setOpenSheet('refund')}
              />
              {listUnpaidInstallments(account).length > 0 && (
                <Button
                  variant="tonal"
                  label={t('ledger.apply.action')}
                  onPress={() => setOpenSheet('apply')}
                />
              )}
            </EqualColumns>
          )}
        </Card>
      )}
      {openSheet === 'apply' && <ApplyCreditSheet account={account} onClose={closeSheet} />}
      {openSheet === 'refund' && (
        <RefundSheet kind="refund" child={account.summary} onClose={closeSheet} />
      )}
    </>
  );
}
