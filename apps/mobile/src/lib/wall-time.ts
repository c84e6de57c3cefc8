/** A wall time is a `YYYY-MM-DDTHH:mm` string: Warsaw's clock, whatever the phone's time zone. */
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { formatInWarsaw, TIME_ZONE } from './dates';

export function toWallTime(instant: Date | string): string {
  return formatInWarsaw(instant, "yyyy-MM-dd'T'HH:mm");
}

export function parseWallTime(wallTime: string): Date {
  return fromZonedTime(wallTime, TIME_ZONE);
}

export function splitWallTime(wallTime: string): { day: string; time: string } {
  return { day: wallTime.slice(0, 10), time: wallTime.slice(11) };
}

export function formatWarsawTime(instant: Date | string): string {
  return formatInWarsaw(instant, 'H:mm');
}

/** Move `wallTime` by as much as the clock shows between the wall times `from` and `to`. */
export function shiftWallTime(wallTime: string, from: string, to: string): string {
  // UTC has no daylight saving, so the difference is that of the clock.
  const readAsUtc = (text: string) => Date.parse(`${text}:00Z`);
  const shifted = new Date(readAsUtc(wallTime) + readAsUtc(to) - readAsUtc(from));
  return shifted.toISOString().slice(0, 16);
}
