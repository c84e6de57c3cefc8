export { SettlementScreen as default } from '@/features/reports/settlement-screen';
