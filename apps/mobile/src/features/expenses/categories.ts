import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/icon';
import { sumAmounts } from '@/lib/money';
import type { Tone } from '@/theme/tokens';

export type Category = Schemas['Expense']['category'];

export const CATEGORIES = ['trip', 'gift', 'supplies', 'event', 'other'] as const;

export const CATEGORY_TILES: Record<Category, { icon: IconName; tone: Tone }> = {
  trip: { icon: 'bus-outline', tone: 'success' },
  gift: { icon: 'gift-outline', tone: 'warning' },
  supplies: { icon: 'color-palette-outline', tone: 'info' },
  event: { icon: 'balloon-outline', tone: 'accent' },
  other: { icon: 'receipt-outline', tone: 'neutral' },
};

/** Return the largest category first, with whole percentages that add up to 100. */
export function listCategoryShares(totals: Schemas['ExpenseCategoryTotal'][]) {
  const spentAmount = sumAmounts(totals.map(({ amount }) => amount));
  const shares = totals
    .filter(({ amount }) => amount > 0)
    .map((total) => ({ ...total, percent: Math.floor((100 * total.amount) / spentAmount) }))
    .sort((first, second) => second.amount - first.amount);
  const getRemainder = ({ amount }: { amount: number }) => (100 * amount) % spentAmount;
  const roundedUpShares = [...shares]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, 100 - sumAmounts(shares.map(({ percent }) => percent)));
  return shares.map((share) =>
    roundedUpShares.includes(share) ? { ...share, percent: share.percent + 1 } : share,
  );
}
