import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { listUnique } from '@/lib/collections';

import type { Debt } from './debts';

/** Offers the open claims among `debts`, so that the same money is not recorded twice. */
export function OpenClaimsNotice({ debts }: { debts: Debt[] }) {
  const { t } = useTranslation();
  const claimIds = listUnique(debts.flatMap((debt) => debt.claimId ?? []));
  if (claimIds.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="hourglass-outline"
      message={t('payments.openClaims', { count: claimIds.length })}
      onPress={() => router.push({ pathname: '/claims', params: { claimId: claimIds[0] } })}
    />
  );
}
