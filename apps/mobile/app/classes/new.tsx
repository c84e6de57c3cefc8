export { CreateClassScreen as default } from '@/features/classes/create-class-screen';
