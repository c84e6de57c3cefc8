export { ViewerScreen as default } from '@/features/files/viewer-screen';
