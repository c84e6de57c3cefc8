export { NextYearScreen as default } from '@/features/reports/next-year-screen';
