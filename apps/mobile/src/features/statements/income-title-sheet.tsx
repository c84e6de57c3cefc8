import { useTranslation } from 'react-i18next';

import { TextSheet } from '@/components/form/text-sheet';
import { INCOME_TITLE_MAX_LENGTH } from '@/features/ledger/income-sheet';
import { createTextSchema } from '@/lib/schemas';

import type { EditorProps } from './editor';

export function IncomeTitleSheet({ item: { decision }, title, onSave, onClose }: EditorProps) {
  const { t } = useTranslation();
  return (
    <TextSheet
      title={title}
      field={{
        name: 'title',
        label: t('statements.editor.incomeTitle'),
        placeholder: t('statements.editor.incomePlaceholder'),
      }}
      schema={createTextSchema(t, INCOME_TITLE_MAX_LENGTH)}
      // The bank's title is not copied in: it may name a child, and parents read this one.
      initialText={decision?.kind === 'income' ? decision.title : ''}
      submitLabel={t('common.done')}
      save={async (incomeTitle) => onSave({ kind: 'income', title: incomeTitle })}
      worksOffline
      onClose={onClose}
    />
  );
}
