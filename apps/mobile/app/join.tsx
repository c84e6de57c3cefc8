export { JoinClassScreen as default } from '@/features/classes/join-class-screen';
