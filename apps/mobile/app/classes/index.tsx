export { ClassPickerScreen as default } from '@/features/classes/class-picker-screen';
