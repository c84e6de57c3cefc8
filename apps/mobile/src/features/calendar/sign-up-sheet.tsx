import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChecklistField } from '@/components/form/choice-field';
import { SheetForm } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { useFormat } from '@/i18n/use-format';
import { deriveId, useNewId } from '@/lib/ids';
import { useCreateRecord, useShowSaveStatus } from '@/offline/use-create-record';

import { type EventDetail, hasFreeSeat } from './events';
import { useEligibleChildren } from './use-eligible-children';

export function SignUpSheet({ event, onClose }: { event: EventDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const createSignUp = useCreateRecord('signUp');
  const showSaveStatus = useShowSaveStatus();
  const id = useNewId();
  const children = useEligibleChildren(event);
  const form = useAppForm({
    schema: z.object({ childIds: z.array(z.string()).min(1, t('calendar.signUp.noChild')) }),
    defaultValues: { childIds: children.length === 1 ? children.map((child) => child.id) : [] },
    worksOffline: true,
    save({ childIds }) {
      const names = children.filter((child) => childIds.includes(child.id)).map(({ name }) => name);
      return createSignUp({
        id,
        ids: { eventId: event.id },
        body: {
          registrations: childIds.map((childId) => ({ id: deriveId(id, childId), childId })),
        },
        summary: {
          title: names.join(', '),
          details: t('calendar.signUp.summary', { title: event.title }),
        },
      });
    },
    onSaved(status) {
      showSaveStatus(status, t('calendar.signUp.done'));
      onClose();
    },
  });
  const due = event.linkedDue;

  return (
    <SheetForm
      form={form}
      title={event.title}
      submitLabel={t('calendar.signUp.submit')}
      onClose={onClose}
    >
      <ChecklistField
        control={form.control}
        name="childIds"
        label={t('calendar.signUp.children')}
        options={children.map((child) => ({ value: child.id, label: child.name }))}
        canSelectAll={children.length > 2}
      />
      {!hasFreeSeat(event) && <Notice tone="warning" message={t('calendar.signUp.full')} />}
      {due?.mode === 'optIn' && (
        <Notice message={t('calendar.signUp.cost', { amount: formatAmount(due.amountPerChild) })} />
      )}
    </SheetForm>
  );
}
