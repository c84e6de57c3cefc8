/** A day is a `YYYY-MM-DD` string: a calendar day in Warsaw, whatever the phone's time zone. */
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format, type FormatOptions } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { Language } from '@/i18n';

export const TIME_ZONE = 'Europe/Warsaw';
export const DATE_LOCALES: Record<Language, Locale> = { pl, en: enGB };

const DAY_PATTERN = 'yyyy-MM-dd';
const FIRST_MONTH_OF_ENROLMENT = 7;

const DISPLAY_PATTERNS = { short: 'd MMM', long: 'd MMMM', full: 'd MMMM yyyy' };
export type DayStyle = keyof typeof DISPLAY_PATTERNS;

/** Format `instant` as Warsaw's clock and calendar show it. */
export function formatInWarsaw(
  instant: Date | string,
  pattern: string,
  options?: FormatOptions,
): string {
  return format(toZonedTime(instant, TIME_ZONE), pattern, options);
}

/** A conversion goes through Intl, which is slow, and lists repeat it for every row they draw. */
const warsawDaysByHour = new Map<number, string>();

export function getWarsawDay(instant: Date | string): string {
  // Warsaw's offset is a whole number of hours, so its day never changes within a UTC hour.
  const hour = Math.floor(new Date(instant).getTime() / millisecondsInHour);
  const day = warsawDaysByHour.get(hour) ?? formatInWarsaw(instant, DAY_PATTERN);
  warsawDaysByHour.set(hour, day);
  return day;
}

export function getToday(): string {
  return getWarsawDay(new Date());
}

/** Return local midnight of `day`, for date-fns and date pickers. */
export function parseDay(day: string): Date {
  return parseISO(day);
}

/** Return the day in the local calendar fields of `date`. */
export function toDay(date: Date): string {
  return format(date, DAY_PATTERN);
}

export function addDaysToDay(day: string, dayCount: number): string {
  return toDay(addDays(parseDay(day), dayCount));
}

export function countDaysUntil(day: string): number {
  return differenceInCalendarDays(parseDay(day), parseDay(getToday()));
}

/** The year is added to a day that is too far from today to be read without it. */
export function formatDay(day: string, style: DayStyle, language: Language): string {
  const isDistant = style !== 'full' && Math.abs(countDaysUntil(day)) > 180;
  const pattern = DISPLAY_PATTERNS[style] + (isDistant ? ' yyyy' : '');
  return format(parseDay(day), pattern, { locale: DATE_LOCALES[language] });
}

/** Return the school year that a class created today is for, such as `2026/27`. */
export function getCurrentSchoolYear(): string {
  const today = parseDay(getToday());
  const firstYear = today.getFullYear() - (today.getMonth() + 1 < FIRST_MONTH_OF_ENROLMENT ? 1 : 0);
  return `${firstYear}/${String(firstYear + 1).slice(2)}`;
}
