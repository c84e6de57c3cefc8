import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useNewId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';

import { createNameListSchema, toChildInputs } from './name-list';
import { NameListField } from './name-list-field';
import { OpenDuesField } from './open-dues-field';

export function AddChildrenScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const showToast = useToast();
  const id = useNewId();
  // The names that did not fit in Create class.
  const carriedNames = useLocalSearchParams<{ names?: string }>().names ?? '';

  const form = useAppForm({
    schema: z.object({
      children: createNameListSchema(t).refine(
        (names) => names.length > 0,
        t('children.errors.empty'),
      ),
      dueIds: z.array(z.string()),
    }),
    defaultValues: { children: '', dueIds: [] },
    draft: { children: carriedNames, dueIds: [] },
    async save({ children, dueIds }) {
      await write('post', '/classes/{classId}/children', {
        body: { children: toChildInputs(children, id), dueIds },
        idempotencyKey: id,
      });
      showToast(t('children.added', { count: children.length }));
    },
    onSaved: goBack,
  });

  return (
    <Screen title={t('children.add')}>
      <Form form={form} submitLabel={t('children.addSubmit')}>
        {!!carriedNames && <Notice tone="info" message={t('children.list.carriedOver')} />}
        <NameListField control={form.control} name="children" />
        <OpenDuesField control={form.control} name="dueIds" />
      </Form>
    </Screen>
  );
}
