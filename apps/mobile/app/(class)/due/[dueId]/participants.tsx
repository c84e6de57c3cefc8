export { AddParticipantsScreen as default } from '@/features/dues/add-participants-screen';
