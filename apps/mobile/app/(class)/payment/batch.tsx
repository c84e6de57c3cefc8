export { RecordBatchScreen as default } from '@/features/payments/record-batch-screen';
