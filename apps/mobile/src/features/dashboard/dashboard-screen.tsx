import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/card';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { TabScreen } from '@/components/screen';
import { Amount } from '@/components/text';
import { IconTile } from '@/components/tile';
import { listBasketItems } from '@/features/basket/basket-items';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';

import { ClassSwitcher } from './class-switcher';
import { ChildLinkNotice, FamilySection, FamilySummary } from './family-summary';
import { getDashboardQuery } from './queries';
import { TreasurerSummary } from './treasurer-summary';

function MoneySummary({ dashboard }: { dashboard: Schemas['Dashboard'] }) {
  const { t } = useTranslation();
  const { ownChildren } = useCurrentClass();
  const { balance, treasurer, familyInstallments } = dashboard;
  const items = listBasketItems(familyInstallments, ownChildren);

  if (balance && treasurer) {
    return (
      <>
        <TreasurerSummary balance={balance} overview={treasurer} />
        <FamilySection items={items} />
      </>
    );
  }
  return (
    <>
      {ownChildren.length > 0 && <FamilySummary items={items} />}
      <ChildLinkNotice />
      {balance && (
        <RowGroup>
          <Row
            leading={<IconTile icon="wallet-outline" />}
            title={t('dashboard.balance')}
            subtitle={balance.total < 0 && t('dashboard.negativeBalance')}
            trailing={<Amount value={balance.total} />}
          />
        </RowGroup>
      )}
    </>
  );
}

export function DashboardScreen() {
  const query = useQuery(getDashboardQuery(useClassScope()));
  return (
    <TabScreen header={<ClassSwitcher />}>
      <QueryView query={query}>{(dashboard) => <MoneySummary dashboard={dashboard} />}</QueryView>
    </TabScreen>
  );
}
