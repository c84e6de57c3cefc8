import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ChecklistField, SegmentsField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { AmountField, TextField } from '@/components/form/text-field';
import { EventField } from '@/features/calendar/event-field';
import { getChildrenQuery, listChildOptions } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { getToday } from '@/lib/dates';

import type { DueForm } from './due-form-values';
import { InstallmentFields } from './installment-fields';
import { useInstallmentEdits } from './use-installment-edits';

interface TermsFieldsProps {
  form: DueForm;
  /** The event that the edited due is linked to. */
  linkedEvent?: Schemas['LinkedEvent'] | null;
}

export function TermsFields({ form, linkedEvent }: TermsFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { splitAmount, moveLastDate } = useInstallmentEdits(form);
  const deadline = useWatch({ control, name: 'deadline' });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('dues.editor.title')}
        placeholder={t('dues.editor.titlePlaceholder')}
      />
      <FieldRow minWidths={[132, 132]}>
        <AmountField
          control={control}
          name="amountPerChild"
          label={t('dues.editor.amountPerChild')}
          returnKeyType="done"
          onChangeText={splitAmount}
        />
        <DateField
          control={control}
          name="deadline"
          label={t('dues.editor.deadline')}
          hint={deadline < getToday() ? t('dues.editor.pastDate') : undefined}
          isCompact
          onChange={moveLastDate}
        />
      </FieldRow>
      <InstallmentFields form={form} />
      <EventField control={control} name="eventId" linkedEvent={linkedEvent} isForDue />
    </>
  );
}

export function ParticipantFields({ form: { control } }: { form: DueForm }) {
  const { t } = useTranslation();
  const childOptions = listChildOptions(useQuery(getChildrenQuery(useClassScope())).data ?? []);
  const mode = useWatch({ control, name: 'mode' });
  // The count is 0 while the children are loading, too.
  const count = childOptions.length;
  const wholeClassHint = count > 0 ? t('children.count', { count }) : undefined;
  return (
    <>
      <SegmentsField
        control={control}
        name="mode"
        label={t('dues.editor.participants')}
        hint={mode === 'all' ? wholeClassHint : t('dues.editor.optInHint')}
        options={[
          { value: 'all', label: t('dues.editor.wholeClass') },
          { value: 'optIn', label: t('dues.optIn') },
        ]}
      />
      {mode === 'optIn' && childOptions.length > 0 && (
        <ChecklistField
          control={control}
          name="childIds"
          label={t('children.title')}
          options={childOptions}
          canSelectAll
        />
      )}
    </>
  );
}
