import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Role } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { SegmentsField, SelectField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { getChildrenQuery, listChildOptions } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { ROLES } from '@/features/classes/roles';
import { useNewId } from '@/lib/ids';

export function NewInvitationSheet({
  initialRole,
  onClose,
}: {
  initialRole: Role;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const write = useWrite();
  const id = useNewId();
  const children = useQuery(getChildrenQuery(useClassScope())).data ?? [];
  const form = useAppForm({
    schema: z.object({ role: z.enum(ROLES), childId: z.string() }),
    defaultValues: { role: initialRole, childId: '' },
    save: ({ role, childId }) =>
      write('post', '/classes/{classId}/invitations', {
        body: { id, role, childId: (role === 'parent' && childId) || null },
        idempotencyKey: id,
      }),
    onSaved: onClose,
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <SheetForm
      title={t('invitations.new')}
      form={{ ...form, hasUnsavedInput: false }}
      submitLabel={t('invitations.createCode')}
      onClose={onClose}
    >
      <SegmentsField
        control={form.control}
        name="role"
        label={t('invitations.role')}
        hint={t(`invitations.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`classes.roles.${value}`) }))}
      />
      {role === 'parent' && (
        <SelectField
          control={form.control}
          name="childId"
          label={t('invitations.audience')}
          hint={t('invitations.audienceHint')}
          options={[
            { value: '', label: t('invitations.wholeClass') },
            ...listChildOptions(children),
          ]}
        />
      )}
    </SheetForm>
  );
}
