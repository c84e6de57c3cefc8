import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';

import { LinkRequests } from './link-requests';
import { type Child, getChildrenQuery, listGuardianNames } from './queries';
import { useGuardianActions } from './use-guardian-actions';

function GuardiansRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useGuardianActions(child);
  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile icon="people-outline" />}
          title={listGuardianNames(child).join(', ') || t('children.noGuardian')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <ActionSheet
        title={t('children.guardians')}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** For treasurers only. */
export function GuardiansSection({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const child = useQuery(getChildrenQuery(useClassScope())).data?.find(({ id }) => id === childId);
  if (!child) return null;
  return (
    <Section title={t('children.guardians')}>
      <LinkRequests classChildren={[child]} />
      <GuardiansRow child={child} />
    </Section>
  );
}
