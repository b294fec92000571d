export { PasswordChangeScreen as default } from '@/features/accounts/password-change-screen.tsx';
