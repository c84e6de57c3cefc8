import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { countDaysUntil, type DayStyle, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatWarsawTime } from '@/lib/wall-time';

type Post = Pick<Schemas['Comment'], 'authorName' | 'createdAt' | 'editedAt'>;

export function getAuthorName({ authorName }: Pick<Post, 'authorName'>, t: TFunction): string {
  return authorName || t('common.deletedUser');
}

/** Return "today", "yesterday" or the day of `instant` in `style`. */
export function formatRecentDay(
  instant: string,
  style: DayStyle,
  t: TFunction,
  { formatDay }: Format,
): string {
  const day = getWarsawDay(instant);
  const dayCount = countDaysUntil(day);
  if (dayCount === 0) return t('common.today');
  return dayCount === -1 ? t('board.yesterday') : formatDay(day, style);
}

export function describePostTime({ createdAt, editedAt }: Post, t: TFunction, format: Format) {
  return joinDetails(
    `${formatRecentDay(createdAt, 'short', t, format)}, ${formatWarsawTime(createdAt)}`,
    editedAt && t('board.edited'),
  );
}
