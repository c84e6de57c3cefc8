import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/adapters/dialogs';
import { getErrorMessage } from '@/api/errors';
import { useToast } from '@/components/toast';
import { useAdapters } from '@/services/provider';

export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return (confirmation: Omit<Confirmation, 'cancelLabel'> & Partial<Confirmation>) =>
    dialogs.confirm({ cancelLabel: t('common.cancel'), ...confirmation });
}

/** Runs what a button does outside a form: once at a time, with a failure shown as a toast. */
export function useAction() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<unknown>, successMessage?: string) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error, t), 'error');
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runAction };
}
