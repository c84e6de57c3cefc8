import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { useToast } from '../toast';
import { useAppForm } from './use-app-form';

/** The form of a screen that edits a record: a save is confirmed, and closes the screen. */
export function useEditForm<Input extends FieldValues, Output>(
  options: Omit<Parameters<typeof useAppForm<Input, Output, unknown>>[0], 'onSaved'>,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  return useAppForm({
    ...options,
    onSaved() {
      showToast(t('common.saved'));
      goBack();
    },
  });
}
