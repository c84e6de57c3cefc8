export type CalendarAdapter = object;

export const nativeCalendar: CalendarAdapter = {};
