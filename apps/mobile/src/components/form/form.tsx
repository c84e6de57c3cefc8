import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/lib/use-action';

import { Button, type ButtonProps } from '../button';
import { Notice } from '../notice';
import { Footer } from '../screen';
import { ScrollBody } from '../scroll-body';
import { Sheet } from '../sheet';
import type { FormStatus } from './use-app-form';

interface FormProps {
  form: FormStatus;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  children: ReactNode;
}

function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the user leaves a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

function FormNotice({ form }: { form: FormStatus }) {
  const { t } = useTranslation();
  if (form.needsConnection) {
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('common.offlineForm')} />;
  }
  return !!form.errorMessage && <Notice tone="danger" message={form.errorMessage} />;
}

export function SubmitButton({ form, submitLabel, submitVariant }: Omit<FormProps, 'children'>) {
  return (
    <>
      <FormNotice form={form} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={form.isSaving}
        isDisabled={form.needsConnection}
        onPress={form.submit}
      />
    </>
  );
}

/** The body and footer of a Screen that is a form. */
export function Form({ children, ...props }: FormProps) {
  useDiscardGuard(props.form.hasUnsavedInput);
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <SubmitButton {...props} />
      </Footer>
    </>
  );
}

/** A short form in a sheet. Mount it only while it is open, so that it starts afresh. */
export function SheetForm(props: FormProps & { title: string; onClose: () => void }) {
  const confirmDiscard = useConfirmDiscard();
  // Saving may remove the screen under the sheet, as deleting a class does.
  useDiscardGuard(props.form.hasUnsavedInput && !props.form.isSaving);

  async function closeSheet() {
    if (!props.form.hasUnsavedInput || (await confirmDiscard())) props.onClose();
  }

  return (
    <Sheet
      title={props.title}
      isOpen
      onClose={() => void closeSheet()}
      footer={<SubmitButton {...props} />}
    >
      {props.children}
    </Sheet>
  );
}
