import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { type Control, FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FieldError } from '@/components/form/field-frame';
import { Form } from '@/components/form/form';
import { type FormStatus, useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { Caption } from '@/components/text';
import { useCurrentClass } from '@/features/classes/current-class';
import { sumTypedAmounts, useBuildChildPayment } from '@/features/payments/child-payment-values';
import type { ClassDebts } from '@/features/payments/debts';
import { DebtsGate } from '@/features/payments/debts-gate';
import { OwedPaymentFields } from '@/features/payments/owed-payment-fields';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { deriveId } from '@/lib/ids';
import { sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import {
  createHandoverSchema,
  findSibling,
  type HandoverFormValues,
  listGuardians,
  TYPED_GIVER,
} from './handover-form-values';
import { ReceiptFields } from './receipt-fields';

const isFuture = (day: string) => day > getToday();

interface FormWithTotalProps {
  form: FormStatus & { control: Control<HandoverFormValues, unknown, unknown> };
  submitLabel: string;
  children: ReactNode;
}

/** Appends the total to `submitLabel` without re-rendering `children` on each keystroke. */
function FormWithTotal({ form, submitLabel, children }: FormWithTotalProps) {
  const { formatAmount } = useFormat();
  const total = useWatch({ control: form.control, name: 'payments', compute: sumTypedAmounts });
  return (
    <Form form={form} submitLabel={joinDetails(submitLabel, total > 0 && formatAmount(total))}>
      {children}
    </Form>
  );
}

function HandoverForm({ classDebts }: { classDebts: ClassDebts }) {
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const params = useLocalSearchParams<{ childId?: string }>();
  const createHandover = useCreateRecord('handover');
  const showSaveStatus = useShowSaveStatus();
  const { id, draft } = useRecordDraft<HandoverFormValues>('handover');
  const buildPayment = useBuildChildPayment(debts);

  const getDefaultGiver = (childId = '') =>
    listGuardians(children, childId)[0]?.membershipId ?? TYPED_GIVER;

  const form = useAppForm({
    worksOffline: true,
    schema: createHandoverSchema(t),
    defaultValues: {
      payments: [buildPayment(params.childId)],
      giverMembershipId: getDefaultGiver(params.childId),
      giverName: '',
      receiverMembershipId: useCurrentClass().membershipId,
      date: getToday(),
    },
    draft,
    save: ({ payments, giverMembershipId, giverName, ...values }): Promise<SaveStatus> =>
      createHandover({
        id,
        body: {
          ...values,
          ...(giverMembershipId === TYPED_GIVER ? { giverName } : { giverMembershipId }),
          id,
          payments: payments.map((payment) => ({ ...payment, id: deriveId(id, payment.childId) })),
        },
        summary: {
          title: children
            .filter((child) => payments.some(({ childId }) => childId === child.id))
            .map((child) => child.name)
            .join(', '),
          details: joinDetails(t('payments.methods.cash'), formatDay(values.date, 'short')),
          amount: sumAmounts(payments.map(({ amount }) => amount)),
        },
        draft: form.getValues(),
      }),
    onSaved(status) {
      showSaveStatus(
        status,
        isFuture(form.getValues('date')) ? t('handovers.scheduled') : t('handovers.accepted'),
      );
      if (status === 'pending') goBack();
      else router.replace({ pathname: '/handover/[handoverId]', params: { handoverId: id } });
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'payments' });
  const childIds = useWatch({
    control,
    name: 'payments',
    compute: (payments) => payments.map((payment) => payment.childId),
  });
  const isScheduled = isFuture(useWatch({ control, name: 'date' }));
  const canAddSibling =
    childIds.every(Boolean) &&
    children.some((child) => child.active && !childIds.includes(child.id));
  const resetGiver = (childId: string) =>
    form.setValue('giverMembershipId', getDefaultGiver(childId));

  function removePayment(index: number) {
    remove(index);
    if (index === 0) resetGiver(childIds[1] ?? '');
  }

  return (
    <FormProvider {...form}>
      <FormWithTotal
        form={form}
        submitLabel={isScheduled ? t('handovers.schedule') : t('handovers.accept')}
      >
        {fields.map((field, index) => (
          <OwedPaymentFields
            key={field.id}
            index={index}
            classDebts={classDebts}
            onChildChange={index === 0 ? resetGiver : undefined}
            onRemove={fields.length > 1 ? () => removePayment(index) : undefined}
          />
        ))}
        <FieldError message={form.formState.errors.payments?.message} />
        {canAddSibling && (
          <Button
            label={t('handovers.addSibling')}
            icon="person-add-outline"
            variant="plain"
            onPress={() =>
              append(buildPayment(findSibling(children, childIds)?.id), { shouldFocus: false })
            }
          />
        )}
        <ReceiptFields control={control} guardians={listGuardians(children, childIds[0] ?? '')} />
        <Caption>{isScheduled ? t('handovers.notCounted') : t('handovers.countedAtOnce')}</Caption>
      </FormWithTotal>
    </FormProvider>
  );
}

export function NewHandoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('handovers.new')}>
      <DebtsGate>{(classDebts) => <HandoverForm classDebts={classDebts} />}</DebtsGate>
    </Screen>
  );
}
