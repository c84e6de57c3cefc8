export { EditDueScreen as default } from '@/features/dues/edit-due-screen';
