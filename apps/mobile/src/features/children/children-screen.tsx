import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { GroupLabel } from '@/components/section';
import { Avatar } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';

import { LinkRequests } from './link-requests';
import { type Child, getChildrenQuery } from './queries';
import { useGuardianActions } from './use-guardian-actions';

function ChildRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useGuardianActions(child);
  const guardianNames = child.links.filter((link) => link.approved).map((link) => link.displayName);
  return (
    <>
      <Row
        leading={<Avatar name={child.name} />}
        title={child.name}
        subtitle={guardianNames.join(', ') || t('children.noGuardian')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={child.name}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ChildrenScreen() {
  const { t } = useTranslation();
  const query = useQuery(getChildrenQuery(useClassScope()));
  const children = query.data ?? [];
  return (
    <Screen title={t('children.title')}>
      <QueryList
        query={query}
        layout="rows"
        items={children}
        getKey={(child) => child.id}
        renderItem={(child) => <ChildRow child={child} />}
        header={
          children.length > 0 && (
            <>
              <LinkRequests classChildren={children} />
              <GroupLabel>{t('children.count', { count: children.length })}</GroupLabel>
            </>
          )
        }
        empty={{
          icon: 'people-outline',
          title: t('children.emptyTitle'),
          message: t('children.emptyMessage'),
        }}
      />
      <Footer>
        <Button icon="add" label={t('children.add')} onPress={() => router.push('/children/add')} />
      </Footer>
    </Screen>
  );
}
