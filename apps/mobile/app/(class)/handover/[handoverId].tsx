export { HandoverScreen as default } from '@/features/handovers/handover-screen';
