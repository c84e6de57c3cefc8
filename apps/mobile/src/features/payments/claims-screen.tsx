import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { QueryList } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { Caption } from '@/components/text';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';

import { ClaimCard, sumClaim } from './claim-card';
import { CorrectClaimSheet } from './correct-claim-sheet';
import { getClaimsQuery } from './queries';

type Claim = Schemas['Claim'];

export function ClaimsScreen() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const showToast = useToast();
  const query = useQuery(getClaimsQuery(useClassScope()));
  const [claimToCorrect, setClaimToCorrect] = useState<Claim>();
  const [claimToReject, setClaimToReject] = useState<Claim>();

  // The claim that the treasurer came for goes first.
  const { claimId } = useLocalSearchParams<{ claimId?: string }>();
  const claims = [...(query.data ?? [])].sort(
    (a, b) => Number(b.id === claimId) - Number(a.id === claimId),
  );

  async function confirmClaim({ id }: Claim, body: Schemas['ClaimConfirmationRequest']) {
    await write('post', '/classes/{classId}/claims/{claimId}/confirm', {
      ids: { claimId: id },
      body,
    });
    showToast(t('payments.claims.confirmed'));
  }

  async function rejectClaim({ id }: Claim, reason: string) {
    await write('post', '/classes/{classId}/claims/{claimId}/reject', {
      ids: { claimId: id },
      body: { reason },
    });
    showToast(t('payments.claims.rejected'));
  }

  return (
    <Screen title={t('payments.claims.title')}>
      <QueryList
        query={query}
        items={claims}
        getKey={(claim) => claim.id}
        renderItem={(claim) => (
          <ClaimCard
            key={claim.id}
            claim={claim}
            onConfirm={() => confirmClaim(claim, {})}
            onCorrect={() => setClaimToCorrect(claim)}
            onReject={() => setClaimToReject(claim)}
          />
        )}
        header={claims.length > 0 && <Caption>{t('payments.claims.intro')}</Caption>}
        empty={{
          icon: 'checkmark-done',
          title: t('payments.claims.emptyTitle'),
          message: t('payments.claims.emptyMessage'),
        }}
      />
      {claimToCorrect && (
        <CorrectClaimSheet
          claim={claimToCorrect}
          save={(body) => confirmClaim(claimToCorrect, body)}
          onClose={() => setClaimToCorrect(undefined)}
        />
      )}
      {claimToReject && (
        <ReasonSheet
          title={t('payments.claims.rejectTitle')}
          message={t('payments.claims.rejectMessage', {
            name: claimToReject.claimantName || t('common.deletedUser'),
            amount: formatAmount(sumClaim(claimToReject)),
          })}
          placeholder={t('payments.claims.rejectPlaceholder')}
          submitLabel={t('payments.claims.rejectSubmit')}
          save={(reason) => rejectClaim(claimToReject, reason)}
          onClose={() => setClaimToReject(undefined)}
        />
      )}
    </Screen>
  );
}
