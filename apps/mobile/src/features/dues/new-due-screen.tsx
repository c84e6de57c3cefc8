import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { NoChildrenNotice } from '@/features/children/no-children';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import type { SaveStatus } from '@/offline/records';
import { useCreateRecord, useRecordDraft, useShowSaveStatus } from '@/offline/use-create-record';

import { ParticipantFields, TermsFields } from './due-fields';
import {
  createDueSchema,
  type DueFormValues,
  getClonedDueValues,
  getNewDueValues,
} from './due-form-values';
import { getDueIcon } from './due-icon';
import { getDueQuery } from './queries';

function NewDueForm({ original }: { original?: Schemas['DueDetail'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const showSaveStatus = useShowSaveStatus();
  const createDue = useCreateRecord('due');
  const { id, draft } = useRecordDraft<DueFormValues>('due');
  const [defaultValues] = useState(() =>
    original ? getClonedDueValues(original, t('dues.copySuffix'), format) : getNewDueValues(),
  );
  const form = useAppForm({
    worksOffline: true,
    schema: createDueSchema(t, format),
    defaultValues,
    draft,
    save: (terms): Promise<SaveStatus> =>
      createDue({
        id,
        body: { id, ...terms, clonedFromId: original?.id },
        summary: {
          title: terms.title,
          amount: terms.amountPerChild,
          icon: getDueIcon(terms.title),
        },
        draft: form.getValues(),
      }),
    onSaved(status) {
      showSaveStatus(status, t('dues.created'));
      router.dismissTo('/dues');
    },
  });
  const hasPastDates = original?.installments.some(({ dueDate }) => dueDate < getToday());

  return (
    <Form form={form} submitLabel={t('dues.editor.create')}>
      <NoChildrenNotice />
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
