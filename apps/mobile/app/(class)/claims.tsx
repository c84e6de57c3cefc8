export { ClaimsScreen as default } from '@/features/payments/claims-screen';
