export { RecordPaymentScreen as default } from '@/features/payments/record-payment-screen';
