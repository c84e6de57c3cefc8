import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { countDaysUntil, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { formatWarsawTime } from '@/lib/wall-time';

type Post = Pick<Schemas['Comment'], 'authorName' | 'createdAt' | 'editedAt'>;

export function getAuthorName({ authorName }: Pick<Post, 'authorName'>, t: TFunction): string {
  return authorName || t('common.deletedUser');
}

export function formatPostDay(createdAt: string, t: TFunction, { formatDay }: Format): string {
  const day = getWarsawDay(createdAt);
  const dayCount = countDaysUntil(day);
  if (dayCount === 0) return t('common.today');
  return dayCount === -1 ? t('board.yesterday') : formatDay(day, 'short');
}

export function describePostTime({ createdAt, editedAt }: Post, t: TFunction, format: Format) {
  return joinDetails(
    `${formatPostDay(createdAt, t, format)}, ${formatWarsawTime(createdAt)}`,
    editedAt && t('board.edited'),
  );
}
