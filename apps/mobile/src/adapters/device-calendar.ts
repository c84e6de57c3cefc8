import { EntityTypes, getCalendars, requestCalendarPermissions } from 'expo-calendar';

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /** Open the system's form for a new event, where the user saves or discards `entry`. */
  openEventForm(entry: CalendarEntry): Promise<'opened' | 'denied' | 'noCalendar'>;
}

export const nativeCalendar: CalendarAdapter = {
  async openEventForm(entry) {
    const isWriteOnly = true;
    const { granted } = await requestCalendarPermissions(isWriteOnly);
    if (!granted) return 'denied';

    const calendars = await getCalendars(EntityTypes.EVENT);
    const calendar =
      calendars.find(({ isPrimary }) => isPrimary) ??
      calendars.find(({ allowsModifications }) => allowsModifications);
    if (!calendar) return 'noCalendar';

    await calendar.addEventWithForm(entry);
    return 'opened';
  },
};
