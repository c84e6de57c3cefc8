import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { GroupLabel } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useCurrentClass } from '@/features/classes/current-class';
import { PushBanner } from '@/features/notifications/push-banner';
import type { Tone } from '@/theme/tokens';

import { AccountGroup } from './account-group';
import { FamilyGroup } from './family-group';
import { CLASS_LINKS, type MenuLink, MONEY_LINKS } from './menu-links';
import { PreferencesGroup } from './preferences-group';
import { ProfileCard } from './profile-card';

function LinkGroup({ title, links, tone }: { title: string; links: MenuLink[]; tone: Tone }) {
  const { t } = useTranslation();
  const schoolClass = useCurrentClass();
  const visibleLinks = links.filter((link) => link.isVisible(schoolClass));
  if (visibleLinks.length === 0) return null;
  return (
    <>
      <GroupLabel>{title}</GroupLabel>
      <RowGroup>
        {visibleLinks.map(({ name, route, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`more.links.${name}`)}
            onPress={() => router.push(route)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const { label } = useCurrentClass();
  return (
    <TabScreen header={t('common.tabs.more')}>
      <ScrollBody>
        <PushBanner />
        <ProfileCard />
        <FamilyGroup />
        <LinkGroup title={t('more.groups.money')} links={MONEY_LINKS} tone="success" />
        <LinkGroup title={t('classes.name', { label })} links={CLASS_LINKS} tone="info" />
        <PreferencesGroup />
        <AccountGroup />
      </ScrollBody>
    </TabScreen>
  );
}
