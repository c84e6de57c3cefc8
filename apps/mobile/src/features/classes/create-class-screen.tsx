import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useUser } from '@/features/auth/use-session';
import { toChildInputs } from '@/features/children/name-list';
import { NameListField } from '@/features/children/name-list-field';
import { getCurrentSchoolYear } from '@/lib/dates';
import { useNewId } from '@/lib/ids';

import { ClassMoneyFields, ClassNameFields } from './class-fields';
import { createClassSchema } from './class-schema';
import { useOpenClass } from './current-class';

const MAX_INITIAL_CHILD_COUNT = 20;

export function CreateClassScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const openClass = useOpenClass();
  const id = useNewId();

  const form = useAppForm({
    schema: createClassSchema(t),
    defaultValues: {
      school: '',
      label: '',
      schoolYear: getCurrentSchoolYear(),
      startingBudget: '',
      bankAccount: '',
      accountHolder: useUser()?.displayName ?? '',
      children: '',
    },
    async save({ children: names, ...values }) {
      const children = toChildInputs(names.slice(0, MAX_INITIAL_CHILD_COUNT), id);
      await write('post', '/classes', { body: { id, ...values, children }, idempotencyKey: id });
      return names.slice(MAX_INITIAL_CHILD_COUNT);
    },
    onSaved(remainingNames) {
      openClass(id);
      if (remainingNames.length === 0) return;
      router.push({ pathname: '/children/add', params: { names: remainingNames.join('\n') } });
    },
  });

  return (
    <Screen title={t('classes.create.title')}>
      <Form form={form} submitLabel={t('classes.create.submit')}>
        <FormProvider {...form}>
          <ClassNameFields hasSchoolYear />
          <ClassMoneyFields budgetHint={t('classes.fields.startingBudgetHint')} />
        </FormProvider>
        <Section title={t('children.title')}>
          <NameListField
            control={form.control}
            name="children"
            batchSize={MAX_INITIAL_CHILD_COUNT}
          />
        </Section>
      </Form>
    </Screen>
  );
}
