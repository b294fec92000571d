export { SocialOutingScreen as default } from '@/features/social/social-outing-screen.tsx';
