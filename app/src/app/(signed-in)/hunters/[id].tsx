export { HunterScreen as default } from '@/features/social/hunter-screen.tsx';
