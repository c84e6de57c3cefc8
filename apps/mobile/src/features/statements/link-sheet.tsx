import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { SelectField } from '@/components/form/choice-field';
import { Notice } from '@/components/notice';
import { QueryPlaceholder } from '@/components/query-states';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { type Child, getChildPaymentsQuery } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { joinDueTitles } from '@/features/dues/labels';
import { getClaimsQuery } from '@/features/payments/queries';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';

import { type EditorProps, listPayerOptions } from './editor';
import { listClaimCandidates, listPaymentCandidates } from './link-candidates';
import { listShares, type Share } from './review';

interface LinkSheetProps extends EditorProps {
  classChildren: Child[];
  /** The payments that other transfers of this statement stand for. */
  reservedShares: Share[];
}

function CandidateList({
  child,
  item,
  reservedShares,
  ...props
}: LinkSheetProps & { child: Child }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormat();
  const scope = useClassScope();
  const claimsQuery = useQuery(getClaimsQuery(scope));
  const paymentsQuery = useInfiniteQuery(getChildPaymentsQuery(scope, child.id));
  if (!claimsQuery.data) return <QueryPlaceholder query={claimsQuery} />;
  if (!paymentsQuery.data) return <QueryPlaceholder query={paymentsQuery} />;

  const payments = paymentsQuery.data.pages.flatMap((page) => page.results);
  const transferAmount = item.transfer.amount;
  const reservedIds = reservedShares.map((share) => share.paymentId);
  const candidates = [
    ...listClaimCandidates(claimsQuery.data, child.id, transferAmount),
    ...listPaymentCandidates(payments, child.name, transferAmount),
  ].filter(
    ({ decision }) => !decision.shares.some((share) => reservedIds.includes(share.paymentId)),
  );

  return (
    <>
      {candidates.length === 0 && (
        <Notice
          message={t('statements.editor.noCandidates', { amount: formatAmount(transferAmount) })}
        />
      )}
      <RowGroup>
        {candidates.map(({ id, date, amount, decision }) => {
          const isClaim = decision.kind === 'claim';
          const installments = decision.shares.flatMap((share) => share.installments);
          return (
            <Row
              key={id}
              leading={
                <IconTile
                  icon={isClaim ? 'hourglass-outline' : 'checkmark-circle-outline'}
                  tone={isClaim ? 'info' : 'success'}
                />
              }
              title={isClaim ? t('statements.editor.claim') : t('statements.editor.payment')}
              subtitle={joinDetails(formatDay(date, 'short'), joinDueTitles(installments))}
              trailing={<Amount value={amount} />}
              onPress={() => {
                props.onSave(decision);
                props.onClose();
              }}
            />
          );
        })}
      </RowGroup>
      {paymentsQuery.hasNextPage && (
        <Button
          variant="plain"
          label={t('statements.editor.searchOlder')}
          isBusy={paymentsQuery.isFetchingNextPage}
          onPress={() => paymentsQuery.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Finds the claim or the confirmed payment that a transfer stands for. */
export function LinkSheet(props: LinkSheetProps) {
  const { t } = useTranslation();
  const { control } = useForm({
    defaultValues: { childId: listShares(props.item.decision)[0]?.childId ?? '' },
  });
  const childId = useWatch({ control, name: 'childId' });
  const child = props.classChildren.find(({ id }) => id === childId);
  return (
    <Sheet title={props.title} isOpen onClose={props.onClose}>
      <SelectField
        control={control}
        name="childId"
        label={t('payments.child')}
        options={listPayerOptions(props.classChildren, t)}
      />
      {child && <CandidateList {...props} child={child} />}
    </Sheet>
  );
}
