import { useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SelectField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { TextField } from '@/components/form/text-field';
import type { Child } from '@/features/children/queries';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { getMembersQuery } from '@/features/more/queries';
import { useServices } from '@/services/provider';

import { type HandoverFormValues, TYPED_GIVER } from './handover-form-values';

interface ReceiptFieldsProps {
  control: Control<HandoverFormValues, unknown, unknown>;
  /** Offered first as the giver. */
  guardians: Child['links'];
}

/** Who gives the cash, who receives it and when. It works offline, without the list of members. */
export function ReceiptFields({ control, guardians }: ReceiptFieldsProps) {
  const { t } = useTranslation();
  const { membershipId } = useCurrentClass();
  const ownName = useStore(useServices().session, (state) => state.session?.user.displayName);
  const members = useQuery(getMembersQuery(useClassScope())).data ?? [];
  const giverMembershipId = useWatch({ control, name: 'giverMembershipId' });

  const giverOptions = [
    ...guardians.map((link) => ({ value: link.membershipId, label: link.displayName })),
    { value: TYPED_GIVER, label: t('handovers.typedGiver') },
    ...members
      .filter(({ id }) => !guardians.some((link) => link.membershipId === id))
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  const receiverOptions = [
    { value: membershipId, label: ownName ?? '' },
    ...members
      .filter(({ id, role }) => role === 'treasurer' && id !== membershipId)
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];

  return (
    <>
      <SelectField
        control={control}
        name="giverMembershipId"
        label={t('handovers.giver')}
        options={giverOptions}
      />
      {giverMembershipId === TYPED_GIVER && (
        <TextField
          control={control}
          name="giverName"
          label={t('handovers.giverName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <FieldRow minWidths={[150, 124]}>
        <SelectField
          control={control}
          name="receiverMembershipId"
          label={t('handovers.receiver')}
          options={receiverOptions}
        />
        <DateField control={control} name="date" label={t('handovers.date')} isCompact />
      </FieldRow>
    </>
  );
}
