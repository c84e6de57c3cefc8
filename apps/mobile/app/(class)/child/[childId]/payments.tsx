export { ChildPaymentsScreen as default } from '@/features/children/child-list-screens';
