import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useCreateRecord } from '@/api/use-create-record';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { useNewId } from '@/lib/ids';

import { ParticipantFields, TermsFields } from './due-fields';
import { createDueSchema, getClonedDueValues, getNewDueValues } from './due-form-values';
import { getDueQuery } from './queries';

function NewDueForm({ original }: { original?: Schemas['DueDetail'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const createDue = useCreateRecord('due');
  const id = useNewId();
  const [defaultValues] = useState(() =>
    original ? getClonedDueValues(original, t('dues.copySuffix'), format) : getNewDueValues(),
  );
  const form = useAppForm({
    schema: createDueSchema(t, format),
    defaultValues,
    save: (terms) => createDue({ id, body: { id, ...terms, clonedFromId: original?.id } }),
    onSaved() {
      showToast(t('dues.created'));
      router.dismissTo('/dues');
    },
  });
  const hasPastDates = original?.installments.some(({ dueDate }) => dueDate < getToday());

  return (
    <Form form={form} submitLabel={t('dues.editor.create')}>
      {hasPastDates && <Notice tone="warning" message={t('dues.editor.clonedPastDates')} />}
      <TermsFields form={form} />
      <ParticipantFields form={form} />
    </Form>
  );
}

function ClonedDueForm({ dueId }: { dueId: string }) {
  const query = useQuery(getDueQuery(useClassScope(), dueId));
  return <QueryGate query={query}>{(due) => <NewDueForm original={due} />}</QueryGate>;
}

export function NewDueScreen() {
  const { t } = useTranslation();
  const { cloneId } = useLocalSearchParams<{ cloneId?: string }>();
  return (
    <Screen title={t('dues.new')}>
      {cloneId ? <ClonedDueForm dueId={cloneId} /> : <NewDueForm />}
    </Screen>
  );
}
