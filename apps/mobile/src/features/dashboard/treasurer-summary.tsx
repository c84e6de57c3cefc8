import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { IconTile } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';

import { BalanceCard } from './balance-card';
import { QuickActions } from './quick-actions';
import { SetupGuide } from './setup-guide';

interface TreasurerSummaryProps {
  balance: Schemas['Balance'];
  overview: Schemas['TreasurerOverview'];
}

export function TreasurerSummary({ balance, overview }: TreasurerSummaryProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  return (
    <>
      <BalanceCard balance={balance} outstandingAmount={overview.outstandingAmount} />
      <RowGroup isHighlighted>
        {overview.claimCount > 0 && (
          <Row
            leading={<IconTile icon="hourglass-outline" tone="info" />}
            title={t('dashboard.claims', { count: overview.claimCount })}
            subtitle={t('common.total', { amount: formatAmount(overview.claimedAmount) })}
            onPress={() => router.push('/claims')}
          />
        )}
        {overview.pendingLinkCount > 0 && (
          <Row
            leading={<IconTile icon="person-add-outline" tone="info" />}
            title={t('dashboard.linkRequests', { count: overview.pendingLinkCount })}
            subtitle={t('dashboard.linkRequestsHint')}
            onPress={() => router.push('/children')}
          />
        )}
        {overview.billedWithdrawals.map(({ eventId, eventTitle, dueId, childId, childName }) => (
          <Row
            key={`${eventId}:${childId}`}
            leading={<IconTile icon="warning-outline" tone="warning" />}
            title={t('dashboard.billedWithdrawal', { name: childName })}
            subtitle={t('dashboard.billedWithdrawalHint', { title: eventTitle })}
            onPress={() => router.push(`/due/${dueId}`)}
          />
        ))}
      </RowGroup>
      <SetupGuide overview={overview} />
      <QuickActions />
    </>
  );
}
