import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FieldError } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-field';
import { SwitchRow } from '@/components/row';
import { AttachmentsField } from '@/features/files/attachments-field';

import type { AnnouncementValues } from './schemas';

interface AnnouncementFieldsProps {
  control: Control<AnnouncementValues, unknown, unknown>;
}

export function AnnouncementFields({ control }: AnnouncementFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('board.editor.title')}
        placeholder={t('board.editor.titlePlaceholder')}
      />
      <TextField control={control} name="body" label={t('board.editor.body')} multiline />
      <AttachmentsField control={control} name="attachments" />
    </>
  );
}

export function PinField({ control }: AnnouncementFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'pinned' });
  return (
    <>
      <RowGroup>
        <SwitchRow title={t('board.pin')} isOn={field.value} onChange={field.onChange} />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
