/** A month is a `YYYY-MM` string. */
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { format } from 'date-fns/format';

import type { Language } from '@/i18n';
import { DATE_LOCALES, parseDay, toDay } from '@/lib/dates';

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getMonthRange(month: string): { firstDay: string; lastDay: string } {
  const firstDay = `${month}-01`;
  return { firstDay, lastDay: toDay(endOfMonth(parseDay(firstDay))) };
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toDay(addMonths(parseDay(`${month}-01`), monthCount)));
}

/** Return the days of each week, Monday to Sunday, that has a day of `month`. */
export function listWeeks(month: string): string[][] {
  const start = parseDay(`${month}-01`);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfWeek(monday, WEEK_OPTIONS) }).map(toDay),
  );
}

export function formatMonth(month: string, language: Language): string {
  const text = format(parseDay(`${month}-01`), 'LLLL yyyy', { locale: DATE_LOCALES[language] });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
