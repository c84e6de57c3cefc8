export { DuesScreen as default } from '@/features/dues/dues-screen';
