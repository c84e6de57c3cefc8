export { NewDueScreen as default } from '@/features/dues/new-due-screen';
