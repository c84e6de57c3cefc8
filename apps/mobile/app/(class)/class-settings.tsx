export { ClassSettingsScreen as default } from '@/features/classes/class-settings-screen';
