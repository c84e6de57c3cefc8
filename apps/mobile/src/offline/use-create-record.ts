import { useLocalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LocalFile } from '@/adapters/media';
import { useToast } from '@/components/toast';
import { useCurrentClass } from '@/features/classes/current-class';
import { generateId } from '@/lib/ids';
import { useServices } from '@/services/provider';

import {
  isFailed,
  type RecordBody,
  type RecordIds,
  type RecordKind,
  type RecordSummary,
  type SaveStatus,
} from './records';
import type { SubmittedRecord } from './write-queue';

export type NewRecord<Kind extends RecordKind> = {
  /** The idempotency key. Put it in `body` too, so that other queued records can refer to it. */
  id: string;
  body: RecordBody<Kind>;
  /** Uploaded before the record, which then gets their keys as `body.fileKeys`. */
  files?: LocalFile[];
  summary: RecordSummary;
  /** The form's values as JSON. Without them a failed record can be retried but not edited. */
  draft?: unknown;
} & (keyof RecordIds<Kind> extends never ? { ids?: never } : { ids: RecordIds<Kind> });

/**
 * The one way to create a record that may wait for a connection.
 *
 * The returned function stores the record on the phone, then resolves to `saved` once the server
 * has it and the screens show it, or to `pending` if the phone is offline, other records are ahead
 * or the server is slow. It throws a prompt refusal or a storage error and then queues nothing, so
 * `useAppForm` and `useAction` show the cause. A later refusal marks the record failed.
 *
 * In a form:
 *
 *     const createExpense = useCreateRecord('expense');
 *     const showSaveStatus = useShowSaveStatus();
 *     const { id, draft } = useRecordDraft<ExpenseFormValues>('expense');
 *     const form = useAppForm({
 *       schema, defaultValues, draft,
 *       save: ({ files, ...values }): Promise<SaveStatus> =>
 *         createExpense({
 *           id,
 *           body: { id, ...values },
 *           files,
 *           summary: { title: values.title, amount: -values.amount },
 *           draft: form.getValues(),
 *         }),
 *       onSaved(status) {
 *         showSaveStatus(status, t('common.saved'));
 *         goBack();
 *       },
 *     });
 *
 * An action that creates several records from one screen takes a new id each time:
 *
 *     answer({ id: generateId(), ids: { eventId }, body: { answer: 'yes' }, summary: { title } });
 *
 * If it also takes a draft, as a comment box does, use `draft ? id : generateId()`.
 * Show unsent records with `UnsentRows`, or read them with `useUnsentRecords`.
 */
export function useCreateRecord<Kind extends RecordKind>(kind: Kind) {
  const { queue } = useServices();
  const classId = useCurrentClass().id;
  const pathname = usePathname();
  const params = useLocalSearchParams();

  return ({ ids, files = [], draft: values, ...record }: NewRecord<Kind>): Promise<SaveStatus> => {
    const draft = values === undefined ? undefined : { pathname, params, values };
    return queue.submit({
      ...record,
      kind,
      classId,
      ids: ids ?? {},
      files,
      draft,
    } as SubmittedRecord);
  };
}

/** The id of the failed record that this screen was opened to edit. */
export function useEditedRecordId(): string | undefined {
  return useLocalSearchParams<{ unsentId?: string }>().unsentId;
}

/**
 * The id and draft for a form. Editing a failed record reopens the route that created it; `id` is
 * then that record's, so that saving replaces it, and `draft` is defined for as long as it is failed.
 */
export function useRecordDraft<Values>(kind: RecordKind): { id: string; draft?: Values } {
  const editedId = useEditedRecordId();
  const record = useStore(useServices().queue.store, ({ records }) =>
    records.find((other) => other.id === editedId && other.kind === kind && isFailed(other)),
  );
  const [id] = useState(() => record?.id ?? generateId());
  return { id, draft: record?.draft?.values as Values | undefined };
}

/** Confirms a save with `savedMessage`, or says that the record will be sent later. */
export function useShowSaveStatus() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (status: SaveStatus, savedMessage: string): void =>
    showToast(status === 'saved' ? savedMessage : t('offline.savedOnPhone'));
}
