import { router, useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DateField } from '@/components/form/date-field';
import { FieldError } from '@/components/form/field-frame';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useCurrentClass } from '@/features/classes/current-class';
import { useRecordableDebts } from '@/features/offline/unsent-debts';
import {
  type ClassDebts,
  getOwedAmount,
  listDefaultInstallmentIds,
} from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { deriveId } from '@/lib/ids';
import { parseAmountOrZero, sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { ChildPaymentFields } from './child-payment-fields';
import {
  createHandoverSchema,
  findSibling,
  type HandoverFormValues,
  listGuardians,
  TYPED_GIVER,
} from './handover-form-values';
import { PartyFields } from './party-fields';

function HandoverForm({ classDebts }: { classDebts: ClassDebts }) {
  const { children, debts } = classDebts;
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput, formatDay } = useFormat();
  const params = useLocalSearchParams<{ childId?: string; dueId?: string }>();
  const createHandover = useCreateRecord('handover');
  const showSaveStatus = useShowSaveStatus();
  const { id, draft } = useRecordDraft<HandoverFormValues>('handover');

  function buildPayment(
    childId = '',
    installmentIds = listDefaultInstallmentIds(debts, childId, params.dueId),
  ) {
    const amount = getOwedAmount(debts, childId, installmentIds);
    return { childId, installmentIds, amount: amount > 0 ? formatAmountInput(amount) : '' };
  }

  const getDefaultGiver = (childId = '') =>
    listGuardians(children, childId)[0]?.membershipId ?? TYPED_GIVER;

  const form = useAppForm({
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
      showSaveStatus(status, t('common.saved'));
      if (status === 'pending') goBack();
      else router.replace({ pathname: '/handover/[handoverId]', params: { handoverId: id } });
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'payments' });
  const [payments, date] = useWatch({ control, name: ['payments', 'date'] });
  const childIds = payments.map((payment) => payment.childId);
  const total = sumAmounts(payments.map(({ amount }) => parseAmountOrZero(amount)));
  const isScheduled = date > getToday();

  function selectPayment(index: number, childId: string, installmentIds?: string[]) {
    const payment = buildPayment(childId, installmentIds);
    const shouldValidate = form.formState.isSubmitted;
    form.setValue(`payments.${index}.installmentIds`, payment.installmentIds);
    form.setValue(`payments.${index}.amount`, payment.amount, { shouldValidate });
    const isFirstChildChanged = index === 0 && !installmentIds;
    if (isFirstChildChanged) form.setValue('giverMembershipId', getDefaultGiver(childId));
  }

  const submitLabel = joinDetails(
    isScheduled ? t('handovers.schedule') : t('handovers.accept'),
    total > 0 && formatAmount(total),
  );
  return (
    <Form form={form} submitLabel={submitLabel}>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {index > 0 && (
            <Section
              title={t('handovers.sibling')}
              action={{ label: t('common.delete'), onPress: () => remove(index) }}
            />
          )}
          <ChildPaymentFields
            control={control}
            index={index}
            classDebts={classDebts}
            onSelect={(childId, installmentIds) => selectPayment(index, childId, installmentIds)}
          />
        </Fragment>
      ))}
      <FieldError message={form.formState.errors.payments?.message} />
      {childIds.every(Boolean) && (
        <Button
          label={t('handovers.addSibling')}
          icon="person-add-outline"
          variant="tonal"
          onPress={() =>
            append(buildPayment(findSibling(children, childIds)?.id), { shouldFocus: false })
          }
        />
      )}
      <PartyFields control={control} guardians={listGuardians(children, childIds[0] ?? '')} />
      <DateField
        control={control}
        name="date"
        label={t('handovers.date')}
        hint={isScheduled ? t('handovers.notCounted') : t('handovers.countedAtOnce')}
      />
    </Form>
  );
}

export function NewHandoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('handovers.new')}>
      <QueryGate query={useRecordableDebts()}>
        {(classDebts) => <HandoverForm classDebts={classDebts} />}
      </QueryGate>
    </Screen>
  );
}
