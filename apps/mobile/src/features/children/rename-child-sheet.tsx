import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { TextSheet } from '@/components/form/text-sheet';
import { useClassScope } from '@/features/classes/current-class';
import { createTextSchema } from '@/lib/schemas';

import { CHILD_NAME_MAX_LENGTH } from './name-list';
import { getChildAccountQuery } from './queries';

export function RenameChildSheet(props: { child: Schemas['AccountSummary']; onClose: () => void }) {
  const { child, onClose } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const accountQuery = useQuery(getChildAccountQuery(useClassScope(), child.childId));
  // The version that the form started from. A refetch must not hide another person's edit.
  const [version] = useState(child.version);

  async function renameChild(name: string) {
    try {
      await write('patch', '/classes/{classId}/children/{childId}', {
        ids: { childId: child.childId },
        body: { name, version },
      });
    } catch (error) {
      // After a stale version, the reopened sheet must start from the current name.
      void accountQuery.refetch();
      throw error;
    }
  }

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
      save={renameChild}
      onClose={onClose}
    />
  );
}
