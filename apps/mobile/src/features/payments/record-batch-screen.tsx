import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyState } from '@/components/empty-state';
import { ChecklistField, SelectField } from '@/components/form/choice-field';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Caption } from '@/components/text';
import { useRecordableDebts } from '@/features/offline/unsent-debts';
import { useFormat } from '@/i18n/use-format';
import { groupBy } from '@/lib/collections';
import { deriveId } from '@/lib/ids';
import { sumAmounts } from '@/lib/money';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { type ClassDebts, type Debt, filterUnclaimed, sumDebts } from './debts';
import { OpenClaimsNotice } from './open-claims-notice';
import {
  createPaymentDetailsSchema,
  getDefaultPaymentDetails,
  MethodAndDateFields,
  NoteField,
} from './payment-fields';

const WHOLE_DUE = '';

/** Return each child's payment of everything they owe on `installmentId`, or on the whole due. */
function listFullPayments({ children, debts }: ClassDebts, installmentId: string) {
  const chosenDebts = debts.filter(
    (debt) => installmentId === WHOLE_DUE || debt.installment.id === installmentId,
  );
  return children
    .map((child) => ({ child, childDebts: filterUnclaimed(chosenDebts, child.id) }))
    .filter(({ childDebts }) => childDebts.length > 0)
    .map(({ child, childDebts }) => ({
      child,
      amount: sumDebts(childDebts),
      installmentIds: childDebts.map((debt) => debt.installment.id),
    }));
}

function NothingOwedState({ debts }: { debts: Debt[] }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <OpenClaimsNotice debts={debts} />
      <EmptyState
        icon="checkmark-done"
        title={t('payments.batch.emptyTitle')}
        message={t('payments.batch.emptyMessage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </ScrollBody>
  );
}

function RecordBatchForm({ dueDebts }: { dueDebts: ClassDebts }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const createPayments = useCreateRecord('payment');
  const showSaveStatus = useShowSaveStatus();

  const listChosenPayments = (installmentId: string, childIds: string[]) =>
    listFullPayments(dueDebts, installmentId).filter(({ child }) => childIds.includes(child.id));

  const schema = createPaymentDetailsSchema(t)
    .extend({ installmentId: z.string(), childIds: z.array(z.string()) })
    .refine(({ installmentId, childIds }) => listChosenPayments(installmentId, childIds).length, {
      path: ['childIds'],
      message: t('payments.errors.noChildren'),
    });
  const { id, draft } = useRecordDraft<z.input<typeof schema>>('payment');
  const form = useAppForm({
    worksOffline: true,
    schema,
    draft,
    defaultValues: { ...getDefaultPaymentDetails(), installmentId: WHOLE_DUE, childIds: [] },
    async save({
      installmentId,
      childIds,
      ...details
    }): Promise<{ status: SaveStatus; count: number }> {
      const payments = listChosenPayments(installmentId, childIds).map(({ child, ...payment }) => ({
        id: deriveId(id, child.id),
        childId: child.id,
        ...payment,
      }));
      const count = payments.length;
      const status = await createPayments({
        id,
        body: { ...details, payments },
        summary: {
          title: t('offline.summaries.payments', { count }),
          details: dueDebts.debts[0]?.installment.dueTitle,
          amount: sumAmounts(payments.map(({ amount }) => amount)),
        },
        draft: form.getValues(),
      });
      return { status, count };
    },
    onSaved({ status, count }) {
      showSaveStatus(status, t('payments.recorded', { count }));
      goBack();
    },
  });
  const { control } = form;
  const [installmentId, childIds] = useWatch({ control, name: ['installmentId', 'childIds'] });

  const total = sumAmounts(listChosenPayments(installmentId, childIds).map(({ amount }) => amount));
  const installmentOptions = groupBy(dueDebts.debts, (debt) => debt.installment).map(
    ([{ id: value, index }]) => ({ value, label: t('dues.installment', { index }) }),
  );

  // A dirty form stays, because saving it removes its debts before the screen closes.
  if (!form.formState.isDirty && dueDebts.debts.every((debt) => debt.claimId)) {
    return <NothingOwedState debts={dueDebts.debts} />;
  }
  return (
    <Form
      form={form}
      submitLabel={joinDetails(t('payments.saveMany'), total > 0 && formatAmount(total))}
    >
      <OpenClaimsNotice debts={dueDebts.debts} />
      {installmentOptions.length > 1 && (
        <SelectField
          control={control}
          name="installmentId"
          label={t('payments.forWhat')}
          options={[{ value: WHOLE_DUE, label: t('payments.wholeDue') }, ...installmentOptions]}
        />
      )}
      <MethodAndDateFields control={control} />
      <ChecklistField
        control={control}
        name="childIds"
        label={t('payments.whoPaid')}
        canSelectAll
        options={listFullPayments(dueDebts, installmentId).map(({ child, amount }) => ({
          value: child.id,
          label: child.name,
          description: formatAmount(amount),
        }))}
      />
      <Caption>{t('payments.otherAmountHint')}</Caption>
      <NoteField control={control} />
    </Form>
  );
}

/** Records the payments of many children in one due at once. */
export function RecordBatchScreen() {
  const { t } = useTranslation();
  const { dueId } = useLocalSearchParams<{ dueId: string }>();
  const query = useRecordableDebts();
  const debts = query.data?.debts.filter((debt) => debt.installment.dueId === dueId) ?? [];
  const dueTitle = debts[0]?.installment.dueTitle;
  return (
    <Screen title={dueTitle ? t('payments.batch.title', { dueTitle }) : t('payments.title')}>
      <QueryGate query={query}>
        {({ children }) => <RecordBatchForm dueDebts={{ children, debts }} />}
      </QueryGate>
    </Screen>
  );
}
