export { EmailChangeScreen as default } from '@/features/accounts/email-change-screen.tsx';
