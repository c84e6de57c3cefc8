export { AnnouncementScreen as default } from '@/features/board/announcement-screen';
