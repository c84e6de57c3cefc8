import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button, TextButton } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { RowContent } from '@/components/row';
import { Column, EqualColumns, Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { Avatar } from '@/components/tile';
import { nameInstallment } from '@/features/dues/labels';
import { useFormat } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { useAction } from '@/lib/use-action';

export function sumClaim({ payments }: Schemas['Claim']): number {
  return sumAmounts(payments.map(({ amount }) => amount));
}

interface ClaimCardProps {
  claim: Schemas['Claim'];
  onConfirm: () => Promise<unknown>;
  onCorrect: () => void;
  onReject: () => void;
}

export function ClaimCard({ claim, onConfirm, onCorrect, onReject }: ClaimCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { isBusy, runAction } = useAction();
  const { claimantName, transferTitle, payments } = claim;
  return (
    <Card>
      <RowContent
        leading={<Avatar name={claimantName} />}
        title={claimantName || t('common.deletedUser')}
        subtitle={payments[0] && formatDay(payments[0].date)}
        trailing={<Amount variant="heading" value={sumClaim(claim)} />}
      />
      <Divider />
      {payments.map(({ id, childName, installments }) => (
        <Column key={id} gap="none">
          <Text variant="captionStrong">{childName}</Text>
          {installments.map((installment) => (
            <Caption key={installment.id}>{nameInstallment(installment, t)}</Caption>
          ))}
        </Column>
      ))}
      <Inline justify="space-between" gap="xs" wrap>
        <Column gap="none" style={styles.transferTitle}>
          <Caption>{t('payments.claims.transferTitle')}</Caption>
          <Text variant="captionStrong">{transferTitle || '–'}</Text>
        </Column>
        <TextButton label={t('payments.claims.correct')} onPress={onCorrect} />
      </Inline>
      <EqualColumns>
        <Button variant="outline" label={t('payments.claims.reject')} onPress={onReject} />
        <Button
          label={t('payments.claims.confirm')}
          isBusy={isBusy}
          onPress={() => runAction(onConfirm)}
        />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({ transferTitle: { flexShrink: 1 } });
