export { LikesScreen as default } from '@/features/social/likes-screen.tsx';
