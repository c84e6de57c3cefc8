import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/tab-bar';
import { isTabVisible, TABS } from '@/config/tabs';
import { useCurrentClass } from '@/features/classes/current-class';
import { UnsentNoticeLayout } from '@/features/offline/unsent-notice';

function RoleTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const selectedRoute = state.routes[state.index]?.name;
  const schoolClass = useCurrentClass();
  const visibleTabs = TABS.filter((tab) => isTabVisible(tab, schoolClass));

  function selectTab(name: string) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  const items = visibleTabs.map(({ route, icon, selectedIcon }) => ({
    label: t(`common.tabs.${route}`),
    icon: route === selectedRoute ? selectedIcon : icon,
    isSelected: route === selectedRoute,
    onPress: () => selectTab(route),
  }));
  return <TabBar items={items} />;
}

/** A tab that the role may not see leads to the Dashboard, also while it is open. */
export function TabsLayout() {
  const schoolClass = useCurrentClass();
  return (
    <UnsentNoticeLayout>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RoleTabBar {...props} />}>
        {TABS.map((tab) => (
          <Tabs.Protected key={tab.route} guard={isTabVisible(tab, schoolClass)}>
            <Tabs.Screen name={tab.route} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </UnsentNoticeLayout>
  );
}
