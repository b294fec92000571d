export { EmailConfirmationScreen as default } from '@/features/accounts/email-confirmation-screen.tsx';
