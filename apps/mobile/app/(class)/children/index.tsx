export { ChildrenScreen as default } from '@/features/children/children-screen';
