import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Card, Divider } from '@/components/card';
import { Form } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { RowContent } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Amount, Caption } from '@/components/text';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { useNewId } from '@/lib/ids';
import { parseAmountOrZero, sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { createAmountSchema } from '@/lib/schemas';

import type { EventDetail } from './events';
import { FinancesCard } from './finances-card';
import { getCancellationQuery, getEventQuery } from './queries';

function createRefundsSchema(t: TFunction) {
  const refundSchema = z
    .object({
      childId: z.string(),
      paidAmount: z.number(),
      refundAmount: createAmountSchema(t, { allowZero: true }),
    })
    .refine(({ paidAmount, refundAmount }) => refundAmount <= paidAmount, {
      path: ['refundAmount'],
      message: t('calendar.cancellation.refundAbovePaid'),
    });
  return z.object({ refunds: z.array(refundSchema) });
}

interface RefundTotalProps {
  control: Control<z.input<ReturnType<typeof createRefundsSchema>>, unknown, unknown>;
  leftAmount: number;
}

function RefundTotal({ control, leftAmount }: RefundTotalProps) {
  const { t } = useTranslation();
  const refunds = useWatch({ control, name: 'refunds' });
  const total = sumAmounts(refunds.map(({ refundAmount }) => parseAmountOrZero(refundAmount)));
  const amount = useFormat().formatAmount(Math.abs(leftAmount - total));
  const outcome = total > leftAmount ? 'fundBears' : 'fundKeeps';
  return (
    <RowContent
      title={t('calendar.cancellation.total')}
      subtitle={total !== leftAmount && t(`calendar.cancellation.${outcome}`, { amount })}
      trailing={<Amount variant="heading" value={total} />}
    />
  );
}

function CancellationForm(props: { event: EventDetail; preview: Schemas['CancellationPreview'] }) {
  const { event } = props;
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormat();
  const write = useWrite();
  const showToast = useToast();
  const idempotencyKey = useNewId();
  // A refetch must not change the rows under the typed amounts.
  const [preview] = useState(props.preview);
  const proposals = preview.refunds.filter(({ paidAmount }) => paidAmount > 0);
  const form = useAppForm({
    schema: createRefundsSchema(t),
    defaultValues: {
      refunds: proposals.map(({ childId, paidAmount, refundAmount }) => ({
        childId,
        paidAmount,
        refundAmount: formatAmountInput(refundAmount),
      })),
    },
    save: ({ refunds }) =>
      write('post', '/classes/{classId}/events/{eventId}/cancellation', {
        ids: { eventId: event.id },
        body: {
          shares: refunds.map(({ childId, paidAmount, refundAmount }) => ({
            childId,
            amount: paidAmount - refundAmount,
          })),
        },
        idempotencyKey,
      }),
    onSaved() {
      showToast(t('calendar.cancellation.done'));
      goBack();
    },
  });
  const effect = event.linkedDue ? 'effectWithDue' : 'effect';

  return (
    <Form form={form} submitLabel={t('calendar.cancellation.action')} submitVariant="danger">
      <Notice
        tone="warning"
        icon="warning-outline"
        message={t(`calendar.cancellation.${effect}`, { title: event.title })}
      />
      {event.linkedDue && (
        <FinancesCard finances={preview.finances}>
          <Divider />
          <RefundTotal control={form.control} leftAmount={preview.finances.leftAmount} />
        </FinancesCard>
      )}
      {proposals.length > 0 && (
        <Section title={t('calendar.cancellation.refunds')}>
          <Caption>{t('calendar.cancellation.refundsHint')}</Caption>
          {proposals.map(({ childId, childName, paidAmount }, index) => (
            <Card key={childId}>
              <AmountField
                control={form.control}
                name={`refunds.${index}.refundAmount`}
                label={childName}
                hint={t('calendar.paid', { amount: formatAmount(paidAmount) })}
              />
            </Card>
          ))}
        </Section>
      )}
    </Form>
  );
}

export function CancelEventScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const scope = useClassScope();
  const eventQuery = useQuery(getEventQuery(scope, eventId));
  const previewQuery = useQuery(getCancellationQuery(scope, eventId));
  return (
    <Screen title={t('calendar.cancellation.title')}>
      <QueryGate query={eventQuery}>
        {(event) => (
          <QueryGate query={previewQuery}>
            {(preview) => <CancellationForm event={event} preview={preview} />}
          </QueryGate>
        )}
      </QueryGate>
    </Screen>
  );
}
