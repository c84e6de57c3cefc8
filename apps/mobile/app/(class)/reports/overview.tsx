export { OverviewScreen as default } from '@/features/reports/overview-screen';
