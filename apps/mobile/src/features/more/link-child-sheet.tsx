import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWrite } from '@/api/use-write';
import { SelectField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryPlaceholder } from '@/components/query-states';
import { useToast } from '@/components/toast';
import { getChildrenQuery, listChildOptions } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';

interface LinkChildSheetProps {
  membershipId: string;
  linkedChildIds: string[];
  hint: string;
  onClose: () => void;
}

export function LinkChildSheet({
  membershipId,
  linkedChildIds,
  hint,
  onClose,
}: LinkChildSheetProps) {
  const { t } = useTranslation();
  const query = useQuery(getChildrenQuery(useClassScope()));
  const showToast = useToast();
  const write = useWrite();
  const form = useAppForm({
    schema: z.object({ childId: z.string().min(1, t('common.errors.required')) }),
    defaultValues: { childId: '' },
    save: ({ childId }) =>
      write('post', '/classes/{classId}/child-links', {
        body: { childId, membershipId },
      }),
    onSaved() {
      showToast(t('children.links.approved'));
      onClose();
    },
  });
  const options = listChildOptions(query.data ?? []).filter(
    (option) => !linkedChildIds.includes(option.value),
  );

  return (
    <SheetForm
      title={t('more.members.link')}
      form={{ ...form, hasUnsavedInput: false }}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && options.length === 0 && <Notice message={t('more.members.noChildToLink')} />}
      {options.length > 0 && (
        <SelectField
          control={form.control}
          name="childId"
          label={t('more.members.child')}
          hint={hint}
          options={options}
        />
      )}
    </SheetForm>
  );
}
