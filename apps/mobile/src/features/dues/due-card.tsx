import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { RowContent } from '@/components/row';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useFormat } from '@/i18n/use-format';
import { getFirstName, joinDetails } from '@/lib/text';

import { getDueIcon } from './due-icon';
import { describeTerms } from './labels';
import { ClosedBadge, StatusBadge } from './status-badge';

interface ProgressProps {
  progress: Schemas['DueProgress'];
  isClosed: boolean;
}

function ProgressBadge({ progress, isClosed }: ProgressProps) {
  const { t } = useTranslation();
  const { claimedCount, overdueCount, paidCount, participantCount } = progress;
  if (claimedCount > 0) {
    const label = t('dues.claimedCount', { claimedCount });
    return <Badge tone="info" icon="hourglass-outline" label={label} />;
  }
  if (isClosed) return <ClosedBadge />;
  if (overdueCount > 0) {
    const label = t('dues.overdueCount', { overdueCount });
    return <Badge tone="danger" icon="alert-circle" label={label} />;
  }
  if (participantCount === 0 || paidCount < participantCount) return null;
  return <Badge tone="success" icon="checkmark-circle" label={t('dues.collectedAll')} />;
}

function ClassProgress({ progress, isClosed }: ProgressProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <ProgressBar
        value={progress.paidCount}
        pendingValue={progress.claimedCount}
        total={progress.participantCount}
      />
      <Inline justify="space-between" gap="xs" wrap>
        <Caption>{t('dues.paidCount', { ...progress })}</Caption>
        <ProgressBadge progress={progress} isClosed={isClosed} />
      </Inline>
    </Column>
  );
}

function FamilyLine({ due, line }: { due: Schemas['DueSummary']; line: Schemas['ChildLine'] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const remainder = t('dues.remaining', { amount: formatAmount(line.remainingAmount) });
  return (
    <Inline justify="space-between" gap="xs" wrap>
      <Caption>
        {joinDetails(getFirstName(line.childName), line.remainingAmount > 0 && remainder)}
      </Caption>
      <StatusBadge status={line.status} claimId={line.claimId} dueStatus={due.status} />
    </Inline>
  );
}

export function DueCard({ due }: { due: Schemas['DueSummary'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={() => router.push(`/due/${due.id}`)}>
      <RowContent
        leading={
          <IconTile
            icon={getDueIcon(due.title)}
            tone={due.status === 'open' ? 'success' : 'neutral'}
          />
        }
        title={due.title}
        subtitle={describeTerms(due, t, format)}
        trailing={<Amount value={due.amountPerChild} />}
      />
      {due.progress && <ClassProgress progress={due.progress} isClosed={due.status === 'closed'} />}
      {due.familyLines.map((line) => (
        <FamilyLine key={line.childId} due={due} line={line} />
      ))}
    </Card>
  );
}
