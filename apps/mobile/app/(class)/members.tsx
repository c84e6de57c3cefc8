export { MembersScreen as default } from '@/features/more/members-screen';
