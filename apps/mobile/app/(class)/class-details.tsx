export { ClassDetailsScreen as default } from '@/features/classes/class-details-screen';
