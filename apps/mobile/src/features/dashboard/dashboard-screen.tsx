import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { TabScreen } from '@/components/screen';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useBasketItems } from '@/features/basket/use-basket-items';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';

import { ChildAccounts, FamilyCredits } from './child-accounts';
import { ChildLinkNotice } from './child-link-notice';
import { ClassSwitcher } from './class-switcher';
import { FamilySection, FamilySummary } from './family-summary';
import { LatestAnnouncement } from './latest-announcement';
import { NextEvents } from './next-events';
import { NotificationBell } from './notification-bell';
import { getDashboardQuery } from './queries';
import { TeacherSummary } from './teacher-summary';
import { TreasurerSummary } from './treasurer-summary';

function BalanceRow({ total }: { total: number }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="wallet-outline" />}
        title={t('dashboard.balance')}
        subtitle={total < 0 && t('dashboard.negativeBalance')}
        trailing={<Amount value={total} />}
        onPress={() => router.navigate('/expenses')}
      />
    </RowGroup>
  );
}

function DashboardContent({ dashboard }: { dashboard: Schemas['Dashboard'] }) {
  const { t } = useTranslation();
  const { role, ownChildren } = useCurrentClass();
  const { balance, treasurer, familyCredits, nextEvents, latestAnnouncement } = dashboard;
  const items = useBasketItems(dashboard.familyInstallments);
  const hasChildren = ownChildren.length > 0;
  const events = <NextEvents title={t('dashboard.nextEvents')} events={nextEvents} />;
  const announcement = latestAnnouncement && (
    <LatestAnnouncement announcement={latestAnnouncement} />
  );

  if (balance && treasurer) {
    return (
      <>
        <TreasurerSummary balance={balance} overview={treasurer} />
        {events}
        {announcement}
        <FamilySection items={items} />
        <ChildAccounts />
        <FamilyCredits credits={familyCredits} />
      </>
    );
  }
  if (role === 'teacher' && !hasChildren) {
    return (
      <>
        <TeacherSummary nextEvent={nextEvents[0]} />
        <ChildLinkNotice />
        <NextEvents title={t('dashboard.laterEvents')} events={nextEvents.slice(1)} />
        {announcement}
      </>
    );
  }
  return (
    <>
      {hasChildren && <FamilySummary items={items} />}
      <ChildLinkNotice />
      <FamilyCredits credits={familyCredits} />
      {balance && <BalanceRow total={balance.total} />}
      {events}
      {announcement}
      {!hasChildren && nextEvents.length === 0 && !announcement && (
        <EmptyState
          icon="calendar-outline"
          title={t('dashboard.noNews.title')}
          message={t('dashboard.noNews.message')}
        />
      )}
      <ChildAccounts />
    </>
  );
}

export function DashboardScreen() {
  const query = useQuery(getDashboardQuery(useClassScope()));
  return (
    <TabScreen
      header={<ClassSwitcher />}
      actions={<NotificationBell unreadCount={query.data?.unreadNotificationCount ?? 0} />}
    >
      <QueryView query={query}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
    </TabScreen>
  );
}
