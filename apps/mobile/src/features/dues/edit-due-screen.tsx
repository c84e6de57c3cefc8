import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { goBack } from '@/lib/navigation';
import { useAction, useConfirm } from '@/lib/use-action';

import { TermsFields } from './due-fields';
import {
  createDueSchema,
  type DueTerms,
  getStoredDueValues,
  hasSameTerms,
  pickTerms,
} from './due-form-values';
import { EditEffectSheet } from './edit-effect-sheet';
import { getDueQuery, previewDueEdit } from './queries';

type Due = Schemas['DueDetail'];

function EditDueForm(props: { due: Due; fetchLatestDue: () => Promise<Due | undefined> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const scope = useClassScope();
  const { isBusy, runAction } = useAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const write = useWrite();
  // The version that the form started from. A refetch must not hide another person's edit.
  const [due, setDue] = useState(props.due);
  const [effect, setEffect] = useState<Schemas['DueEditEffect'] | null>(null);
  const ids = { dueId: due.id };
  const buildEdit = (terms: DueTerms) => ({ ...pickTerms(terms), version: due.version });

  const form = useAppForm({
    schema: createDueSchema(t, format),
    defaultValues: getStoredDueValues(due, format),
    async save(terms) {
      // The link goes first: it can be sent twice, and the terms cannot once their version is used.
      if (terms.eventId !== (due.event?.id ?? null)) {
        const body = { eventId: terms.eventId };
        await write('put', '/classes/{classId}/dues/{dueId}/event', { ids, body });
      }
      if (!hasSameTerms(terms, due)) {
        await write('put', '/classes/{classId}/dues/{dueId}', { ids, body: buildEdit(terms) });
      }
      showToast(t('common.saved'));
    },
    onSaved: goBack,
  });

  async function offerLatestVersion() {
    const isConfirmed = await confirm({
      title: t('dues.stale.title'),
      message: t('dues.stale.message'),
      confirmLabel: t('dues.stale.confirm'),
    });
    const latestDue = isConfirmed && (await props.fetchLatestDue());
    if (!latestDue) return;
    setDue(latestDue);
    form.reset(getStoredDueValues(latestDue, format));
  }

  async function previewOrSave(terms: DueTerms) {
    if (hasSameTerms(terms, due)) return form.submit();
    try {
      const preview = await previewDueEdit(scope, due.id, buildEdit(terms));
      if (preview.children.length > 0 || preview.pendingPaymentCount > 0) setEffect(preview);
      else await form.submit();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'stale_version')) throw error;
      await offerLatestVersion();
    }
  }

  const submit = () => runAction(form.handleSubmit(previewOrSave));

  return (
    <>
      <Form
        form={{ ...form, submit, isSaving: isBusy || form.isSaving }}
        submitLabel={t('common.save')}
      >
        <TermsFields form={form} linkedEvent={due.event} />
      </Form>
      {effect && (
        <EditEffectSheet
          effect={effect}
          onClose={() => setEffect(null)}
          onConfirm={() => {
            setEffect(null);
            void form.submit();
          }}
        />
      )}
    </>
  );
}

export function EditDueScreen() {
  const { t } = useTranslation();
  const { dueId } = useLocalSearchParams<{ dueId: string }>();
  const query = useQuery(getDueQuery(useClassScope(), dueId));
  const fetchLatestDue = async () => (await query.refetch({ throwOnError: true })).data;
  return (
    <Screen title={t('dues.edit')}>
      <QueryGate query={query}>
        {(due) => <EditDueForm due={due} fetchLatestDue={fetchLatestDue} />}
      </QueryGate>
    </Screen>
  );
}
