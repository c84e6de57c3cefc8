export { ChildAccountScreen as default } from '@/features/children/child-account-screen';
