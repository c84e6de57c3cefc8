import type { SchoolClass } from '@/api/types';
import type { IconName } from '@/components/icon';

interface Tab {
  route: 'index' | 'dues' | 'expenses' | 'calendar' | 'board' | 'more';
  icon: IconName;
  selectedIcon: IconName;
  /** Without one, the tab is shown to every role. */
  permission?: keyof SchoolClass['permissions'];
}

export const TABS: Tab[] = [
  { route: 'index', icon: 'home-outline', selectedIcon: 'home' },
  { route: 'dues', icon: 'wallet-outline', selectedIcon: 'wallet', permission: 'canSeeDues' },
  {
    route: 'expenses',
    icon: 'receipt-outline',
    selectedIcon: 'receipt',
    permission: 'canSeeExpenses',
  },
  { route: 'calendar', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { route: 'board', icon: 'megaphone-outline', selectedIcon: 'megaphone' },
  { route: 'more', icon: 'grid-outline', selectedIcon: 'grid' },
];

export function isTabVisible({ permission }: Tab, { permissions }: SchoolClass): boolean {
  return !permission || permissions[permission];
}
