import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useCurrentClass } from '@/features/classes/current-class';

import { OwnChildRow } from './own-child-row';

export function FamilyCredits({ credits }: { credits: Schemas['FamilyCredit'][] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {credits.map(({ childId, childName, amount, toRefund }) => (
        <Row
          key={childId}
          leading={<IconTile icon="arrow-undo-outline" tone="info" />}
          title={toRefund ? t('dashboard.toRefund') : t('dashboard.credit')}
          subtitle={childName}
          trailing={<Amount value={amount} color="success" />}
          onPress={() => router.push(`/child/${childId}`)}
        />
      ))}
    </RowGroup>
  );
}

export function ChildAccounts() {
  const { t } = useTranslation();
  const { ownChildren } = useCurrentClass();
  if (ownChildren.length === 0) return null;
  return (
    <Section title={t('dashboard.ownChildren', { count: ownChildren.length })}>
      <RowGroup>
        {ownChildren.map((child) => (
          <OwnChildRow key={child.id} child={child} />
        ))}
      </RowGroup>
    </Section>
  );
}
