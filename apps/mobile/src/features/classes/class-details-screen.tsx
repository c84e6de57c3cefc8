import { useQuery } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { IconTile } from '@/components/tile';
import { formatBankAccount } from '@/lib/bank-account';
import { joinDetails } from '@/lib/text';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { ClassAvatar } from './class-avatar';
import { ClassDetailsForm } from './class-details-form';
import { useCurrentClass } from './current-class';
import { getClassesQuery } from './queries';
import { ROLE_ICONS } from './roles';

function ClassSummary() {
  const { t } = useTranslation();
  const classesQuery = useQuery(getClassesQuery(useServices().api));
  const { label, school, schoolYear, role, recipient } = useCurrentClass();
  const { runAction } = useAction();
  const copyText = (text: string) =>
    runAction(() => Clipboard.setStringAsync(text), t('common.copied'));
  return (
    <QueryView query={classesQuery}>
      {() => (
        <>
          <RowGroup>
            <Row
              leading={<ClassAvatar label={label} />}
              title={t('classes.name', { label })}
              subtitle={joinDetails(school, schoolYear)}
            />
            <Row
              leading={<IconTile icon={ROLE_ICONS[role]} tone="info" />}
              title={t('classes.join.role', { role: t(`classes.roles.${role}`) })}
              subtitle={t(`more.members.roleHints.${role}`)}
            />
          </RowGroup>
          {recipient && (
            <Section title={t('classes.details.account')}>
              <RowGroup>
                <Row
                  title={formatBankAccount(recipient.bankAccount)}
                  subtitle={recipient.accountHolder}
                />
              </RowGroup>
              <Button
                variant="tonal"
                icon="copy-outline"
                label={t('basket.copyAccount')}
                onPress={() => copyText(recipient.bankAccount)}
              />
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}

export function ClassDetailsScreen() {
  const { t } = useTranslation();
  const { role, school, label, recipient, startingBudget } = useCurrentClass();
  return (
    <Screen title={t('classes.details.title')}>
      {role === 'treasurer' && recipient && startingBudget !== null ? (
        <ClassDetailsForm details={{ school, label, startingBudget, ...recipient }} />
      ) : (
        <ClassSummary />
      )}
    </Screen>
  );
}
