import type { CalendarAdapter } from '@/adapters/device-calendar';

export const devCalendar: CalendarAdapter = {};
