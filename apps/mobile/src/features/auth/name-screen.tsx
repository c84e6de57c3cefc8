import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Footer, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';

import { createDisplayNameSchema, getDisplayNameFieldProps } from './display-name';
import { useUpdateProfile } from './use-session';

/** Apple lets a user withhold their name, but a class has to know who paid or wrote. */
export function NameScreen() {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.object({ displayName: createDisplayNameSchema(t) }),
    defaultValues: { displayName: '' },
    save: useUpdateProfile(),
  });
  return (
    <Screen title={t('auth.name.title')} hasBackButton={false}>
      <ScrollBody>
        <Text color="secondaryText">{t('auth.name.intro')}</Text>
        <TextField
          autoFocus
          control={form.control}
          {...getDisplayNameFieldProps(t)}
          onSubmitEditing={form.submit}
        />
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} submitLabel={t('common.continue')} />
      </Footer>
    </Screen>
  );
}
