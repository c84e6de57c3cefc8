import { useTranslation } from 'react-i18next';

import { SheetForm } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';

import { createCommentSchema } from './schemas';

interface CommentSheetProps {
  title: string;
  initialBody?: string;
  save: (body: string) => Promise<unknown>;
  onClose: () => void;
}

export function CommentSheet({ initialBody = '', save, ...sheet }: CommentSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: createCommentSchema(t),
    defaultValues: { body: initialBody },
    save: ({ body }) => save(body),
    onSaved: sheet.onClose,
  });
  return (
    <SheetForm {...sheet} form={form} submitLabel={t('common.save')}>
      <TextField control={form.control} name="body" label={t('board.editor.body')} multiline />
    </SheetForm>
  );
}
