export { AddChildrenScreen as default } from '@/features/children/add-children-screen';
