export { CreditsScreen as default } from '@/features/accounts/credits-screen.tsx';
