import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { listDueTitles } from '@/features/offline/unsent-debts';
import { goBack } from '@/lib/navigation';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { BatchLink } from './batch-link';
import { createChildPaymentSchema, useBuildChildPayment } from './child-payment-values';
import type { ClassDebts } from './debts';
import { DebtsGate } from './debts-gate';
import { OwedPaymentFields } from './owed-payment-fields';
import {
  createPaymentDetailsSchema,
  getDefaultPaymentDetails,
  MethodAndDateFields,
  NoteField,
} from './payment-fields';

function RecordPaymentForm({ classDebts }: { classDebts: ClassDebts }) {
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ childId?: string; dueId?: string }>();
  const buildPayment = useBuildChildPayment(debts);
  const createPayment = useCreateRecord('payment');
  const showSaveStatus = useShowSaveStatus();
  const schema = createPaymentDetailsSchema(t).extend({
    payments: z.tuple([createChildPaymentSchema(t)]),
  });
  const { id, draft } = useRecordDraft<z.input<typeof schema>>('payment');

  const form = useAppForm({
    worksOffline: true,
    schema,
    defaultValues: { ...getDefaultPaymentDetails(), payments: [buildPayment(params.childId)] },
    draft,
    save: ({ payments: [payment], ...details }): Promise<SaveStatus> =>
      createPayment({
        id,
        body: { ...details, payments: [{ id, ...payment }] },
        summary: {
          title: t('offline.summaries.payment', {
            name: children.find((child) => child.id === payment.childId)?.name,
          }),
          details: listDueTitles(debts, payment.installmentIds),
          amount: payment.amount,
        },
        draft: form.getValues(),
      }),
    onSaved(status) {
      showSaveStatus(status, t('payments.recorded', { count: 1 }));
      goBack();
    },
  });
  const { control } = form;
  const childId = useWatch({ control, name: 'payments.0.childId' });
  const batchDebts = debts.filter(
    ({ installment }) => !params.dueId || installment.dueId === params.dueId,
  );

  return (
    <FormProvider {...form}>
      <Form form={form} submitLabel={t('payments.save')}>
        {!childId && <BatchLink debts={batchDebts} />}
        <OwedPaymentFields index={0} classDebts={classDebts} />
        <MethodAndDateFields control={control} />
        <NoteField control={control} />
      </Form>
    </FormProvider>
  );
}

export function RecordPaymentScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('payments.record')}>
      <DebtsGate>{(classDebts) => <RecordPaymentForm classDebts={classDebts} />}</DebtsGate>
    </Screen>
  );
}
