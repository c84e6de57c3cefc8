import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { formatBankAccount } from '@/lib/bank-account';
import { joinDetails } from '@/lib/text';
import { useAction } from '@/lib/use-action';

import { ClassAvatar } from './class-avatar';
import { ClassDetailsForm } from './class-details-form';
import { useCurrentClass } from './current-class';

function ClassSummary() {
  const { t } = useTranslation();
  const { label, school, schoolYear, recipient } = useCurrentClass();
  const { runAction } = useAction();
  const copyText = (text: string) =>
    runAction(() => Clipboard.setStringAsync(text), t('common.copied'));
  return (
    <ScrollBody>
      <RowGroup>
        <Row
          leading={<ClassAvatar label={label} />}
          title={t('classes.name', { label })}
          subtitle={joinDetails(school, schoolYear)}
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
    </ScrollBody>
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
