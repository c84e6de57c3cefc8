import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { AmountField, BankAccountField, TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Column, Inline } from '@/components/stack';
import { useUser } from '@/features/auth/use-session';
import { toChildInputs } from '@/features/children/name-list';
import { NameListField } from '@/features/children/name-list-field';
import { getCurrentSchoolYear } from '@/lib/dates';
import { useNewId } from '@/lib/ids';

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
  const { control } = form;

  return (
    <Screen title={t('classes.create.title')}>
      <Form form={form} submitLabel={t('classes.create.submit')}>
        <TextField
          control={control}
          name="school"
          label={t('classes.fields.school')}
          placeholder={t('classes.fields.schoolPlaceholder')}
        />
        <Inline align="flex-start">
          <Column grow>
            <TextField
              control={control}
              name="label"
              label={t('classes.fields.label')}
              placeholder={t('classes.fields.labelPlaceholder')}
              autoCapitalize="characters"
            />
          </Column>
          <Column grow>
            <TextField control={control} name="schoolYear" label={t('classes.fields.schoolYear')} />
          </Column>
        </Inline>

        <Section title={t('classes.create.money')}>
          <BankAccountField
            control={control}
            name="bankAccount"
            label={t('classes.fields.bankAccount')}
            hint={t('classes.fields.bankAccountHint')}
          />
          <TextField
            control={control}
            name="accountHolder"
            label={t('classes.fields.accountHolder')}
            autoCapitalize="words"
          />
          <AmountField
            control={control}
            name="startingBudget"
            label={t('classes.fields.startingBudget')}
            hint={t('classes.fields.startingBudgetHint')}
          />
        </Section>

        <Section title={t('children.title')}>
          <NameListField control={control} name="children" batchSize={MAX_INITIAL_CHILD_COUNT} />
        </Section>
      </Form>
    </Screen>
  );
}
