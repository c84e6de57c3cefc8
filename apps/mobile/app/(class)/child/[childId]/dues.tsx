export { ChildDuesScreen as default } from '@/features/children/child-list-screens';
