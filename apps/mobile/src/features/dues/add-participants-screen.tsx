import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { EmptyState } from '@/components/empty-state';
import { ChecklistField } from '@/components/form/choice-field';
import { Form } from '@/components/form/form';
import { useAppForm } from '@/components/form/use-app-form';
import { QueryGate } from '@/components/query-states';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { NoChildrenState } from '@/features/children/no-children';
import { type Child, getChildrenQuery, listChildOptions } from '@/features/children/queries';
import { useClassScope } from '@/features/classes/current-class';
import { useFormat } from '@/i18n/use-format';
import { goBack } from '@/lib/navigation';

import { getDueQuery } from './queries';

function AddParticipantsForm(props: { due: Schemas['DueDetail']; classChildren: Child[] }) {
  const { due, classChildren } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const showToast = useToast();
  const write = useWrite();
  // Fixed at mount, so that the list does not empty itself while the form is saving.
  const [participantIds] = useState(() => due.participants.map(({ childId }) => childId));
  const options = listChildOptions(classChildren).filter(
    ({ value }) => !participantIds.includes(value),
  );
  const form = useAppForm({
    schema: z.object({ childIds: z.array(z.string()).min(1, t('payments.errors.noChildren')) }),
    defaultValues: { childIds: [] },
    async save(body) {
      await write('post', '/classes/{classId}/dues/{dueId}/participants', {
        ids: { dueId: due.id },
        body,
      });
      showToast(t('children.added', { count: body.childIds.length }));
    },
    onSaved: goBack,
  });

  if (classChildren.length === 0) return <NoChildrenState />;
  if (options.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="people-outline"
          title={t('dues.participants.completeTitle')}
          message={t('dues.participants.completeMessage')}
          action={{ label: t('children.add'), onPress: () => router.replace('/children/add') }}
        />
      </ScrollBody>
    );
  }
  return (
    <Form form={form} submitLabel={t('dues.participants.addSubmit')}>
      <Text color="secondaryText">
        {t('dues.participants.addHint', {
          title: due.title,
          amount: formatAmount(due.amountPerChild),
        })}
      </Text>
      <ChecklistField
        control={form.control}
        name="childIds"
        label={t('children.title')}
        options={options}
        canSelectAll
      />
    </Form>
  );
}

export function AddParticipantsScreen() {
  const { t } = useTranslation();
  const { dueId } = useLocalSearchParams<{ dueId: string }>();
  const scope = useClassScope();
  const dueQuery = useQuery(getDueQuery(scope, dueId));
  const childrenQuery = useQuery(getChildrenQuery(scope));
  return (
    <Screen title={t('dues.participants.add')}>
      <QueryGate query={dueQuery}>
        {(due) => (
          <QueryGate query={childrenQuery}>
            {(children) => <AddParticipantsForm due={due} classChildren={children} />}
          </QueryGate>
        )}
      </QueryGate>
    </Screen>
  );
}
