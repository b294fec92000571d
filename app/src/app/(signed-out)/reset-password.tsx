export { PasswordResetScreen as default } from '@/features/accounts/password-reset-screen.tsx';
