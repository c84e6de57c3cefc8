import type { IconName } from '@/components/icon';
import { foldText } from '@/lib/text';

const ICONS_BY_PATTERN: [RegExp, IconName][] = [
  [/teatr|\bkin[oa]|muze|bilet|koncert|theat|cinema|ticket/, 'ticket-outline'],
  [/wyciecz|wyjazd|zielona szk|autokar|oboz|trip|camp/, 'bus-outline'],
  [/prezent|mikolaj|pacz|kwiat|upomin|gift|present/, 'gift-outline'],
  [/material|plasty|przybor|papier|ksero|suppl/, 'color-palette-outline'],
  [/ksiaz|podrecz|cwicz|lektur|book/, 'book-outline'],
  [/zdjec|foto|photo/, 'camera-outline'],
  [/basen|sport|lyzw|swim/, 'football-outline'],
  [/\bbal\b|zabaw|wigili|dyskotek|party/, 'balloon-outline'],
  [/ubezp|insur/, 'shield-checkmark-outline'],
];

/** Picks an icon from the words in a title, so that nobody has to choose one. */
export function getDueIcon(title: string): IconName {
  const text = foldText(title);
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1] ?? 'wallet-outline';
}
