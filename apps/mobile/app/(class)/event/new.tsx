export { NewEventScreen as default } from '@/features/calendar/new-event-screen';
