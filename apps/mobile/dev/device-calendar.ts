import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter, CalendarEntry } from '@/adapters/device-calendar';
import { generateId } from '@/lib/ids';

import { downloadInBrowser } from './browser-sharing';

function formatIcsTime(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeIcsText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

function buildIcsFile(entry: CalendarEntry): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Skarbik//PL',
    'BEGIN:VEVENT',
    `UID:${generateId()}`,
    `DTSTAMP:${formatIcsTime(new Date())}`,
    `DTSTART:${formatIcsTime(entry.startDate)}`,
    `DTEND:${formatIcsTime(entry.endDate)}`,
    `SUMMARY:${escapeIcsText(entry.title)}`,
    `LOCATION:${escapeIcsText(entry.location)}`,
    `DESCRIPTION:${escapeIcsText(entry.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

/** A browser downloads the event as a file. Expo Go has only the legacy calendar module. */
export const devCalendar: CalendarAdapter = {
  async openEventForm(entry) {
    if (Platform.OS === 'web') {
      const url = `data:text/calendar,${encodeURIComponent(buildIcsFile(entry))}`;
      downloadInBrowser(url, `${entry.title}.ics`);
    } else {
      await createEventInCalendarAsync(entry);
    }
    return 'opened';
  },
};
