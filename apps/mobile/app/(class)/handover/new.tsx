export { NewHandoverScreen as default } from '@/features/handovers/new-handover-screen';
