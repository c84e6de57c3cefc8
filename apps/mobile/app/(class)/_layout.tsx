export { ClassLayout as default } from '@/features/shell/class-layout';
