export { DueScreen as default } from '@/features/dues/due-screen';
