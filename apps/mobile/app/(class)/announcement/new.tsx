export { NewAnnouncementScreen as default } from '@/features/board/new-announcement-screen';
