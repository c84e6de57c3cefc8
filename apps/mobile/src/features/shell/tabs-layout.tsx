import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/tab-bar';
import { listVisibleTabs } from '@/config/tabs';
import { useCurrentClass } from '@/features/classes/current-class';
import { UnsentNoticeLayout } from '@/features/offline/unsent-notice';

function RoleTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const selectedRoute = state.routes[state.index]?.name;
  const items = listVisibleTabs(useCurrentClass()).map(({ route, icon, selectedIcon }) => ({
    label: t(`common.tabs.${route}`),
    icon: route === selectedRoute ? selectedIcon : icon,
    isSelected: route === selectedRoute,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar items={items} />;
}

export function TabsLayout() {
  return (
    <UnsentNoticeLayout>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RoleTabBar {...props} />} />
    </UnsentNoticeLayout>
  );
}
