export { NewOutingScreen as default } from '@/features/outings/editor/new-outing-screen.tsx';
