import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Divider } from '@/components/card';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { RowContent } from '@/components/row';
import { Screen } from '@/components/screen';
import { Amount } from '@/components/text';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { useNewId } from '@/lib/ids';
import { sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';

import { EventSummaryCard } from './event-summary-card';
import type { EventDetail } from './events';
import { FinancesCard } from './finances-card';
import { getCancellationQuery, getEventQuery } from './queries';
import { RefundList } from './refund-list';
import type { Refund } from './refunds';

function RefundTotal({ refunds, leftAmount }: { refunds: Refund[]; leftAmount: number }) {
  const { t } = useTranslation();
  const total = sumAmounts(refunds.map(({ refundAmount }) => refundAmount));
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
  const write = useWrite();
  const showToast = useToast();
  const idempotencyKey = useNewId();
  // A refetch must not change the rows under the edited amounts.
  const [preview] = useState(props.preview);
  const form = useAppForm({
    schema: z.object({ refunds: z.array(z.custom<Refund>()) }),
    defaultValues: { refunds: preview.refunds.filter(({ paidAmount }) => paidAmount > 0) },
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
  const { field } = useController({ control: form.control, name: 'refunds' });
  const effect = event.linkedDue ? 'effectWithDue' : 'effect';

  return (
    <Form form={form} submitLabel={t('calendar.cancellation.action')} submitVariant="danger">
      <Notice
        tone="warning"
        icon="warning-outline"
        message={t(`calendar.cancellation.${effect}`, { title: event.title })}
      />
      {event.linkedDue ? (
        <FinancesCard finances={preview.finances}>
          <Divider />
          <RefundTotal refunds={field.value} leftAmount={preview.finances.leftAmount} />
        </FinancesCard>
      ) : (
        <EventSummaryCard event={event} />
      )}
      {field.value.length > 0 && <RefundList refunds={field.value} onChange={field.onChange} />}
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
