import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { TextSheet } from '@/components/form/text-sheet';
import { createTextSchema } from '@/lib/schemas';

import { CHILD_NAME_MAX_LENGTH } from './name-list';

export function RenameChildSheet(props: { child: Schemas['AccountSummary']; onClose: () => void }) {
  const { child, onClose } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const ids = { childId: child.childId };
  return (
    <TextSheet
      title={t('children.rename.action')}
      field={{
        name: 'name',
        label: t('children.rename.label'),
        hint: t('children.rename.hint', { transferLabel: child.transferLabel }),
        autoCapitalize: 'words',
        autoCorrect: false,
      }}
      schema={createTextSchema(t, CHILD_NAME_MAX_LENGTH)}
      initialText={child.childName}
      save={(name) =>
        write('patch', '/classes/{classId}/children/{childId}', { ids, body: { name } })
      }
      onClose={onClose}
    />
  );
}
