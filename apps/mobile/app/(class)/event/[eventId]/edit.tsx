export { EditEventScreen as default } from '@/features/calendar/edit-event-screen';
