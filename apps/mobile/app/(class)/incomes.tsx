export { IncomesScreen as default } from '@/features/ledger/incomes-screen';
