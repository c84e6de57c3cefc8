import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/offline/device-state';

interface AppFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Values to start from that count as unsaved input. */
  draft?: NoInfer<Input>;
  save: (values: Output) => Promise<Result>;
  /** `save` needs no connection: it queues a record, or changes only local state. */
  worksOffline?: boolean;
  /** Runs once the form no longer asks before leaving, so it may navigate. */
  onSaved?: (result: Result) => void;
}

export interface FormStatus {
  submit: () => Promise<void>;
  isSaving: boolean;
  hasUnsavedInput: boolean;
  /** Saving needs a connection, and the phone has none. */
  needsConnection: boolean;
  /** Why the last submission failed. */
  errorMessage: string | undefined;
}

/** A validated form that saves once at a time, and shows the server's errors on its fields. */
export function useAppForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  draft,
  save,
  worksOffline = false,
  onSaved,
}: AppFormOptions<Input, Output, Result>): UseFormReturn<Input, unknown, Output> & FormStatus {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const isRunning = useRef(false);
  const isOnline = useIsOnline();

  const loadDraft = useEffectEvent(() => draft && form.reset(draft, { keepDefaultValues: true }));
  useEffect(() => loadDraft(), []);

  const notifySaved = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (saved) notifySaved(saved.result);
  }, [saved]);

  function showSaveError(error: unknown) {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {});
    const isOnForm = (path: string) => get(form.getValues(), path) !== undefined;
    for (const [path, message] of fieldErrors.filter(([path]) => isOnForm(path))) {
      form.setError(path as FieldPath<Input>, { type: 'server', message });
    }
    const otherError = fieldErrors.find(([path]) => !isOnForm(path));
    const isShownOnFields = fieldErrors.length > 0 && !otherError;
    if (!isShownOnFields) setSaveErrorMessage(otherError?.[1] ?? getErrorMessage(error, t));
  }

  async function submit() {
    if (isRunning.current) return;
    isRunning.current = true;
    setSaveErrorMessage(undefined);
    await form.handleSubmit(async (values) => {
      try {
        setSaved({ result: await save(values) });
      } catch (error) {
        showSaveError(error);
      }
    })();
    isRunning.current = false;
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    ...form,
    submit,
    isSaving: isSubmitting,
    hasUnsavedInput: isDirty && !saved,
    needsConnection: !worksOffline && !isOnline,
    errorMessage: saveErrorMessage ?? (hasFieldErrors ? t('common.errors.checkFields') : undefined),
  };
}
