export { CancelEventScreen as default } from '@/features/calendar/cancel-event-screen';
