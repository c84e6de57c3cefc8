export { HistoryScreen as default } from '@/features/ledger/history-screen';
