import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { GroupLabel } from '@/components/section';
import { Avatar } from '@/components/tile';
import { useClassScope } from '@/features/classes/current-class';

import { LinkRequests } from './link-requests';
import { type Child, getChildrenQuery, listGuardianNames } from './queries';

const FILTERS = ['active', 'inactive'] as const;

function ChildRow({ child }: { child: Child }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={child.name} tone={child.active ? undefined : 'neutral'} />}
      title={child.name}
      subtitle={listGuardianNames(child).join(', ') || t('children.noGuardian')}
      onPress={() => router.push(`/child/${child.id}`)}
    />
  );
}

export function ChildrenScreen() {
  const { t } = useTranslation();
  const query = useQuery(getChildrenQuery(useClassScope()));
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const allChildren = query.data ?? [];
  const children = {
    active: allChildren.filter(({ active }) => active),
    inactive: allChildren.filter(({ active }) => !active),
  };
  const hasInactiveChildren = children.inactive.length > 0;
  const options = FILTERS.map((value) => ({
    value,
    label: `${t(`children.filters.${value}`)} ${children[value].length}`,
  }));

  return (
    <Screen title={t('children.title')}>
      <QueryList
        query={query}
        layout="rows"
        items={hasInactiveChildren ? children[filter] : allChildren}
        getKey={(child) => child.id}
        renderItem={(child) => <ChildRow child={child} />}
        header={
          allChildren.length > 0 && (
            <>
              <LinkRequests classChildren={allChildren} />
              {hasInactiveChildren ? (
                <Chips options={options} value={filter} onChange={setFilter} />
              ) : (
                <GroupLabel>{t('children.count', { count: allChildren.length })}</GroupLabel>
              )}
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
