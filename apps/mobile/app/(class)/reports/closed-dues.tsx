export { ClosedDuesScreen as default } from '@/features/reports/closed-dues-screen';
