import type { SchoolClass } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { en } from '@/i18n/en';

export interface MenuLink {
  /** Its title is under more.links in the translations. */
  name: keyof typeof en.more.links;
  route: string;
  icon: IconName;
  isVisible: (schoolClass: SchoolClass) => boolean;
}

const isMember = () => true;
const isTreasurer = ({ role }: SchoolClass) => role === 'treasurer';
const canSeeDues = ({ permissions }: SchoolClass) => permissions.canSeeDues;
const canSeeExpenses = ({ permissions }: SchoolClass) => permissions.canSeeExpenses;

export const MONEY_LINKS: MenuLink[] = [
  {
    name: 'statements',
    route: '/statements',
    icon: 'document-text-outline',
    isVisible: isTreasurer,
  },
  { name: 'handovers', route: '/handovers', icon: 'cash-outline', isVisible: canSeeDues },
  { name: 'credits', route: '/credits', icon: 'return-down-back-outline', isVisible: isTreasurer },
  { name: 'incomes', route: '/incomes', icon: 'trending-up-outline', isVisible: isTreasurer },
  { name: 'reports', route: '/reports', icon: 'bar-chart-outline', isVisible: canSeeExpenses },
  { name: 'history', route: '/history', icon: 'time-outline', isVisible: isTreasurer },
];

export const CLASS_LINKS: MenuLink[] = [
  { name: 'children', route: '/children', icon: 'happy-outline', isVisible: isTreasurer },
  { name: 'members', route: '/members', icon: 'people-outline', isVisible: isTreasurer },
  { name: 'invitations', route: '/invitations', icon: 'mail-open-outline', isVisible: isTreasurer },
  { name: 'details', route: '/class-details', icon: 'school-outline', isVisible: isMember },
  { name: 'settings', route: '/class-settings', icon: 'options-outline', isVisible: isTreasurer },
  { name: 'schoolYear', route: '/school-year', icon: 'leaf-outline', isVisible: isTreasurer },
  { name: 'classes', route: '/classes', icon: 'swap-horizontal-outline', isVisible: isMember },
];
