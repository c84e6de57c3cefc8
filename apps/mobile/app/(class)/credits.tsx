export { CreditsScreen as default } from '@/features/ledger/credits-screen';
