export { DeleteAccountScreen as default } from '@/features/more/delete-account-screen';
