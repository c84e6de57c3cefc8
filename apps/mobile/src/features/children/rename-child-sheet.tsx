import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { createTextSchema } from '@/lib/schemas';

import { CHILD_NAME_MAX_LENGTH } from './name-list';

export function RenameChildSheet(props: { child: Schemas['AccountSummary']; onClose: () => void }) {
  const { child, onClose } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const ids = { childId: child.childId };
  const form = useAppForm({
    schema: z.object({ name: createTextSchema(t, CHILD_NAME_MAX_LENGTH) }),
    defaultValues: { name: child.childName },
    save: (body) => write('patch', '/classes/{classId}/children/{childId}', { ids, body }),
    onSaved: onClose,
  });
  return (
    <SheetForm
      title={t('children.rename.action')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('children.rename.label')}
        hint={t('children.rename.hint', { transferLabel: child.transferLabel })}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
