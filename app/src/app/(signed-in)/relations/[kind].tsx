export { RelationsScreen as default } from '@/features/social/relations-screen.tsx';
