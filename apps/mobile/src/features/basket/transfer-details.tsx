import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { formatBankAccount } from '@/lib/bank-account';
import { formatAmountInput } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useAction } from '@/lib/use-action';
import { spacing } from '@/theme/tokens';

import type { Transfer } from './transfer';

interface CopyRowProps {
  label: string;
  text: string;
  /** What a bank's form accepts, where that differs from `text`. */
  copiedText?: string;
  copyLabel: string;
  isCompact?: boolean;
}

function CopyRow({ label, text, copiedText = text, copyLabel, isCompact }: CopyRowProps) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  return (
    <Touchable
      aria-label={`${label} ${text}. ${copyLabel}`}
      onPress={() => runAction(() => Clipboard.setStringAsync(copiedText), t('common.copied'))}
      style={styles.row}
    >
      <Column grow gap="none">
        <Caption numberOfLines={isCompact ? 1 : undefined}>{label}</Caption>
        <Text variant={isCompact ? 'captionStrong' : 'strong'}>{text}</Text>
      </Column>
      <Icon name="copy-outline" color="primary" size={22} />
    </Touchable>
  );
}

interface TransferDetailsProps {
  transfer: Transfer;
  /** Fits each row's label and value on one line each, on a narrow screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** The amount, account and title, each copied by a tap. `children` go above them in the card. */
export function TransferDetails({ transfer, isCompact, children }: TransferDetailsProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { amount, bankAccount, accountHolder, title } = transfer;
  return (
    <RowGroup>
      {children}
      <CopyRow
        label={t('common.amount')}
        text={formatAmount(amount)}
        copiedText={formatAmountInput(amount, 'pl')}
        copyLabel={t('basket.copyAmount')}
        isCompact={isCompact}
      />
      <CopyRow
        label={joinDetails(t('basket.account'), accountHolder)}
        text={formatBankAccount(bankAccount)}
        copiedText={bankAccount}
        copyLabel={t('basket.copyAccount')}
        isCompact={isCompact}
      />
      <CopyRow
        label={t('basket.transferTitle')}
        text={title}
        copyLabel={t('basket.copyTitle')}
        isCompact={isCompact}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
