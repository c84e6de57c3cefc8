export { EditAnnouncementScreen as default } from '@/features/board/edit-announcement-screen';
