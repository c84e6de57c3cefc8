import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChecklistField, SelectField } from '@/components/form/choice-field';
import { Form } from '@/components/form/form';
import { AmountField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { listChildOptions } from '@/features/children/queries';
import { nameInstallment } from '@/features/dues/labels';
import { listDueTitles, useRecordableDebts } from '@/features/offline/unsent-debts';
import { useFormat } from '@/i18n/use-format';
import { parseAmountOrZero } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { createAmountSchema } from '@/lib/schemas';
import { joinDetails } from '@/lib/text';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import {
  type ClassDebts,
  filterUnclaimed,
  getOwedAmount,
  listDefaultInstallmentIds,
} from './debts';
import {
  createPaymentDetailsSchema,
  getDefaultPaymentDetails,
  OpenClaimsNotice,
  PaymentDetailsFields,
} from './payment-fields';

function RecordPaymentForm({ classDebts: { children, debts } }: { classDebts: ClassDebts }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput, formatDay } = useFormat();
  const params = useLocalSearchParams<{ childId?: string; dueId?: string }>();
  const createPayment = useCreateRecord('payment');
  const showSaveStatus = useShowSaveStatus();
  const schema = createPaymentDetailsSchema(t).extend({
    childId: z.string().min(1, t('payments.errors.noChild')),
    installmentIds: z.array(z.string()),
    amount: createAmountSchema(t),
  });
  const { id, draft } = useRecordDraft<z.input<typeof schema>>('payment');

  function getSelectionValues(
    childId: string,
    installmentIds = listDefaultInstallmentIds(debts, childId, params.dueId),
  ) {
    const amount = getOwedAmount(debts, childId, installmentIds);
    return { childId, installmentIds, amount: amount > 0 ? formatAmountInput(amount) : '' };
  }

  const form = useAppForm({
    schema,
    defaultValues: { ...getDefaultPaymentDetails(), ...getSelectionValues(params.childId ?? '') },
    draft,
    save: ({ childId, installmentIds, amount, ...details }): Promise<SaveStatus> =>
      createPayment({
        id,
        body: { ...details, payments: [{ id, childId, installmentIds, amount }] },
        summary: {
          title: t('offline.summaries.payment', {
            name: children.find((child) => child.id === childId)?.name,
          }),
          details: listDueTitles(debts, installmentIds),
          amount,
        },
        draft: form.getValues(),
      }),
    onSaved(status) {
      showSaveStatus(status, t('payments.recorded', { count: 1 }));
      goBack();
    },
  });
  const { control } = form;
  const [childId, installmentIds, amountText] = useWatch({
    control,
    name: ['childId', 'installmentIds', 'amount'],
  });

  function select(values: ReturnType<typeof getSelectionValues>) {
    form.setValue('installmentIds', values.installmentIds);
    form.setValue('amount', values.amount, { shouldValidate: form.formState.isSubmitted });
  }

  const installmentOptions = filterUnclaimed(debts, childId).map(
    ({ installment, remainingAmount }) => ({
      value: installment.id,
      label: nameInstallment(installment, t),
      description: joinDetails(
        t('dues.remaining', { amount: formatAmount(remainingAmount) }),
        t('dues.until', { day: formatDay(installment.dueDate, 'short') }),
      ),
    }),
  );
  const surplus = parseAmountOrZero(amountText) - getOwedAmount(debts, childId, installmentIds);

  return (
    <Form form={form} submitLabel={t('payments.save')}>
      <SelectField
        control={control}
        name="childId"
        label={t('payments.child')}
        options={listChildOptions(children, params.childId)}
        onChange={(selectedId) => select(getSelectionValues(selectedId))}
      />
      <OpenClaimsNotice debts={debts.filter((debt) => debt.childId === childId)} />
      {installmentOptions.length > 0 && (
        <ChecklistField
          control={control}
          name="installmentIds"
          label={t('payments.forWhat')}
          options={installmentOptions}
          onChange={(selectedIds) => select(getSelectionValues(childId, selectedIds))}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={surplus > 0 ? t('payments.surplus', { amount: formatAmount(surplus) }) : undefined}
      />
      <PaymentDetailsFields control={control} />
    </Form>
  );
}

export function RecordPaymentScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('payments.record')}>
      <QueryGate query={useRecordableDebts()}>
        {(classDebts) => <RecordPaymentForm classDebts={classDebts} />}
      </QueryGate>
    </Screen>
  );
}
